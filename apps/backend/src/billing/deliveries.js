import { randomUUID } from 'node:crypto';
import {
  BILLING_DELIVERY_DEFAULTS,
  buildBillingBody,
  buildFlightCharge,
  DomainError,
  getLocalDate,
} from '@ramplight/domain';
import { findRecord, readRecord } from '../firestore/records.js';

/** Returns a queued delivery under a new idempotency key. Each change of `taskId` enqueues one task. */
export function buildDelivery({ organization, now }, booking, charge) {
  return {
    ...BILLING_DELIVERY_DEFAULTS,
    id: booking.id,
    orgId: organization.id,
    memberId: booking.memberId,
    aircraftId: booking.aircraftId,
    flightDate: getLocalDate(booking.startAt, organization.timezone),
    body: buildBillingBody(booking, charge),
    idempotencyKey: randomUUID(),
    taskId: randomUUID(),
    state: 'queued',
    updatedAt: now,
  };
}

/** Returns the account number and rate code that the booking's pilot and aircraft have now. */
export async function readCurrentCharge(context, booking) {
  const [member, aircraft] = await Promise.all([
    readRecord(context, 'members', booking.memberId),
    readRecord(context, 'aircraft', booking.aircraftId),
  ]);
  return readCharge(context, member, aircraft);
}

export async function readCharge(context, member, aircraft) {
  const link = member.isGuest ? await findRecord(context, 'private', 'billing') : null;
  return buildFlightCharge(member, aircraft, link?.guestAccountNo);
}

export function assertBillingLinkEnabled({ organization }) {
  if (!organization.billingLinkEnabled) {
    throw new DomainError('billing_link_disabled', 'billingLinkEnabled is false', { orgId: organization.id });
  }
}

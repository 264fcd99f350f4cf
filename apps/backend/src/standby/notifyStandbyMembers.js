import { findBookingViolation, getEarliestStart, hasOverlap, isBlockedBy, isHoldingSlots } from '@ramplight/domain';
import { readBookingFacts } from '../bookings/bookingChecks.js';
import {
  deleteRecord,
  findRecord,
  getCollection,
  loadOrganizationContext,
  queryRecords,
  readRecord,
  runTransaction,
} from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildStandbyText } from '../text/userText.js';

function hasReleasedAircraftTime(before, after) {
  const coversSameTime =
    after.aircraftId === before.aircraftId && after.startAt <= before.startAt && after.endAt >= before.endAt;
  return Boolean(before.aircraftId) && isHoldingSlots(before) && !(isHoldingSlots(after) && coversSameTime);
}

async function notifyIfFree(transactionContext, standbyId) {
  const standby = await findRecord(transactionContext, 'standbyRequests', standbyId);
  if (!standby) {
    return;
  }
  const { memberId, aircraftId, instructorId, endAt } = standby;
  const member = await readRecord(transactionContext, 'members', memberId);
  // A no-show or an early check-in frees an interval that has begun. Its remainder is still worth offering.
  const startAt = Math.max(standby.startAt, getEarliestStart({ ...transactionContext, member }));
  const draft = { aircraftId, instructorId, startAt, endAt };
  const facts = await readBookingFacts(transactionContext, [{ ...draft, memberId }]);
  if (findBookingViolation({ ...draft, memberId }, facts, { ...transactionContext, member })) {
    return;
  }
  deleteRecord(transactionContext, 'standbyRequests', standbyId);
  writeNotification(transactionContext, {
    memberId,
    category: 'standby',
    ...buildStandbyText(facts.aircraft, draft, transactionContext.organization.timezone),
    target: { type: 'confirm', ...draft },
  });
}

/** `releasedTime` is { aircraftId, startAt, endAt }. */
async function notifyForReleasedTime(services, orgId, releasedTime) {
  const context = await loadOrganizationContext(services, orgId);
  const query = getCollection(context, 'standbyRequests')
    .where('aircraftId', '==', releasedTime.aircraftId)
    .where('endAt', '>', releasedTime.startAt);
  const standbyRequests = await queryRecords(context, query);
  for (const standby of standbyRequests.filter((request) => hasOverlap(request, releasedTime))) {
    await runTransaction(context, (transactionContext) => notifyIfFree(transactionContext, standby.id));
  }
}

/** Notifies the members who wait for aircraft time that a booking change released. Each request is answered once. */
export async function notifyStandbyMembers(services, { orgId, before, after }) {
  if (hasReleasedAircraftTime(before, after)) {
    await notifyForReleasedTime(services, orgId, before);
  }
}

/** Notifies the members whose time became free while the aircraft was out of service. */
export async function notifyStandbyAfterReturnToService(services, { orgId, aircraftId, before, after }) {
  if (before.status !== 'available' && after.status === 'available') {
    await notifyForReleasedTime(services, orgId, { aircraftId, startAt: services.now, endAt: Infinity });
  }
}

/** Notifies the members who wait for time that an edited or deleted unavailability no longer blocks. */
export async function notifyStandbyAfterUnavailabilityChange(services, { orgId, before }) {
  if (!before) {
    return;
  }
  const context = await loadOrganizationContext(services, orgId);
  const query = getCollection(context, 'standbyRequests').where('endAt', '>', context.now);
  const standbyRequests = await queryRecords(context, query);
  const { timezone } = context.organization;
  for (const standby of standbyRequests.filter((request) => isBlockedBy(request, before, timezone))) {
    await runTransaction(context, (transactionContext) => notifyIfFree(transactionContext, standby.id));
  }
}

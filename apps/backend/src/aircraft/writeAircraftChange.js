import { getLocalDate, getServiceState } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { createRecord, setRecord } from '../firestore/records.js';
import { notifyOfServiceChange } from './serviceNotifications.js';

/**
 * Writes an aircraft with `event`, { kind, details }, in its history. A change of status is an event too. A change in
 * whether it can fly notifies everyone who has it booked, unless `areBookingsCancelled`.
 */
export async function writeAircraftChange(transactionContext, { before, after, event, areBookingsCancelled = false }) {
  const { requestId, member, organization, now } = transactionContext;
  const statusEvent = after.status !== before.status && { kind: 'status_changed', details: { status: after.status } };
  setRecord(transactionContext, 'aircraft', after);
  for (const { kind, details } of compact([event, statusEvent])) {
    createRecord(transactionContext, 'aircraftEvents', {
      id: `${requestId}-${kind}`,
      aircraftId: after.id,
      actorId: member.id,
      at: now,
      kind,
      details,
    });
  }
  const [previousState, serviceState] = [before, after].map((aircraft) =>
    getServiceState(aircraft, getLocalDate(now, organization.timezone)),
  );
  if (serviceState !== previousState && !areBookingsCancelled) {
    await notifyOfServiceChange(transactionContext, after, serviceState);
  }
}

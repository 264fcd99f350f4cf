import { CLOSURE_SCOPES, DomainError, STAFF_ROLES } from '@ramplight/domain';
import { shortenClosureSchema } from '@ramplight/domain/schemas';
import { readRecord, setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { notifyPilotsOfReopening } from './notifyPilotsOfReopening.js';

export const inputSchema = shortenClosureSchema;
export const allowedRoles = STAFF_ROLES;

/** Keeps a part of a closure and reopens the rest. Adding time would need the review of flights in closeForWeather. */
export function shortenClosure(context, { unavailabilityId, startAt, endAt }) {
  return commitRequest(context, async (transactionContext) => {
    const closure = await readRecord(transactionContext, 'unavailabilities', unavailabilityId);
    if (!CLOSURE_SCOPES.includes(closure.resourceId)) {
      throw new DomainError('not_found', 'Unavailability is not a closure', { unavailabilityId });
    }
    if (startAt < closure.startAt || endAt > closure.endAt) {
      throw new DomainError('outside_closure', 'startAt or endAt is outside the closure', { unavailabilityId });
    }
    const remainder = { ...closure, startAt, endAt, lastEndAt: endAt };
    setRecord(transactionContext, 'unavailabilities', remainder);
    await notifyPilotsOfReopening(transactionContext, closure, endAt > context.now ? remainder : null);
    return { unavailabilityId };
  });
}

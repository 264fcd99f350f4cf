import { CLOSURE_SCOPES, getClosureSearchRange } from '@ramplight/domain';
import { findRecordsById, getCollection, omitTransaction, queryRecords } from '../firestore/records.js';

/** Reads the closures that have not ended. */
export function readOpenClosures(context) {
  const query = getCollection(context, 'unavailabilities')
    .where('resourceId', 'in', CLOSURE_SCOPES)
    .where('lastEndAt', '>', context.now);
  return queryRecords(context, query);
}

/** Reads the bookings with one of `statuses` that can overlap `closure`, and their aircraft by id. */
export async function readClosureCandidates(context, closure, statuses) {
  const searchRange = getClosureSearchRange(closure);
  const query = getCollection(context, 'bookings')
    .where('status', 'in', statuses)
    .where('startAt', '>=', searchRange.startAt)
    .where('startAt', '<', searchRange.endAt);
  const bookings = await queryRecords(context, query);
  const aircraftIds = bookings.map(({ aircraftId }) => aircraftId);
  return { bookings, aircraftById: await findRecordsById(omitTransaction(context), 'aircraft', aircraftIds) };
}

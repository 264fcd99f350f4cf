import { hasOverlap } from '@ramplight/domain';
import { getCollection, omitTransaction, queryRecords } from '../firestore/records.js';

/** Returns the ids of the pilot's standby requests that `booking` fulfils. */
export async function readFulfilledStandbyIds(context, booking) {
  const query = getCollection(context, 'standbyRequests')
    .where('memberId', '==', booking.memberId)
    .where('endAt', '>', booking.startAt);
  const requests = await queryRecords(omitTransaction(context), query);
  return requests
    .filter((request) => request.aircraftId === booking.aircraftId && hasOverlap(request, booking))
    .map(({ id }) => id);
}

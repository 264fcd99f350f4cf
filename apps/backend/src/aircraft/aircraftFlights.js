import { getCollection, queryRecords } from '../firestore/records.js';

/** The completed flights of an aircraft, latest first. */
export function getCompletedFlightsQuery(context, aircraftId) {
  return getCollection(context, 'bookings')
    .where('aircraftId', '==', aircraftId)
    .where('status', '==', 'completed')
    .orderBy('endAt', 'desc');
}

/** Returns the completed flight before `flight`, or undefined. */
export async function readPreviousFlight(context, { aircraftId, startAt }) {
  return (
    await queryRecords(context, getCompletedFlightsQuery(context, aircraftId).where('endAt', '<=', startAt).limit(1))
  )[0];
}

/** Returns the flight that took the aircraft after `flight`, or undefined. */
export async function readNextFlight(context, { aircraftId, endAt }) {
  const query = getCollection(context, 'bookings')
    .where('aircraftId', '==', aircraftId)
    .where('status', 'in', ['checked_out', 'completed']);
  return (await queryRecords(context, query.where('endAt', '>', endAt).orderBy('endAt').limit(1)))[0];
}

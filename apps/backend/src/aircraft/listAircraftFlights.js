import { STAFF_ROLES } from '@ramplight/domain';
import { listAircraftFlightsSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { queryRecords } from '../firestore/records.js';
import { getCompletedFlightsQuery } from './aircraftFlights.js';

export const inputSchema = listAircraftFlightsSchema;
export const allowedRoles = STAFF_ROLES;
export const allowsMaintainers = true;

const FLIGHT_FIELDS = [
  'id',
  'startAt',
  'endAt',
  'completedAt',
  'localDates',
  'hobbsOut',
  'hobbsIn',
  'tachOut',
  'tachIn',
];

/** Returns the times and readings of an aircraft's latest flights, without anything about who flew. */
export async function listAircraftFlights(context, { aircraftId, maxCount }) {
  const flights = await queryRecords(context, getCompletedFlightsQuery(context, aircraftId).limit(maxCount));
  return { flights: flights.map((flight) => pick(flight, FLIGHT_FIELDS)) };
}

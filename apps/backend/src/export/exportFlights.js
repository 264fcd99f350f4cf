import {
  ADMIN_ROLES,
  DomainError,
  exportFlightsSchema,
  formatTime,
  getDateRangeInterval,
  getHobbsTime,
  getLocalDate,
  LIMITS,
} from '@ramplight/domain';
import { keyBy } from 'es-toolkit';
import { getCollection, queryRecords } from '../firestore/records.js';
import { formatCsv } from './formatCsv.js';

export const inputSchema = exportFlightsSchema;
export const allowedRoles = ADMIN_ROLES;

const COLUMNS = {
  Date: ({ booking, timeZone }) => getLocalDate(booking.startAt, timeZone),
  Start: ({ booking, timeZone }) => formatTime(booking.startAt, timeZone),
  Pilot: ({ pilot }) => pilot.fullName,
  'Account number': ({ pilot }) => pilot.billingAccountNo,
  Instructor: ({ instructor }) => instructor?.fullName,
  Aircraft: ({ aircraft }) => aircraft?.registration,
  'Rate code': ({ aircraft }) => aircraft?.rateCode,
  'Hobbs out': ({ booking }) => booking.hobbsOut,
  'Hobbs in': ({ booking }) => booking.hobbsIn,
  'Hobbs time': ({ booking }) => getHobbsTime(booking),
  'Tach out': ({ booking }) => booking.tachOut,
  'Tach in': ({ booking }) => booking.tachIn,
  'Instructor time': ({ booking }) => booking.instructorTime,
  'Fuel (gal)': ({ booking }) => booking.fuelGal,
  'Day landings': ({ booking }) => booking.dayLandingCount,
  'Night landings': ({ booking }) => booking.nightLandingCount,
  Billing: ({ booking }) => booking.billingSyncState,
};

async function readCollectionById(context, collectionPath) {
  return keyBy(await queryRecords(context, getCollection(context, collectionPath)), ({ id }) => id);
}

/** Returns the completed flights that start from `firstDate` through `lastDate` as CSV. */
export async function exportFlights(context, { firstDate, lastDate }) {
  const timeZone = context.organization.timezone;
  const { startAt, endAt } = getDateRangeInterval(firstDate, lastDate, timeZone);
  const query = getCollection(context, 'bookings')
    .where('status', '==', 'completed')
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt);
  const flightCount = (await query.count().get()).data().count;
  if (flightCount > LIMITS.exportFlightCount) {
    throw new DomainError('export_too_large', 'Date range has too many flights', { flightCount });
  }

  const bookings = await queryRecords(context, query);
  const [membersById, aircraftById] = await Promise.all([
    readCollectionById(context, 'members'),
    readCollectionById(context, 'aircraft'),
  ]);
  const rows = bookings.map((booking) => {
    const flight = {
      booking,
      timeZone,
      pilot: membersById[booking.memberId],
      instructor: membersById[booking.instructorId],
      aircraft: aircraftById[booking.aircraftId],
    };
    return Object.values(COLUMNS).map((getCell) => getCell(flight));
  });
  return {
    fileName: `flights-${firstDate}-to-${lastDate}.csv`,
    text: formatCsv(Object.keys(COLUMNS), rows),
    rowCount: rows.length,
  };
}

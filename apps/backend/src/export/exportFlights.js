import {
  ADMIN_ROLES,
  AIRCRAFT_CLASS_LABELS,
  DomainError,
  formatTime,
  getDateRangeInterval,
  getFlightInstructionTime,
  getGroundTime,
  getHobbsTime,
  getLocalDate,
  getPurpose,
  LIMITS,
  PURPOSE_LABELS,
} from '@ramplight/domain';
import { dateRangeSchema } from '@ramplight/domain/schemas';
import { keyBy, partition } from 'es-toolkit';
import { findRecordsById, getCollection, queryRecords, readCollection } from '../firestore/records.js';
import { formatCsv } from './formatCsv.js';

export const inputSchema = dateRangeSchema;
export const allowedRoles = ADMIN_ROLES;

const COLUMNS = {
  Date: ({ booking, timeZone }) => getLocalDate(booking.startAt, timeZone),
  Start: ({ booking, timeZone }) => formatTime(booking.startAt, timeZone),
  Pilot: ({ pilot }) => pilot.fullName,
  'Account number': ({ charge }) => charge.accountNo,
  Instructor: ({ instructor }) => instructor?.fullName,
  Aircraft: ({ aircraft }) => aircraft?.registration,
  'Rate code': ({ charge }) => charge.rateCode,
  'Hobbs out': ({ booking }) => booking.hobbsOut,
  'Hobbs in': ({ booking }) => booking.hobbsIn,
  'Hobbs time': ({ booking }) => getHobbsTime(booking),
  'Tach out': ({ booking }) => booking.tachOut,
  'Tach in': ({ booking }) => booking.tachIn,
  'Instructor time': ({ booking }) => booking.instructorTime,
  'Fuel (gal)': ({ booking }) => booking.fuelGal,
  'Day landings': ({ booking }) => booking.dayLandingCount,
  'Night landings': ({ booking }) => booking.nightLandingCount,
  Billing: ({ booking, delivery }) => (delivery?.state === 'settled' ? 'settled' : booking.billingSyncState),
  Class: ({ aircraft }) => AIRCRAFT_CLASS_LABELS[aircraft?.aircraftClass],
  Purpose: ({ booking }) => PURPOSE_LABELS[getPurpose(booking)],
  Destination: ({ booking }) => booking.destination,
  Note: ({ booking }) => booking.note,
  'Flight instruction': ({ booking }) => getFlightInstructionTime(booking),
  'Ground instruction': ({ booking }) => getGroundTime(booking),
};

async function readCollectionById(context, collectionPath) {
  return keyBy(await readCollection(context, collectionPath), ({ id }) => id);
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
  const [unsent, queued] = partition(bookings, ({ billingSyncState }) => billingSyncState === 'none');
  const [membersById, aircraftById, deliveriesById, chargesById] = await Promise.all([
    readCollectionById(context, 'members'),
    readCollectionById(context, 'aircraft'),
    findRecordsById(
      context,
      'billingDeliveries',
      queued.map(({ id }) => id),
    ),
    findRecordsById(
      context,
      'flightCharges',
      unsent.map(({ id }) => id),
    ),
  ]);
  const rows = bookings.map((booking) => {
    const pilot = membersById[booking.memberId];
    const aircraft = aircraftById[booking.aircraftId];
    const delivery = deliveriesById.get(booking.id);
    // An unsent flight of format 1 has neither.
    const charge = delivery?.body ??
      chargesById.get(booking.id) ?? { accountNo: pilot.billingAccountNo, rateCode: aircraft?.rateCode };
    const flight = {
      booking,
      timeZone,
      pilot,
      instructor: membersById[booking.instructorId],
      aircraft,
      delivery,
      charge,
    };
    return Object.values(COLUMNS).map((getCell) => getCell(flight));
  });
  return {
    fileName: `flights-${firstDate}-to-${lastDate}.csv`,
    text: formatCsv(Object.keys(COLUMNS), rows),
    rowCount: rows.length,
  };
}

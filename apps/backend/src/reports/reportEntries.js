import {
  DomainError,
  filterReportEntries,
  getDateRangeInterval,
  indexById,
  LIMITS,
  toReportEntry,
} from '@ramplight/domain';
import { orderBy, pick } from 'es-toolkit';
import { findRecordsById, getCollection, queryRecords } from '../firestore/records.js';

const BOOKING_FIELDS = [
  'status',
  'memberId',
  'aircraftId',
  'instructorId',
  'startAt',
  'endAt',
  'localDates',
  'hobbsOut',
  'hobbsIn',
  'instructorTime',
  'groundTime',
  'cancelReason',
  'lateCancel',
  'lateCancelWaived',
  'isNoShowWaived',
];

/** Reads the entries that start in a local date range and match `filter`, if given, latest first. Returns them with `aircraftById`. */
export async function readReportEntries(context, { firstDate, lastDate, filter }) {
  const { startAt, endAt } = getDateRangeInterval(firstDate, lastDate, context.organization.timezone);
  const [bookingsQuery, reschedulesQuery] = ['bookings', 'lateReschedules'].map((collectionPath) =>
    getCollection(context, collectionPath).where('startAt', '>=', startAt).where('startAt', '<', endAt),
  );
  const bookingCount = (await bookingsQuery.count().get()).data().count;
  if (bookingCount > LIMITS.reportBookingCount) {
    throw new DomainError('report_too_large', 'Date range has more bookings than reportBookingCount', { bookingCount });
  }
  const [bookings, reschedules, fleet] = await Promise.all(
    [bookingsQuery.select(...BOOKING_FIELDS), reschedulesQuery, getCollection(context, 'aircraft')].map((query) =>
      queryRecords(context, query),
    ),
  );
  const aircraftById = indexById(fleet);
  const entries = [
    ...bookings.map((booking) =>
      toReportEntry({ ...pick(booking, ['id', ...BOOKING_FIELDS]), bookingId: booking.id }, aircraftById),
    ),
    ...reschedules.map((reschedule) => ({ ...reschedule, category: 'lateReschedule' })),
  ];
  return {
    entries: orderBy(filter ? filterReportEntries(entries, filter) : entries, ['startAt'], ['desc']),
    aircraftById,
  };
}

/** Returns `entries` with the names of their people and aircraft. */
export async function addEntryNames(context, entries, aircraftById) {
  const profilesById = await findRecordsById(
    context,
    'memberProfiles',
    entries.flatMap(({ memberId, instructorId }) => [memberId, instructorId]),
  );
  return entries.map((entry) => ({
    ...entry,
    pilotName: profilesById.get(entry.memberId).fullName,
    instructorName: profilesById.get(entry.instructorId)?.fullName ?? null,
    registration: aircraftById.get(entry.aircraftId)?.registration ?? null,
  }));
}

import { getLocalDate, getScheduleRange, HOLDING_STATUSES, SLOT_MS } from '@ramplight/domain';
import { getCollection, queryRecords, readCollection } from '../firestore/records.js';

/** Reads what validating people and aircraft needs. */
export async function readImportFacts(context) {
  const [members, fleet, currencyDefinitions] = await Promise.all(
    ['members', 'aircraft', 'currencyDefinitions'].map((collectionPath) => readCollection(context, collectionPath)),
  );
  const { organization, member, now } = context;
  return {
    members,
    fleet,
    currencyDefinitions,
    organization,
    member,
    now,
    timeZone: organization.timezone,
    today: getLocalDate(now, organization.timezone),
  };
}

/** Reads what finding the errors of the booking `rows` needs besides. */
export async function readScheduleFacts(context, rows) {
  const range = getScheduleRange(rows);
  const bookingsQuery =
    range &&
    getCollection(context, 'bookings')
      .where('status', 'in', HOLDING_STATUSES)
      .where('startAt', '>=', range.startAt)
      .where('startAt', '<', range.endAt);
  const [bookings, unavailabilities] = await Promise.all([
    bookingsQuery ? queryRecords(context, bookingsQuery) : [],
    queryRecords(context, getCollection(context, 'unavailabilities').where('lastEndAt', '>', context.now - SLOT_MS)),
  ]);
  return { bookings, unavailabilities };
}

/** Reads the keys of the rows that earlier imports have booked. */
export async function readImportedKeys(context) {
  const query = getCollection(context, 'bookings').where('importKey', '>', '').select('importKey');
  return new Set((await query.get()).docs.map((snapshot) => snapshot.get('importKey')));
}

/** Returns the `errors` of an ImportJob: row numbers and codes, and no personal data. */
export function summarizeRowErrors(rows) {
  return rows
    .filter(({ errorCodes }) => errorCodes.length > 0)
    .map(({ rowNumber, errorCodes }) => ({ rowNumber, errorCodes }));
}

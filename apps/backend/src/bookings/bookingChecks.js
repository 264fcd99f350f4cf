import {
  assertNoViolation,
  buildBusyIndex,
  buildRecordLookup,
  findBookingViolation,
  hasSoloLimits,
  indexBusyIntervals,
  isBookableInstructor,
  isStaff,
  listBlockingResourceIds,
  mergeBusyIndexes,
} from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { getCollection, omitTransaction, queryRecords, readRecord } from '../firestore/records.js';
import { readUpcomingBookings } from './affectedBookings.js';
import { readTakenSlots } from './slots.js';

/** Reads the pilot, aircraft and instructor of a draft. Returns them together with their `recordLookup`. */
export async function readBookingRecords(context, { memberId, aircraftId, instructorId }) {
  const [pilot, aircraft, instructor, currencyDefinitions] = await Promise.all([
    readRecord(context, 'memberProfiles', memberId),
    readRecord(context, 'aircraft', aircraftId),
    readRecord(context, 'memberProfiles', instructorId),
    // Like the organization's other rules, these need no lock, so the read does not wait for the transaction to begin.
    queryRecords(omitTransaction(context), getCollection(context, 'currencyDefinitions')),
  ]);
  const recordLookup = buildRecordLookup({
    aircraftList: compact([aircraft]),
    profiles: compact([pilot, instructor]),
    instructors: [instructor].filter(isBookableInstructor),
    currencyDefinitions,
    organization: context.organization,
  });
  return { pilot, aircraft, recordLookup };
}

export async function readUnavailabilities(context, draft) {
  const resourceIds = listBlockingResourceIds(draft);
  if (resourceIds.length === 0) {
    return [];
  }
  const query = getCollection(context, 'unavailabilities')
    .where('resourceId', 'in', resourceIds)
    .where('lastEndAt', '>', draft.startAt);
  return queryRecords(context, query);
}

/** A flight that is out can be longer than any new booking, and only its extension needs slots. */
function omitFlownTime(draft, storedBooking) {
  return storedBooking?.status === 'checked_out' ? { ...draft, startAt: storedBooking.endAt } : draft;
}

/** The query is part of the transaction, so two simultaneous requests cannot both take a member's last booking. */
function readLimitedBookings(context, { memberId, instructorId }) {
  const isLimited = hasSoloLimits(context.organization) && !instructorId && !isStaff(context.member);
  return isLimited ? readUpcomingBookings(context, { memberId }) : [];
}

/** Reads the facts that findBookingViolation needs for `drafts`, which differ only in their times and are in order. */
export async function readBookingFacts(context, drafts, storedBooking = null) {
  const [pilotBookings, records, unavailabilities, takenSlots] = await Promise.all([
    readLimitedBookings(context, drafts[0]),
    readBookingRecords(context, drafts[0]),
    readUnavailabilities(context, drafts[0]),
    readTakenSlots(
      context,
      drafts.map((draft) => omitFlownTime(draft, storedBooking)),
      storedBooking,
    ),
  ]);
  const range = { startAt: drafts[0].startAt, endAt: drafts.at(-1).endAt };
  const busyIndex = mergeBusyIndexes([
    indexBusyIntervals(takenSlots),
    buildBusyIndex({ unavailabilities, range, timeZone: context.organization.timezone }),
  ]);
  return { ...records, busyIndex, storedBooking, pilotBookings };
}

/** Fails when `draft` breaks a booking rule, and otherwise returns the facts that it read. */
export async function readValidBookingFacts(context, draft, storedBooking) {
  const facts = await readBookingFacts(context, [draft], storedBooking);
  assertNoViolation(findBookingViolation(draft, facts, context));
  return facts;
}

import {
  addFullBriefing,
  assertNoViolation,
  buildBusyIndex,
  buildRecordLookup,
  findAircraftProblem,
  findBookingViolation,
  getParticipantInterval,
  hasSoloLimits,
  indexBusyIntervals,
  isBookableInstructor,
  isStaff,
  listBlockingResourceIds,
  mergeBusyIndexes,
  NO_BRIEFING,
} from '@ramplight/domain';
import { compact } from 'es-toolkit';
import {
  getCollection,
  omitTransaction,
  queryRecords,
  readCollection,
  readRecord,
  readRecords,
} from '../firestore/records.js';
import { readUpcomingBookings } from './affectedBookings.js';
import { readSlotHolders, readTakenSlots } from './slots.js';

/** Reads the pilot, aircraft and instructor of a draft. Returns them together with their `recordLookup`. */
export async function readBookingRecords(context, { memberId, aircraftId, instructorId }) {
  const [[pilot, aircraft, instructor], currencyDefinitions] = await Promise.all([
    readRecords(context, [
      ['memberProfiles', memberId],
      ['aircraft', aircraftId],
      ['memberProfiles', instructorId],
    ]),
    // Like the organization's other rules, these need no lock, so the read does not wait for the transaction to begin.
    readCollection(omitTransaction(context), 'currencyDefinitions'),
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
    .where('lastEndAt', '>', getParticipantInterval(draft).startAt);
  return queryRecords(context, query);
}

/**
 * Returns { slotIndex, slotHolders }: the booked time that `drafts` need. An extension needs only the added time, and
 * the bookings that hold it, since it takes their briefing time.
 */
async function readBookedTimes(context, drafts, storedBooking) {
  if (storedBooking?.status !== 'checked_out') {
    return { slotIndex: indexBusyIntervals(await readTakenSlots(context, drafts, storedBooking)), slotHolders: [] };
  }
  const addedTime = { ...drafts[0], ...NO_BRIEFING, startAt: storedBooking.endAt };
  const slotHolders = await readSlotHolders(context, await readTakenSlots(context, [addedTime], storedBooking));
  return { slotIndex: buildBusyIndex({ knownBookings: slotHolders, unavailabilities: [] }), slotHolders };
}

/** The query is part of the transaction, so two simultaneous requests cannot both take a member's last booking. */
function readLimitedBookings(context, { memberId, instructorId }) {
  const isLimited = hasSoloLimits(context.organization) && !instructorId && !isStaff(context.member);
  return isLimited ? readUpcomingBookings(context, { memberId }) : [];
}

/** Reads the facts that findBookingViolation needs for `drafts`, which differ only in their times and are in order. */
export async function readBookingFacts(context, drafts, storedBooking = null) {
  const briefedDrafts = drafts.map((draft) => addFullBriefing(draft, context.organization));
  const [pilotBookings, records, unavailabilities, { slotIndex, slotHolders }] = await Promise.all([
    readLimitedBookings(context, drafts[0]),
    readBookingRecords(context, drafts[0]),
    readUnavailabilities(context, briefedDrafts[0]),
    readBookedTimes(context, briefedDrafts, storedBooking),
  ]);
  const range = {
    startAt: getParticipantInterval(briefedDrafts[0]).startAt,
    endAt: getParticipantInterval(briefedDrafts.at(-1)).endAt,
  };
  const busyIndex = mergeBusyIndexes([
    slotIndex,
    buildBusyIndex({ unavailabilities, range, timeZone: context.organization.timezone }),
  ]);
  return { ...records, busyIndex, storedBooking, slotHolders, pilotBookings };
}

/** Fails when `draft` breaks a booking rule, and otherwise returns the facts that it read. */
export async function readValidBookingFacts(context, draft, storedBooking) {
  const facts = await readBookingFacts(context, [draft], storedBooking);
  assertNoViolation(findBookingViolation(draft, facts, context));
  return facts;
}

/** Returns the result of findAircraftProblem for a stored booking. */
export async function readAircraftProblem(context, booking) {
  const [aircraft, unavailabilities] = await Promise.all([
    readRecord(context, 'aircraft', booking.aircraftId),
    readUnavailabilities(context, booking),
  ]);
  return findAircraftProblem(booking, aircraft, context, unavailabilities);
}

import {
  BOOKING_SUMMARY_FIELDS,
  BRIEFING_FIELDS,
  getParticipantInterval,
  HOUR_MS,
  isBlockedBy,
  isOverdue,
  listLocalDates,
  listSlotStarts,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { countBy, differenceBy, isEqual, pick, pickBy, range, uniq } from 'es-toolkit';
import { listEvents } from './scenario.js';

/** Returns the id of each slot that a booking holds: its aircraft for the flight, and its people for the briefing too. */
function listSlotIds(booking) {
  const listIds = (key, interval) => listSlotStarts(interval).map((startAt) => `${key}_${startAt}`);
  return [
    ...listIds(`aircraft_${booking.aircraftId}`, booking),
    ...booking.participantIds.flatMap((id) => listIds(`member_${id}`, getParticipantInterval(booking))),
  ];
}

export function expectNoOverlap(bookings) {
  const slotIds = bookings.flatMap(listSlotIds);
  expect(slotIds).toEqual(uniq(slotIds));
}

export async function expectSlotsToMatch(school, bookings) {
  const expectedSlots = bookings.flatMap((booking) => listSlotIds(booking).map((id) => `${id}:${booking.id}`));
  const slots = (await school.listRecords('slots')).map(({ id, bookingId }) => `${id}:${bookingId}`);
  expect(slots.sort()).toEqual(expectedSlots.sort());
}

export async function expectLessonCountsToMatch(school, bookings) {
  const lessons = bookings.filter(({ instructorId }) => instructorId);
  const storedCounts = (await school.listRecords('studentRecords')).flatMap(({ id, lessonCounts }) =>
    Object.entries(pickBy(lessonCounts, Boolean)).map(([instructorId, count]) => [`${id}:${instructorId}`, count]),
  );
  expect(Object.fromEntries(storedCounts)).toEqual(
    countBy(lessons, ({ memberId, instructorId }) => `${memberId}:${instructorId}`),
  );
}

export async function expectFreeBusyToMatch({ school, instructorIds }, bookings) {
  const expectedEntries = bookings.flatMap(({ id, instructorId, memberId, ...booking }) => {
    const entry = {
      ...pick(booking, ['startAt', 'endAt', 'aircraftId', ...BRIEFING_FIELDS]),
      instructorIds: [instructorId, memberId].filter((memberId) => memberId && instructorIds.includes(memberId)),
      ...(booking.status === 'completed' && { isCompleted: true }),
    };
    return listLocalDates(getParticipantInterval(entry), school.organization.timezone).map((date) => [
      `${date}:${id}`,
      entry,
    ]);
  });
  const entries = (await school.listRecords('freeBusy')).flatMap((day) =>
    Object.entries(day.bookings).map(([id, entry]) => [`${day.id}:${id}`, entry]),
  );
  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
}

/** One closure or unavailability cancels any number of bookings, and a flight can shorten others' briefings, so `changeCount` counts neither. */
export async function expectDaySummariesToMatch(school, bookings) {
  const storedEntries = (await school.listRecords('daySummaries')).flatMap(({ id: date, bookings: entries }) =>
    Object.entries(entries).map(([id, entry]) => [`${date}/${id}`, entry]),
  );
  const expectedEntries = bookings.flatMap((booking) =>
    booking.localDates.map((date) => [`${date}/${booking.id}`, pick(booking, BOOKING_SUMMARY_FIELDS)]),
  );
  expect(Object.fromEntries(storedEntries)).toEqual(Object.fromEntries(expectedEntries));
}

export async function expectOneEventPerChange(school, bookings, changeCount) {
  const histories = await Promise.all(bookings.map(({ id }) => listEvents(school, id)));
  expect(histories.map((events) => events.map(({ revision }) => revision))).toEqual(
    bookings.map(({ revision }) => range(1, revision + 1)),
  );
  expect(
    histories
      .flat()
      .filter(
        ({ kind, details }) =>
          !['weather', 'maintenance'].includes(details.reason) && !kind.endsWith('briefing_shortened'),
      ),
  ).toHaveLength(changeCount);
}

export async function expectNoBlockedBooking(school, bookings) {
  const unavailabilities = await school.listRecords('unavailabilities');
  const isBlocked = (booking) =>
    unavailabilities.some((unavailability) => isBlockedBy(booking, unavailability, school.organization.timezone));
  expect(
    bookings.filter(
      (booking) => SCHEDULED_STATUSES.includes(booking.status) && booking.endAt > school.now && isBlocked(booking),
    ),
  ).toEqual([]);
}

export async function expectOpenFlightsToMatch(school, bookings) {
  const openFlights = bookings.filter(({ status }) => status === 'checked_out');
  const openAircraft = (await school.listRecords('aircraft')).filter(({ openBookingId }) => openBookingId);
  expect(
    openAircraft.map(({ id, openBookingId, openFlightDueAt }) => [id, openBookingId, openFlightDueAt]).sort(),
  ).toEqual(openFlights.map(({ aircraftId, id, endAt }) => [aircraftId, id, endAt]).sort());
}

/** A flight that was overdue throughout the round kept every new booking off its aircraft for an hour. */
export function expectNoBookingInHold(previousBookings, bookings, now) {
  const isUnchanged = (booking) => previousBookings.some((previous) => isEqual(previous, booking));
  const heldIds = bookings
    .filter((booking) => isOverdue(booking, now) && isUnchanged(booking))
    .map(({ aircraftId }) => aircraftId);
  const newBookings = differenceBy(bookings, previousBookings, ({ id }) => id);
  expect(
    newBookings.filter(({ aircraftId, startAt }) => heldIds.includes(aircraftId) && startAt < now + HOUR_MS),
  ).toEqual([]);
}

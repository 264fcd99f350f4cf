import {
  BRIEFING_FIELDS,
  getPeopleInterval,
  HOUR_MS,
  isBlockedBy,
  isOverdue,
  listAllowedActions,
  listLocalDates,
  listSlotStarts,
  SCHEDULED_STATUSES,
  SLOT_MS,
} from '@ramplight/domain';
import { countBy, differenceBy, isEqual, pick, pickBy, range, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { addPilots, createScenario, getErrorCode, listEvents, setUpServices } from '../../../test/scenario.js';
import { captureDomainError } from '../../requests/captureDomainError.js';

const SEQUENCE_TIMEOUT_MS = 180_000;
const ROUND_COUNT = 18;
const CONCURRENT_COMMAND_COUNT = 4;
const OPERATION_BY_ACTION = {
  checkOut: 'checkOutBooking',
  checkIn: 'checkInBooking',
  extend: 'extendBooking',
  reschedule: 'rescheduleBooking',
  reassign: 'reassignBooking',
  cancel: 'cancelBooking',
};

const commandArbitrary = fc.record({
  requestId: fc.uuid({ version: 4 }),
  kind: fc.constantFrom(
    'create',
    'create',
    'create',
    'action',
    'action',
    'action',
    'checkOut',
    'checkOut',
    'unavailability',
    'closure',
  ),
  bookingIndex: fc.nat(1000),
  actionIndex: fc.nat(1000),
  pilotIndex: fc.nat(3),
  aircraftIndex: fc.nat(1),
  instructorIndex: fc.nat(3),
  slotIndex: fc.nat(10),
  slotCount: fc.integer({ min: 1, max: 4 }),
});

const services = setUpServices();

async function createResources() {
  const { school, pilot, instructor, aircraftId } = await createScenario(services, {
    briefingMinutes: 30,
    debriefingMinutes: 60,
  });
  const [secondPilot, thirdPilot] = await addPilots(school, 2);
  const flyingInstructor = await school.addPilot({ role: 'instructor' });
  const secondAircraft = await school.addAircraft({ registration: 'N734KT' });
  // Bookings from 20:00 cross midnight, so they are in two free/busy documents.
  school.now = school.getInstant('20:00', 0);
  return {
    school,
    pilotIds: [pilot.id, secondPilot.id, thirdPilot.id, flyingInstructor.id],
    aircraftIds: [aircraftId, secondAircraft.id],
    instructorIds: [null, null, instructor.id, flyingInstructor.id],
  };
}

function isBlockingCommand({ kind }) {
  return kind === 'unavailability' || kind === 'closure';
}

/** Starts a sequence with a flight that was checked out early and is overdue in the first round. */
async function addOverdueFlight({ school, pilotIds, aircraftIds }) {
  const { admin, now } = school;
  school.now = now - 3 * SLOT_MS;
  const { bookingId } = await school.callOperation(admin, 'createBooking', {
    memberId: pilotIds[0],
    aircraftId: aircraftIds[0],
    instructorId: null,
    startAt: now - 2 * SLOT_MS,
    endAt: now - SLOT_MS,
  });
  await school.checkOut(bookingId, { isEarlyConfirmed: true });
  school.now = now;
}

/** Sends a request that blocks time, and again with the decision to cancel the bookings that it affects. */
async function blockTime(school, operation, input) {
  const error = await captureDomainError(school.callOperation(school.admin, operation, input));
  if (error?.code === 'bookings_affected') {
    const affectedBookings = { bookingIds: error.details.bookings.map(({ id }) => id), shouldCancel: true };
    await school.callOperation(school.admin, operation, { ...input, affectedBookings });
  }
}

/** Creates a booking, blocks time, or applies an action that an existing booking allowed when the round began. */
function runCommand({ school, pilotIds, aircraftIds, instructorIds }, bookings, command) {
  const { admin, now } = school;
  const startAt = now + command.slotIndex * SLOT_MS;
  const input = {
    memberId: pilotIds[command.pilotIndex],
    aircraftId: aircraftIds[command.aircraftIndex],
    instructorId: instructorIds[command.instructorIndex],
    startAt,
    endAt: startAt + command.slotCount * SLOT_MS,
  };
  if (isBlockingCommand(command)) {
    const operation = command.kind === 'closure' ? 'closeForWeather' : 'saveUnavailability';
    const interval = { startAt, endAt: startAt + SLOT_MS };
    return blockTime(school, operation, {
      ...interval,
      aircraftId: input.aircraftId,
      scope: 'solo_flights',
      shouldBlock: true,
    });
  }
  const listActions = (booking) =>
    listAllowedActions(booking, { member: admin, now }).filter(
      (action) => command.kind === 'action' || action === command.kind,
    );
  const candidates = bookings.filter((booking) => listActions(booking).length > 0);
  if (candidates.length === 0) {
    return school.callOperation(admin, 'createBooking', input, command.requestId);
  }
  const booking = candidates[command.bookingIndex % candidates.length];
  const action = listActions(booking)[command.actionIndex % listActions(booking).length];
  const readings = { hobbsOut: 1200, hobbsIn: 1200.4, tachOut: 980, tachIn: 980.3, isLowReadingConfirmed: true };
  return school.callOperation(admin, OPERATION_BY_ACTION[action] ?? action, {
    ...input,
    ...readings,
    bookingId: booking.id,
    reason: 'other',
    isEarlyConfirmed: true,
  });
}

/** Returns the id of each slot that a booking holds: its aircraft for the flight, and its people for the briefing too. */
function listSlotIds(booking) {
  const listIds = (key, interval) => listSlotStarts(interval).map((startAt) => `${key}_${startAt}`);
  return [
    ...listIds(`aircraft_${booking.aircraftId}`, booking),
    ...booking.participantIds.flatMap((id) => listIds(`member_${id}`, getPeopleInterval(booking))),
  ];
}

function expectNoOverlap(bookings) {
  const slotIds = bookings.flatMap(listSlotIds);
  expect(slotIds).toEqual(uniq(slotIds));
}

async function expectSlotsToMatch(school, bookings) {
  const expectedSlots = bookings.flatMap((booking) => listSlotIds(booking).map((id) => `${id}:${booking.id}`));
  const slots = (await school.listRecords('slots')).map(({ id, bookingId }) => `${id}:${bookingId}`);
  expect(slots.sort()).toEqual(expectedSlots.sort());
}

async function expectLessonCountsToMatch(school, bookings) {
  const lessons = bookings.filter(({ instructorId }) => instructorId);
  const storedCounts = (await school.listRecords('studentRecords')).flatMap(({ id, lessonCounts }) =>
    Object.entries(pickBy(lessonCounts, Boolean)).map(([instructorId, count]) => [`${id}:${instructorId}`, count]),
  );
  expect(Object.fromEntries(storedCounts)).toEqual(
    countBy(lessons, ({ memberId, instructorId }) => `${memberId}:${instructorId}`),
  );
}

async function expectFreeBusyToMatch({ school, instructorIds }, bookings) {
  const expectedEntries = bookings.flatMap(({ id, instructorId, memberId, ...booking }) => {
    const entry = {
      ...pick(booking, ['startAt', 'endAt', 'aircraftId', ...BRIEFING_FIELDS]),
      instructorIds: [instructorId, memberId].filter((memberId) => memberId && instructorIds.includes(memberId)),
    };
    return listLocalDates(getPeopleInterval(entry), school.organization.timezone).map((date) => [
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
async function expectOneEventPerChange(school, bookings, changeCount) {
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

async function expectNoBlockedBooking(school, bookings) {
  const unavailabilities = await school.listRecords('unavailabilities');
  const isBlocked = (booking) =>
    unavailabilities.some((unavailability) => isBlockedBy(booking, unavailability, school.organization.timezone));
  expect(
    bookings.filter(
      (booking) => SCHEDULED_STATUSES.includes(booking.status) && booking.endAt > school.now && isBlocked(booking),
    ),
  ).toEqual([]);
}

async function expectOpenFlightsToMatch(school, bookings) {
  const openFlights = bookings.filter(({ status }) => status === 'checked_out');
  const openAircraft = (await school.listRecords('aircraft')).filter(({ openBookingId }) => openBookingId);
  expect(
    openAircraft.map(({ id, openBookingId, openFlightDueAt }) => [id, openBookingId, openFlightDueAt]).sort(),
  ).toEqual(openFlights.map(({ aircraftId, id, endAt }) => [aircraftId, id, endAt]).sort());
}

/** A flight that was overdue throughout the round kept every new booking off its aircraft for an hour. */
function expectNoBookingInHold(previousBookings, bookings, now) {
  const isUnchanged = (booking) => previousBookings.some((previous) => isEqual(previous, booking));
  const heldIds = bookings
    .filter((booking) => isOverdue(booking, now) && isUnchanged(booking))
    .map(({ aircraftId }) => aircraftId);
  const newBookings = differenceBy(bookings, previousBookings, ({ id }) => id);
  expect(
    newBookings.filter(({ aircraftId, startAt }) => heldIds.includes(aircraftId) && startAt < now + HOUR_MS),
  ).toEqual([]);
}

describe('random concurrent booking and dispatch operations', () => {
  // A sequence mostly waits for the emulator's lock timeouts, so the seeds run concurrently.
  it.concurrent.each([1, 2, 3])(
    'keep the invariants after each round with seed=%s',
    async (seed) => {
      const resources = await createResources();
      const { school } = resources;
      const roundArbitrary = fc.array(commandArbitrary, {
        minLength: CONCURRENT_COMMAND_COUNT,
        maxLength: CONCURRENT_COMMAND_COUNT,
      });
      await addOverdueFlight(resources);
      let bookings = await school.listRecords('bookings');
      let changeCount = bookings[0].revision;

      for (const commands of fc.sample(roundArbitrary, { seed, numRuns: ROUND_COUNT, unbiased: true })) {
        const errorCodes = await Promise.all(
          commands.map((command) => getErrorCode(runCommand(resources, bookings, command))),
        );
        changeCount += commands.filter(
          (command, index) => errorCodes[index] === null && !isBlockingCommand(command),
        ).length;
        const previousBookings = bookings;
        bookings = await school.listRecords('bookings');
        expectNoBookingInHold(previousBookings, bookings, school.now);
        school.now += SLOT_MS;
        const heldBookings = bookings.filter(({ status }) => status !== 'cancelled' && status !== 'no_show');
        expectNoOverlap(heldBookings);
        await expectSlotsToMatch(school, heldBookings);
        await expectLessonCountsToMatch(school, heldBookings);
        await expectNoBlockedBooking(school, heldBookings);
        await expectOpenFlightsToMatch(school, heldBookings);
        await expectFreeBusyToMatch(resources, heldBookings);
        await expectOneEventPerChange(school, bookings, changeCount);
      }

      expect(changeCount).toBeGreaterThan(bookings.length);
    },
    SEQUENCE_TIMEOUT_MS,
  );
});

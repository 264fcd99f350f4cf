import { hasOverlap, listAllowedActions, listLocalDates, listSlotStarts, SLOT_MS } from '@ramplight/domain';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { addPilots, createScenario, getErrorCode, listEvents, setUpServices } from '../../../test/scenario.js';

const SEQUENCE_TIMEOUT_MS = 180_000;
const ROUND_COUNT = 14;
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
  isCreation: fc.constantFrom(true, false, false),
  bookingIndex: fc.nat(1000),
  actionIndex: fc.nat(1000),
  pilotIndex: fc.nat(3),
  aircraftIndex: fc.nat(1),
  instructorIndex: fc.nat(3),
  slotIndex: fc.nat(16),
  slotCount: fc.integer({ min: 1, max: 4 }),
});

const services = setUpServices();

async function createResources() {
  const { school, pilot, instructor, aircraftId } = await createScenario(services);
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

/** Creates a booking, or applies an action that an existing booking allowed when the round began. */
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
  const candidates = bookings.filter((booking) => listAllowedActions(booking, { member: admin, now }).length > 0);
  if (command.isCreation || candidates.length === 0) {
    return school.callOperation(admin, 'createBooking', input, command.requestId);
  }
  const booking = candidates[command.bookingIndex % candidates.length];
  const actions = listAllowedActions(booking, { member: admin, now });
  const action = actions[command.actionIndex % actions.length];
  const readings = { hobbsOut: 1200, hobbsIn: 1200.4, tachOut: 980, tachIn: 980.3 };
  return school.callOperation(admin, OPERATION_BY_ACTION[action] ?? action, {
    ...input,
    ...readings,
    bookingId: booking.id,
    reason: 'other',
    isEarlyConfirmed: true,
  });
}

function listResourceKeys({ aircraftId, memberId, instructorId }) {
  return [`aircraft_${aircraftId}`, ...[memberId, instructorId].filter(Boolean).map((id) => `member_${id}`)];
}

function expectNoOverlap(bookings) {
  for (const booking of bookings) {
    const otherKeys = bookings
      .filter((other) => other !== booking && hasOverlap(other, booking))
      .flatMap(listResourceKeys);
    expect(listResourceKeys(booking).filter((key) => otherKeys.includes(key))).toEqual([]);
  }
}

async function expectSlotsToMatch(school, bookings) {
  const expectedSlots = bookings.flatMap((booking) =>
    listResourceKeys(booking).flatMap((key) =>
      listSlotStarts(booking).map((startAt) => `${key}_${startAt}:${booking.id}`),
    ),
  );
  const slots = (await school.listRecords('slots')).map(({ id, bookingId }) => `${id}:${bookingId}`);
  expect(slots.sort()).toEqual(expectedSlots.sort());
}

async function expectFreeBusyToMatch({ school, instructorIds }, bookings) {
  const expectedEntries = bookings.flatMap(({ id, startAt, endAt, aircraftId, instructorId, memberId }) => {
    const entry = {
      startAt,
      endAt,
      aircraftId,
      instructorIds: [instructorId, memberId].filter((memberId) => memberId && instructorIds.includes(memberId)),
    };
    return listLocalDates(entry, school.organization.timezone).map((date) => [`${date}:${id}`, entry]);
  });
  const entries = (await school.listRecords('freeBusy')).flatMap((day) =>
    Object.entries(day.bookings).map(([id, entry]) => [`${day.id}:${id}`, entry]),
  );
  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
}

async function expectOneEventPerChange(school, bookings, changeCount) {
  const histories = await Promise.all(bookings.map(({ id }) => listEvents(school, id)));
  expect(histories.map((events) => events.map(({ revision }) => revision))).toEqual(
    bookings.map(({ revision }) => range(1, revision + 1)),
  );
  expect(histories.flat()).toHaveLength(changeCount);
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
      let bookings = [];
      let changeCount = 0;

      for (const commands of fc.sample(roundArbitrary, { seed, numRuns: ROUND_COUNT, unbiased: true })) {
        const errorCodes = await Promise.all(
          commands.map((command) => getErrorCode(runCommand(resources, bookings, command))),
        );
        changeCount += errorCodes.filter((code) => code === null).length;
        school.now += SLOT_MS;

        bookings = await school.listRecords('bookings');
        const heldBookings = bookings.filter(({ status }) => status !== 'cancelled' && status !== 'no_show');
        expectNoOverlap(heldBookings);
        await expectSlotsToMatch(school, heldBookings);
        await expectFreeBusyToMatch(resources, heldBookings);
        await expectOneEventPerChange(school, bookings, changeCount);
      }

      expect(changeCount).toBeGreaterThan(bookings.length);
    },
    SEQUENCE_TIMEOUT_MS,
  );
});

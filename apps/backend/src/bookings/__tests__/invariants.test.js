import { listAllowedActions, SLOT_MS } from '@ramplight/domain';
import * as fc from 'fast-check';
import {
  expectNoOverlap,
  expectSlotsToMatch,
  expectLessonCountsToMatch,
  expectFreeBusyToMatch,
  expectDaySummariesToMatch,
  expectOneEventPerChange,
  expectNoBlockedBooking,
  expectOpenFlightsToMatch,
  expectNoBookingInHold,
} from '../../../test/bookingInvariants.js';
import { addPilots, createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';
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
        await expectDaySummariesToMatch(school, heldBookings);
        await expectOneEventPerChange(school, bookings, changeCount);
      }

      expect(changeCount).toBeGreaterThan(bookings.length);
    },
    SEQUENCE_TIMEOUT_MS,
  );
});

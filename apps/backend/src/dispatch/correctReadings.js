import {
  applyCorrectionToDecreases,
  applyCorrectionToGaps,
  assertDecreasesConfirmed,
  DomainError,
  getBillingDifference,
  getDefaultInstructorTime,
  getFlightInstructionTime,
  getGroundTime,
  getHobbsTime,
  getInheritedCorrections,
  listDecreasedMeters,
  listMeters,
  STAFF_ROLES,
  sumHours,
} from '@ramplight/domain';
import { correctReadingsSchema } from '@ramplight/domain/schemas';
import { readPreviousFlight } from '../aircraft/aircraftFlights.js';
import { writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readCurrencyRecords, writeCurrencyChanges } from '../currency/currencyRecords.js';
import { buildLandingChanges, readLandingEntries } from '../currency/flightLandings.js';
import { findRecordsById, readRecord, updateRecord } from '../firestore/records.js';
import { applyReadings } from './applyReadings.js';
import { getMeterFields } from './flightCompletion.js';

export const inputSchema = correctReadingsSchema;
export const allowedRoles = STAFF_ROLES;

/** Returns { before, after } for the following flight, with the out readings that it took over corrected. */
async function readNextFlightCorrection(transactionContext, { before, after }, { bookingId, expectedRevision }) {
  const nextFlight = await readRecord(transactionContext, 'bookings', bookingId);
  const corrections = getInheritedCorrections({ flight: before, correctedFlight: after, nextFlight });
  const isFollowingFlight = nextFlight.aircraftId === before.aircraftId && nextFlight.id !== before.id;
  if (
    !isFollowingFlight ||
    Object.keys(corrections).length === 0 ||
    (expectedRevision ?? nextFlight.revision) !== nextFlight.revision
  ) {
    throw new DomainError('next_flight_changed', 'nextFlight has changed or took over no corrected reading', {
      bookingId,
    });
  }
  const correctedFlight = { ...nextFlight, ...corrections };
  if (listDecreasedMeters(correctedFlight).length > 0) {
    throw new DomainError('next_flight_below', 'Corrected reading is above the in reading of nextFlight', {
      bookingId,
    });
  }
  const followsHobbs =
    nextFlight.status === 'completed' && getFlightInstructionTime(nextFlight) === getDefaultInstructorTime(nextFlight);
  const instructorTime = followsHobbs
    ? sumHours([getDefaultInstructorTime(correctedFlight), getGroundTime(nextFlight)])
    : nextFlight.instructorTime;
  return { before: nextFlight, after: { ...correctedFlight, instructorTime } };
}

/** Returns the decreases that the correction makes, by putting an out reading below the previous flight's in reading. */
async function readNewDecreases(transactionContext, { before, after }, aircraft) {
  const previous = await readPreviousFlight(transactionContext, before);
  const isNewDecrease = (meter) =>
    previous && before[`${meter}Out`] >= previous[`${meter}In`] && after[`${meter}Out`] < previous[`${meter}In`];
  return listMeters(aircraft)
    .filter(isNewDecrease)
    .map((meter) => ({
      meter,
      previousReading: previous[`${meter}In`],
      previousBookingId: previous.id,
      reading: after[`${meter}Out`],
      bookingId: after.id,
    }));
}

/** A meter changes only if this flight set it last. */
function applyAircraftCorrection(aircraft, flights, newDecreases) {
  const [flight] = flights;
  return {
    ...aircraft,
    ...getMeterFields(
      flight,
      listMeters(aircraft).filter((meter) => aircraft[`${meter}BookingId`] === flight.id),
    ),
    meterDecreases: [...flights.reduce(applyCorrectionToDecreases, aircraft.meterDecreases), ...newDecreases],
    hobbsGaps: flights.reduce(applyCorrectionToGaps, aircraft.hobbsGaps),
  };
}

function writeCorrection(transactionContext, { before, after }, delivery) {
  if (delivery) {
    const hasDifference = getBillingDifference(after, delivery.body) !== null;
    updateRecord(transactionContext, 'billingDeliveries', { id: delivery.id, hasDifference });
  }
  const details = { previousHobbsTime: getHobbsTime(before), hobbsTime: getHobbsTime(after) };
  return writeBookingChange(transactionContext, { before, after, event: { kind: 'corrected', details } });
}

/** Corrects a completed flight, and optionally the one that follows it. It posts nothing to billing. */
export function correctReadings(context, input) {
  return runBookingAction(context, 'correctReadings', input, async (transactionContext, booking) => {
    const [aircraft, deliveriesById] = await Promise.all([
      readRecord(transactionContext, 'aircraft', booking.aircraftId),
      findRecordsById(transactionContext, 'billingDeliveries', [booking.id, input.nextFlight?.bookingId]),
    ]);
    const corrections = [{ before: booking, after: applyReadings(booking, aircraft, input) }];
    if (aircraft) {
      const [pilot, newDecreases, currencyRecords, storedEntries] = await Promise.all([
        readRecord(transactionContext, 'members', booking.memberId),
        readNewDecreases(transactionContext, corrections[0], aircraft),
        readCurrencyRecords(transactionContext, booking.memberId),
        readLandingEntries(transactionContext, [booking]),
      ]);
      assertDecreasesConfirmed(newDecreases, input);
      if (input.nextFlight) {
        corrections.push(await readNextFlightCorrection(transactionContext, corrections[0], input.nextFlight));
      }
      const flights = corrections.map(({ after }) => after);
      await writeAircraftChange(transactionContext, {
        before: aircraft,
        after: applyAircraftCorrection(aircraft, flights, newDecreases),
      });
      // The aircraft may have changed class since, as one does that goes on floats.
      const landingClass = storedEntries.find(({ aircraftClass }) => aircraftClass) ?? aircraft;
      if (!pilot.isDeleted) {
        writeCurrencyChanges(
          transactionContext,
          currencyRecords,
          buildLandingChanges(transactionContext, flights[0], landingClass),
        );
      }
    }
    for (const correction of corrections) {
      await writeCorrection(transactionContext, correction, deliveriesById.get(correction.after.id));
    }
  });
}

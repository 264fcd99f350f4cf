import {
  applyCorrectionToDecreases,
  canFly,
  correctReadingsSchema,
  DomainError,
  getHobbsTime,
  getInheritedCorrections,
  listDecreasedMeters,
  STAFF_ROLES,
} from '@ramplight/domain';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readCurrencyRecords, writeCurrencyChanges } from '../currency/currencyRecords.js';
import { buildLandingChanges, readLandingEntries } from '../currency/flightLandings.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { applyReadings } from './applyReadings.js';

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
  return { before: nextFlight, after: correctedFlight };
}

/** A meter changes only if this flight set it last. */
function writeAircraftCorrection(transactionContext, aircraft, [flight, nextFlight]) {
  const decreases = applyCorrectionToDecreases(aircraft.meterDecreases, flight);
  updateRecord(transactionContext, 'aircraft', {
    id: aircraft.id,
    hobbs: aircraft.hobbsBookingId === flight.id ? flight.hobbsIn : aircraft.hobbs,
    tach: aircraft.tachBookingId === flight.id && canFly(aircraft) ? flight.tachIn : aircraft.tach,
    meterDecreases: nextFlight ? applyCorrectionToDecreases(decreases, nextFlight) : decreases,
  });
}

function writeCorrection(transactionContext, { before, after }) {
  const details = { previousHobbsTime: getHobbsTime(before), hobbsTime: getHobbsTime(after) };
  return writeBookingChange(transactionContext, { before, after, event: { kind: 'corrected', details } });
}

/** Corrects a completed flight, and optionally the one that follows it. It posts nothing to billing. */
export function correctReadings(context, input) {
  return runBookingAction(context, 'correctReadings', input, async (transactionContext, booking) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', booking.aircraftId);
    const corrections = [{ before: booking, after: applyReadings(booking, aircraft, input) }];
    if (aircraft) {
      const [currencyRecords, storedEntries] = await Promise.all([
        readCurrencyRecords(transactionContext, booking.memberId),
        readLandingEntries(transactionContext, [booking]),
      ]);
      if (input.nextFlight) {
        corrections.push(await readNextFlightCorrection(transactionContext, corrections[0], input.nextFlight));
      }
      writeAircraftCorrection(
        transactionContext,
        aircraft,
        corrections.map(({ after }) => after),
      );
      // The aircraft may have changed class since, as one does that goes on floats.
      const landingClass = storedEntries.find(({ aircraftClass }) => aircraftClass) ?? aircraft;
      writeCurrencyChanges(
        transactionContext,
        currencyRecords,
        buildLandingChanges(transactionContext, corrections[0].after, landingClass),
      );
    }
    for (const correction of corrections) {
      await writeCorrection(transactionContext, correction);
    }
  });
}

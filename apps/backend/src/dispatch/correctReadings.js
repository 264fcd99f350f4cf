import { correctReadingsSchema, getHobbsTime, STAFF_ROLES } from '@ramplight/domain';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readCurrencyRecords } from '../currency/currencyRecords.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { applyReadings } from './applyReadings.js';
import { writeFlightLandings } from './writeFlightLandings.js';

export const inputSchema = correctReadingsSchema;
export const allowedRoles = STAFF_ROLES;

/** Corrects a completed flight and posts nothing to billing. A meter changes only if this flight set it last. */
export function correctReadings(context, input) {
  return runBookingAction(context, 'correctReadings', input, async (transactionContext, booking) => {
    const after = applyReadings(booking, input);
    if (booking.aircraftId) {
      const [aircraft, currencyRecords] = await Promise.all([
        readRecord(transactionContext, 'aircraft', booking.aircraftId),
        readCurrencyRecords(transactionContext, booking.memberId),
      ]);
      updateRecord(transactionContext, 'aircraft', {
        id: aircraft.id,
        hobbs: aircraft.hobbsBookingId === booking.id ? after.hobbsIn : aircraft.hobbs,
        tach: aircraft.tachBookingId === booking.id ? after.tachIn : aircraft.tach,
      });
      writeFlightLandings(transactionContext, currencyRecords, after);
    }
    const details = { previousHobbsTime: getHobbsTime(booking), hobbsTime: getHobbsTime(after) };
    writeBookingChange(transactionContext, { before: booking, after, event: { kind: 'corrected', details } });
  });
}

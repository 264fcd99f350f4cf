import { correctOutReadingsSchema, listMeterFields, ROLES } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { buildOutReadingFields } from './outReadings.js';

export const inputSchema = correctOutReadingsSchema;
export const allowedRoles = ROLES;

/** Corrects the out readings of a flight that is out. A pilot reaches the panel only after the check-out has given them the key. */
export function correctOutReadings(context, input) {
  return runBookingAction(context, 'correctOutReadings', input, async (transactionContext, booking) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', booking.aircraftId);
    updateRecord(transactionContext, 'aircraft', buildOutReadingFields(context, { booking, aircraft }, input));
    await writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, ...pick(input, listMeterFields(aircraft, 'Out')) },
      event: {
        kind: 'out_readings_corrected',
        details: { previousHobbsOut: booking.hobbsOut, hobbsOut: input.hobbsOut },
      },
    });
  });
}

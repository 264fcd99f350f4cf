import { findDepartureInspection, getLocalDate, listMeterFields, ROLES } from '@ramplight/domain';
import { correctOutReadingsSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { readStaffIds, writeSafetyNotifications } from '../notifications/notifyStaff.js';
import { buildLateInspectionText } from '../text/notificationText.js';
import { buildOutReadingFields } from './outReadings.js';

export const inputSchema = correctOutReadingsSchema;
export const allowedRoles = ROLES;

/** The reading is what the panel shows, so it is accepted. Staff are told if it is the first to be past an inspection. */
async function notifyOfOverdueInspection(transactionContext, { booking, aircraft }, tachOut) {
  const today = getLocalDate(transactionContext.now, transactionContext.organization.timezone);
  const inspection = findDepartureInspection(aircraft, today, tachOut);
  if (inspection && !findDepartureInspection(aircraft, today, booking.tachOut)) {
    writeSafetyNotifications(transactionContext, await readStaffIds(transactionContext), {
      ...buildLateInspectionText(aircraft, inspection, tachOut),
      target: { type: 'booking', bookingId: booking.id },
    });
  }
}

/** Corrects the out readings of a flight that is out. A pilot reaches the panel only after the check-out has given them the key. */
export function correctOutReadings(context, input) {
  return runBookingAction(context, 'correctOutReadings', input, async (transactionContext, booking) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', booking.aircraftId);
    await notifyOfOverdueInspection(transactionContext, { booking, aircraft }, input.tachOut);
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

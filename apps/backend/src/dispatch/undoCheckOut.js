import {
  addFullBriefing,
  BOOKING_DEFAULTS,
  fitBriefing,
  getParticipantInterval,
  INSTRUCTOR_AND_STAFF_ROLES,
  listFreeIntervals,
  removeGapsBefore,
} from '@ramplight/domain';
import { bookingActionSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecord, updateRecord } from '../firestore/records.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function undoCheckOut(context, input) {
  return runBookingAction(context, 'undoCheckOut', input, async (transactionContext, booking) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', booking.aircraftId);
    if (aircraft) {
      const meterDecreases = aircraft.meterDecreases.filter(({ bookingId }) => bookingId !== booking.id);
      updateRecord(transactionContext, 'aircraft', {
        id: aircraft.id,
        openBookingId: null,
        openFlightDueAt: null,
        meterDecreases,
        hobbsGaps: removeGapsBefore(aircraft.hobbsGaps, booking.id),
      });
    }
    // The briefing time comes back as far as the flight held it.
    const bookedTimes = {
      startAt: booking.bookedStartAt ?? booking.startAt,
      endAt: booking.bookedEndAt ?? booking.endAt,
    };
    const unheldTimes = listFreeIntervals({ startAt: 0, endAt: Infinity }, [getParticipantInterval(booking)]);
    const after = {
      ...booking,
      ...bookedTimes,
      ...fitBriefing(addFullBriefing({ ...booking, ...bookedTimes }, context.organization), unheldTimes),
      ...pick(BOOKING_DEFAULTS, [
        'hobbsOut',
        'tachOut',
        'bookedStartAt',
        'bookedEndAt',
        'isSelfDispatched',
        'checkedOutAt',
        'overdueAlertDueAt',
      ]),
      status: 'confirmed',
    };
    await writeBookingChange(transactionContext, { before: booking, after, event: { kind: 'check_out_undone' } });
  });
}

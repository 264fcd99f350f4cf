import { assertBookableTime, previewSeriesSchema, ROLES } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { readBookableFlight } from '../bookings/bookingChecks.js';
import { assertSlotsFree } from '../bookings/slots.js';
import { captureDomainError } from '../requests/captureDomainError.js';
import { buildSeriesBookings } from './buildSeriesBookings.js';

export const inputSchema = previewSeriesSchema;
export const allowedRoles = ROLES;

async function assertBookable(context, booking) {
  assertBookableTime(booking, context);
  await assertSlotsFree(context, { before: null, after: booking });
  await readBookableFlight(context, booking);
}

/** Returns each week's interval with the error that booking it would give, or null. Writes nothing. */
export async function previewSeries(context, input) {
  const bookings = buildSeriesBookings(context, input, range(input.weekCount));
  const occurrences = await Promise.all(
    bookings.map(async (booking, weekIndex) => ({
      weekIndex,
      startAt: booking.startAt,
      endAt: booking.endAt,
      error: await captureDomainError(assertBookable(context, booking)),
    })),
  );
  return { occurrences };
}

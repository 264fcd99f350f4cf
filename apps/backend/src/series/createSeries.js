import { createSeriesSchema, ROLES } from '@ramplight/domain';
import { insertBooking } from '../bookings/insertBooking.js';
import { captureDomainError } from '../requests/captureDomainError.js';
import { buildSeriesBookings } from './buildSeriesBookings.js';

export const inputSchema = createSeriesSchema;
export const allowedRoles = ROLES;

/** Books each week in its own transaction, so that one taken week does not lose the others. */
export async function createSeries(context, input) {
  const results = [];
  for (const booking of buildSeriesBookings(context, input, input.weekIndexes)) {
    const error = await captureDomainError(insertBooking(context, booking));
    results.push({ bookingId: booking.id, startAt: booking.startAt, endAt: booking.endAt, error });
  }
  return { results };
}

import { findBookingViolation, ROLES } from '@ramplight/domain';
import { previewSeriesSchema } from '@ramplight/domain/schemas';
import { pick, range } from 'es-toolkit';
import { readBookingFacts } from '../bookings/bookingChecks.js';
import { buildSeriesBookings } from './buildSeriesBookings.js';

export const inputSchema = previewSeriesSchema;
export const allowedRoles = ROLES;

function toError(violation) {
  return violation && pick(violation, ['code', 'details']);
}

/** Returns each week's interval with the error that booking it would give, or null. Writes nothing. */
export async function previewSeries(context, input) {
  const bookings = buildSeriesBookings(context, input, range(input.weekCount));
  const facts = await readBookingFacts(context, bookings);
  const occurrences = [];
  // Each week that can be booked counts towards the limits of the later ones.
  const pilotBookings = [...facts.pilotBookings];
  for (const [weekIndex, booking] of bookings.entries()) {
    const error = toError(findBookingViolation(booking, { ...facts, pilotBookings }, context));
    occurrences.push({ weekIndex, startAt: booking.startAt, endAt: booking.endAt, error });
    if (!error) {
      pilotBookings.push(booking);
    }
  }
  return { occurrences };
}

import { applyReplacementsSchema, STAFF_ROLES } from '@ramplight/domain';
import { captureDomainError } from '../requests/captureDomainError.js';
import { runStep } from '../requests/receipts.js';
import { reassignBooking } from './reassignBooking.js';

export const inputSchema = applyReplacementsSchema;
export const allowedRoles = STAFF_ROLES;

/** Reassigns each booking in its own transaction and reports the result of each. */
export async function applyReplacements(context, { replacements }) {
  const results = [];
  for (const replacement of replacements) {
    const error = await captureDomainError(
      runStep(context, replacement.bookingId, (stepContext) => reassignBooking(stepContext, replacement)),
    );
    results.push({ bookingId: replacement.bookingId, error });
  }
  return { results };
}

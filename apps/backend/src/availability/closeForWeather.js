import {
  closeForWeatherSchema,
  getClosureSearchRange,
  isBlockedBy,
  SCHEDULED_STATUSES,
  STAFF_ROLES,
  UNAVAILABILITY_DEFAULTS,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { assertBookingsReviewed, queueOperatorCancellation } from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { createRecord, findRecordsById, getCollection, omitTransaction, queryRecords } from '../firestore/records.js';

export const inputSchema = closeForWeatherSchema;
export const allowedRoles = STAFF_ROLES;

/** Cancels the flights in a time range with the late flag waived, and optionally blocks that range. */
export function closeForWeather(context, input) {
  const { startAt, endAt } = input;
  const closure = {
    ...UNAVAILABILITY_DEFAULTS,
    id: context.requestId,
    resourceId: input.scope,
    startAt,
    endAt,
    lastEndAt: endAt,
  };
  const searchRange = getClosureSearchRange(closure);

  return commitWithCancellations(context, async (transactionContext) => {
    const query = getCollection(transactionContext, 'bookings')
      .where('status', 'in', SCHEDULED_STATUSES)
      .where('startAt', '>=', searchRange.startAt)
      .where('startAt', '<', searchRange.endAt);
    const candidates = await queryRecords(transactionContext, query);
    const aircraftById = await findRecordsById(
      omitTransaction(context),
      'aircraft',
      candidates.map(({ aircraftId }) => aircraftId),
    );
    const bookings = candidates.filter((booking) =>
      isBlockedBy(booking, closure, context.organization.timezone, aircraftById),
    );
    assertBookingsReviewed(bookings, input.affectedBookings.bookingIds);

    queueOperatorCancellation(transactionContext, bookings, {
      reason: 'weather',
      note: input.note,
      closure: pick(closure, ['resourceId', 'startAt', 'endAt']),
    });
    if (input.shouldBlock) {
      createRecord(transactionContext, 'unavailabilities', closure);
    }
    return { cancelledCount: bookings.length };
  });
}

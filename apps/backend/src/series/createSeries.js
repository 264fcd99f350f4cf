import { ROLES } from '@ramplight/domain';
import { createSeriesSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { insertBooking } from '../bookings/placeBooking.js';
import { runBulkSteps } from '../bookings/runBulkSteps.js';
import { getCollection, queryRecords } from '../firestore/records.js';
import { buildReusedIdError } from '../requests/receipts.js';
import { buildSeriesBookings } from './buildSeriesBookings.js';

export const inputSchema = createSeriesSchema;
export const allowedRoles = ROLES;

/** Members can read series ids in the free/busy documents, so a request id must not add to another member's series. */
async function assertSeriesIdUnused(context) {
  const bookings = await queryRecords(
    context,
    getCollection(context, 'bookings').where('seriesId', '==', context.requestId),
  );
  if (bookings.some(({ createdBy }) => createdBy !== context.member.id)) {
    throw buildReusedIdError(context);
  }
}

/** Books each week in its own transaction, so that one taken week does not lose the others. */
export async function createSeries(context, input) {
  await assertSeriesIdUnused(context);
  const bookings = buildSeriesBookings(context, input, input.weekIndexes);
  const results = await runBulkSteps(
    context,
    bookings.map((booking) => ({ bookingId: booking.id, booking })),
    (stepContext, { booking }) => insertBooking(stepContext, booking),
  );
  return { results: results.map((result, index) => ({ ...result, ...pick(bookings[index], ['startAt', 'endAt']) })) };
}

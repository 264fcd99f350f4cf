import { createSeriesSchema, ROLES } from '@ramplight/domain';
import { insertBooking } from '../bookings/placeBooking.js';
import { getCollection, queryRecords } from '../firestore/records.js';
import { notifyAfterBulkChange } from '../notifications/notifyParticipants.js';
import { captureDomainError } from '../requests/captureDomainError.js';
import { buildReusedIdError, runStep } from '../requests/receipts.js';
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
  const results = [];
  for (const booking of buildSeriesBookings(context, input, input.weekIndexes)) {
    const error = await captureDomainError(
      runStep({ ...context, isBulk: true }, booking.id, (stepContext) => insertBooking(stepContext, booking)),
    );
    results.push({ bookingId: booking.id, startAt: booking.startAt, endAt: booking.endAt, error });
  }
  await notifyAfterBulkChange(
    context,
    results.map(({ bookingId }) => bookingId),
  );
  return { results };
}

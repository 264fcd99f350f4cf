import { z } from 'zod';
import { CANCEL_REASONS } from '../booking/cancellation.js';
import { PURPOSE_LABELS } from '../booking/purpose.js';
import { LIMITS } from '../limits.js';
import {
  flagSchema,
  idSchema,
  instantSchema,
  openedValuesSchema,
  optionalIdSchema,
  optionalLabelSchema,
  optionalNoteSchema,
} from './common.js';

const intervalShape = { startAt: instantSchema, endAt: instantSchema };

export const bookingDetailsFormSchema = z.object({
  purpose: z.enum(Object.keys(PURPOSE_LABELS)).nullable().default(null),
  destination: optionalLabelSchema,
  note: optionalNoteSchema,
});

/** `memberId` is the pilot and defaults to the caller. */
const bookingDraftSchema = z.object({
  ...intervalShape,
  ...bookingDetailsFormSchema.shape,
  memberId: optionalIdSchema,
  aircraftId: optionalIdSchema,
  instructorId: optionalIdSchema,
});

/** With `aircraftType`, `aircraftId` is only the first choice among the aircraft of that type. */
export const createBookingSchema = bookingDraftSchema.extend({ aircraftType: optionalLabelSchema });

export const bookingIdSchema = z.object({ bookingId: idSchema });

export const updateBookingDetailsSchema = bookingIdSchema.extend({
  ...bookingDetailsFormSchema.shape,
  openedValues: openedValuesSchema,
});

/** `expectedRevision` is the revision that the caller saw. The operation fails when the booking has changed since. */
export const bookingActionSchema = bookingIdSchema.extend({ expectedRevision: z.int().min(1).optional() });

/** An omitted resource stays as it is, and null removes it. */
export const reassignBookingSchema = bookingActionSchema.extend({
  aircraftId: idSchema.nullable().optional(),
  instructorId: idSchema.nullable().optional(),
});

export const rescheduleBookingSchema = reassignBookingSchema.extend(intervalShape);

export const extendBookingSchema = bookingActionSchema.extend({ endAt: instantSchema });

export const noteFormSchema = z.object({ note: optionalNoteSchema });

export const declineBookingSchema = bookingActionSchema.extend(noteFormSchema.shape);

export const cancellationFormSchema = noteFormSchema.extend({
  reason: z.enum(CANCEL_REASONS, 'Choose a reason.'),
  shouldWaive: flagSchema,
  includesFollowing: flagSchema,
});

export const cancelBookingSchema = bookingActionSchema.extend(cancellationFormSchema.shape);

export const previewSeriesSchema = bookingDraftSchema.extend({ weekCount: z.int().min(1).max(LIMITS.seriesWeekCount) });

export const createSeriesSchema = bookingDraftSchema.extend({
  weekIndexes: z.array(z.int().min(0).lt(LIMITS.seriesWeekCount)).min(1).max(LIMITS.seriesWeekCount),
});

export function hasDistinctBookingIds(replacements) {
  return new Set(replacements.map(({ bookingId }) => bookingId)).size === replacements.length;
}

export const applyReplacementsSchema = z.object({
  replacements: z.array(reassignBookingSchema).min(1).max(LIMITS.replacementsPerRequest).refine(hasDistinctBookingIds),
});

export const keepResourceSchema = bookingIdSchema.extend({ resourceId: idSchema, isKept: z.boolean() });

export const cancelBookingsSchema = z.object({
  bookings: z.array(bookingActionSchema).min(1).max(LIMITS.bulkBookingCount).refine(hasDistinctBookingIds),
  reason: z.enum(CANCEL_REASONS),
});

export const sendUnsentFlightsSchema = z.object({
  bookingIds: z.array(idSchema).min(1).max(LIMITS.unsentFlightsPerRequest),
});

export const joinStandbySchema = z.object({ ...intervalShape, aircraftId: idSchema, instructorId: optionalIdSchema });

export const standbyIdSchema = z.object({ standbyId: idSchema });

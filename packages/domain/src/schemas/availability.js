import { z } from 'zod';
import { CLOSURE_REASON_LABELS } from '../availability/closurePlan.js';
import { CLOSURE_SCOPES } from '../availability/unavailability.js';
import { LIMITS } from '../limits.js';
import { HOUR_MS } from '../time/duration.js';
import { bookingActionSchema, hasDistinctBookingIds } from './booking.js';
import {
  affectedBookingsSchema,
  dateSchema,
  idSchema,
  instantSchema,
  openedValuesSchema,
  optionalDateSchema,
  optionalIdSchema,
  optionalLabelSchema,
  optionalNoteSchema,
  requireEndAfterStart,
} from './common.js';

// A local day has 25 hours when daylight saving ends.
const MAX_RECURRING_DURATION_MS = 25 * HOUR_MS;

const weeklyRecurrenceSchema = z.object({
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
  untilDate: optionalDateSchema,
});

export const unavailabilityIdSchema = z.object({ unavailabilityId: idSchema });

export const skipOccurrenceSchema = unavailabilityIdSchema.extend({
  date: dateSchema,
  isSkipped: z.boolean().default(true),
});

export const saveUnavailabilitySchema = requireEndAfterStart(
  z.object({
    unavailabilityId: optionalIdSchema,
    memberId: optionalIdSchema,
    aircraftId: optionalIdSchema,
    label: optionalLabelSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    recurrence: weeklyRecurrenceSchema.nullable().default(null),
    openedValues: openedValuesSchema,
    affectedBookings: affectedBookingsSchema,
  }),
)
  .refine(({ memberId, aircraftId }) => (memberId === null) !== (aircraftId === null), { path: ['memberId'] })
  .refine(({ recurrence, startAt, endAt }) => !recurrence || endAt - startAt <= MAX_RECURRING_DURATION_MS, {
    path: ['endAt'],
    message: 'A weekly block lasts one day at most.',
  });

const closureDecisionSchema = bookingActionSchema
  .extend({ choice: z.enum(['keep', 'simulator', 'ground']), aircraftId: optionalIdSchema })
  .refine(({ choice, aircraftId }) => (choice === 'simulator') === (aircraftId !== null), { path: ['aircraftId'] });

/** `affectedBookings` are the flights to cancel, and `decisions` say what becomes of the others. */
export const closeForWeatherSchema = requireEndAfterStart(
  z.object({
    startAt: instantSchema,
    endAt: instantSchema,
    scope: z.enum(CLOSURE_SCOPES),
    reason: z.enum(Object.keys(CLOSURE_REASON_LABELS)).default('weather'),
    decisions: z.array(closureDecisionSchema).max(LIMITS.bulkBookingCount).refine(hasDistinctBookingIds).default([]),
    shouldBlock: z.boolean(),
    note: optionalNoteSchema,
    affectedBookings: affectedBookingsSchema,
  }),
);

/** `startAt` and `endAt` are the part of the closure that stays. */
export const shortenClosureSchema = requireEndAfterStart(
  unavailabilityIdSchema.extend({ startAt: instantSchema, endAt: instantSchema }),
);

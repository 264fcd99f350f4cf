import { z } from 'zod';
import { CLOSURE_SCOPES } from '../availability/unavailability.js';
import { HOUR_MS } from '../time/duration.js';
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

export const skipOccurrenceSchema = unavailabilityIdSchema.extend({ date: dateSchema });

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

export const closeForWeatherSchema = requireEndAfterStart(
  z.object({
    startAt: instantSchema,
    endAt: instantSchema,
    scope: z.enum(CLOSURE_SCOPES),
    shouldBlock: z.boolean(),
    note: optionalNoteSchema,
    affectedBookings: affectedBookingsSchema,
  }),
);

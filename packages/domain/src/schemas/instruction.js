import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { bookingIdSchema } from './booking.js';
import { buildLabelSchema, flagSchema, minuteSchema, openedValuesSchema } from './common.js';
import { lessonNotesFormSchema } from './dispatch.js';
import { memberIdSchema } from './member.js';

const workingDaySchema = z
  .object({ weekday: z.int().min(0).max(6), startMinute: minuteSchema, endMinute: minuteSchema })
  .refine(({ startMinute, endMinute }) => endMinute > startMinute, {
    path: ['endMinute'],
    message: 'Choose an end after the start.',
  });

/** Null `workingHours` set no limit. */
export const saveWorkingHoursSchema = memberIdSchema.extend({
  workingHours: z
    .array(workingDaySchema)
    .max(7)
    .refine((days) => days.length > 0, 'Choose at least one day.')
    .refine((days) => uniqBy(days, ({ weekday }) => weekday).length === days.length)
    .nullable(),
  openedValues: openedValuesSchema,
});

/** Null `teachingTypes` stand for every type, including those added later. */
export const saveTeachingTypesSchema = memberIdSchema.extend({
  teachingTypes: z.array(buildLabelSchema('Choose a type.')).max(LIMITS.fleetSize).nullable(),
  openedValues: openedValuesSchema,
});

export const saveLessonNotesSchema = bookingIdSchema.extend({
  ...lessonNotesFormSchema.shape,
  openedValues: openedValuesSchema,
});

export const setPhoneSharingSchema = z.object({ sharesPhone: z.boolean() });

export const listIdleStudentsSchema = z.object({ isWholeSchool: flagSchema });

import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { squawkFormSchema } from './aircraft.js';
import { bookingActionSchema } from './booking.js';
import {
  buildDecimalSchema,
  buildIntegerSchema,
  flagSchema,
  idSchema,
  instantSchema,
  meterSchema,
  optionalIdSchema,
  optionalNoteSchema,
  requireEndAfterStart,
} from './common.js';

// A ground lesson has no meters, so readings are nullable here and required by the operation when there is an aircraft.
const optionalMeterSchema = meterSchema.nullable().default(null);
const landingCountSchema = buildIntegerSchema(0, 99).default(0);

const outReadingsShape = { hobbsOut: optionalMeterSchema, tachOut: optionalMeterSchema };

const inReadingsShape = {
  hobbsIn: optionalMeterSchema,
  tachIn: optionalMeterSchema,
  fuelGal: buildDecimalSchema(9999).nullable().default(null),
  instructorTime: buildDecimalSchema(LIMITS.maxBookingHours).nullable().default(null),
  groundTime: buildDecimalSchema(LIMITS.maxBookingHours).nullable().default(null),
  dayLandingCount: landingCountSchema,
  nightLandingCount: landingCountSchema,
};

/** The booking fields that check-out and check-in record, and that a correction can change. */
export const READING_FIELDS = Object.keys({ ...outReadingsShape, ...inReadingsShape });

export const checkOutFormSchema = z.object({
  ...outReadingsShape,
  overrideReason: optionalNoteSchema,
  isLowReadingConfirmed: flagSchema,
});

/** `readSquawkIds` are the squawks that a pilot who checks themself out has confirmed reading. */
export const checkOutSchema = bookingActionSchema.extend({
  ...checkOutFormSchema.shape,
  isEarlyConfirmed: flagSchema,
  readSquawkIds: z.array(idSchema).max(LIMITS.bulkBookingCount).default([]),
});

export const outReadingsFormSchema = checkOutFormSchema.omit({ overrideReason: true });

export const correctOutReadingsSchema = bookingActionSchema.extend(outReadingsFormSchema.shape);

const readingsFormSchema = z.object({ ...inReadingsShape, isLongFlightConfirmed: flagSchema });

export const lessonNotesFormSchema = z.object({ summary: optionalNoteSchema, nextPlan: optionalNoteSchema });

export const checkInFormSchema = readingsFormSchema.extend({
  notes: lessonNotesFormSchema.nullable().default(null),
  squawk: squawkFormSchema.nullable().default(null),
});

export const checkInSchema = bookingActionSchema.extend(checkInFormSchema.shape);

export const correctionFormSchema = readingsFormSchema.extend({
  ...outReadingsShape,
  isLowReadingConfirmed: flagSchema,
  shouldCorrectNextFlight: flagSchema,
});

/** `nextFlight` names the aircraft's following flight, to correct the out readings that it took over. */
export const correctReadingsSchema = bookingActionSchema.extend({
  ...readingsFormSchema.shape,
  ...outReadingsShape,
  isLowReadingConfirmed: flagSchema,
  nextFlight: bookingActionSchema.nullable().default(null),
});

/** With `bookingId`, the flight completes that booking, whose pilot it keeps. */
export const recordFlightSchema = requireEndAfterStart(
  readingsFormSchema.extend({
    ...outReadingsShape,
    bookingId: optionalIdSchema,
    expectedRevision: bookingActionSchema.shape.expectedRevision,
    memberId: z.string('Choose who flew.').pipe(idSchema),
    aircraftId: optionalIdSchema,
    instructorId: optionalIdSchema,
    startAt: instantSchema,
    endAt: instantSchema,
  }),
);

import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { squawkFormSchema } from './aircraft.js';
import { bookingActionSchema } from './booking.js';
import { buildDecimalSchema, buildIntegerSchema, flagSchema, meterSchema, optionalNoteSchema } from './common.js';

// A ground lesson has no meters, so readings are nullable here and required by the operation when there is an aircraft.
const optionalMeterSchema = meterSchema.nullable().default(null);
const landingCountSchema = buildIntegerSchema(0, 99).default(0);

const outReadingsShape = { hobbsOut: optionalMeterSchema, tachOut: optionalMeterSchema };

const inReadingsShape = {
  hobbsIn: optionalMeterSchema,
  tachIn: optionalMeterSchema,
  fuelGal: buildDecimalSchema(9999).nullable().default(null),
  instructorTime: buildDecimalSchema(LIMITS.maxBookingHours).nullable().default(null),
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

export const checkOutSchema = bookingActionSchema.extend({ ...checkOutFormSchema.shape, isEarlyConfirmed: flagSchema });

const readingsFormSchema = z.object({ ...inReadingsShape, isLongFlightConfirmed: flagSchema });

export const checkInFormSchema = readingsFormSchema.extend({ squawk: squawkFormSchema.nullable().default(null) });

export const checkInSchema = bookingActionSchema.extend(checkInFormSchema.shape);

export const correctionFormSchema = readingsFormSchema.extend({
  ...outReadingsShape,
  shouldCorrectNextFlight: flagSchema,
});

/** `nextFlight` names the aircraft's following flight, to correct the out readings that it took over. */
export const correctReadingsSchema = bookingActionSchema.extend({
  ...readingsFormSchema.shape,
  ...outReadingsShape,
  nextFlight: bookingActionSchema.nullable().default(null),
});

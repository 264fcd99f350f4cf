import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { squawkFormSchema } from './aircraft.js';
import { bookingActionSchema } from './booking.js';
import { buildDecimalSchema, buildIntegerSchema, flagSchema, meterSchema, optionalNoteSchema } from './common.js';

// A ground lesson has no meters, so readings are nullable here and required by the operation when there is an aircraft.
const optionalMeterSchema = meterSchema.nullable().default(null);
const landingCountSchema = buildIntegerSchema(0, 99).default(0);

export const checkOutFormSchema = z.object({
  hobbsOut: optionalMeterSchema,
  tachOut: optionalMeterSchema,
  overrideReason: optionalNoteSchema,
});

export const checkOutSchema = bookingActionSchema.extend({ ...checkOutFormSchema.shape, isEarlyConfirmed: flagSchema });

const readingsFormSchema = z.object({
  hobbsIn: optionalMeterSchema,
  tachIn: optionalMeterSchema,
  fuelGal: buildDecimalSchema(9999).nullable().default(null),
  instructorTime: buildDecimalSchema(LIMITS.maxBookingHours).nullable().default(null),
  dayLandingCount: landingCountSchema,
  nightLandingCount: landingCountSchema,
  isLongFlightConfirmed: flagSchema,
});

export const checkInFormSchema = readingsFormSchema.extend({ squawk: squawkFormSchema.nullable().default(null) });

export const checkInSchema = bookingActionSchema.extend(checkInFormSchema.shape);

export const correctionFormSchema = readingsFormSchema.extend({
  hobbsOut: optionalMeterSchema,
  tachOut: optionalMeterSchema,
});

export const correctReadingsSchema = bookingActionSchema.extend(correctionFormSchema.shape);

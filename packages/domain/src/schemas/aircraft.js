import { z } from 'zod';
import { AIRCRAFT_CLASSES } from '../aircraft/classes.js';
import { AIRCRAFT_STATUSES } from '../aircraft/identity.js';
import { INSPECTION_PRESETS, MAX_CARRY_OVER_HOURS } from '../aircraft/inspections.js';
import { subtractHours } from '../aircraft/meters.js';
import { LIMITS } from '../limits.js';
import {
  affectedBookingsSchema,
  buildDecimalSchema,
  buildIntegerSchema,
  buildLabelSchema,
  buildNoteSchema,
  flagSchema,
  idSchema,
  meterSchema,
  openedValuesSchema,
  optionalDateSchema,
  optionalIdSchema,
  optionalNoteSchema,
} from './common.js';

export const aircraftIdSchema = z.object({ aircraftId: idSchema });

const aircraftClassSchema = z.enum(AIRCRAFT_CLASSES, 'Choose the class.');

export const aircraftFormSchema = z.object({
  registration: buildLabelSchema('Enter the registration.').toUpperCase(),
  type: buildLabelSchema('Enter the aircraft type.'),
  rateCode: buildLabelSchema('Enter the rate code that your billing system uses.'),
  status: z.enum(AIRCRAFT_STATUSES),
  requiresEndorsement: z.boolean(),
  aircraftClass: aircraftClassSchema.nullable().optional(),
  hasTailwheel: z.boolean().optional(),
  hobbs: meterSchema,
  tach: meterSchema,
});

export const updateAircraftSchema = aircraftIdSchema.extend({
  changes: aircraftFormSchema.partial(),
  isLowReadingConfirmed: flagSchema,
  // Gives a changed type to every aircraft that had the old one.
  includesSiblings: flagSchema,
  // Gives a changed class to the landings that were recorded under the old one.
  isClassCorrection: flagSchema,
  openedValues: openedValuesSchema,
  affectedBookings: affectedBookingsSchema,
});

export const setAircraftClassesSchema = z.object({
  aircraft: z
    .array(aircraftIdSchema.extend({ aircraftClass: aircraftClassSchema, hasTailwheel: flagSchema }))
    .min(1)
    .max(LIMITS.fleetSize),
});

export const saveKeyInstructionsSchema = aircraftIdSchema.extend({
  text: optionalNoteSchema,
  openedValues: openedValuesSchema,
});

export const dismissHobbsGapSchema = aircraftIdSchema.extend({ gapId: idSchema });

export const listAircraftFlightsSchema = aircraftIdSchema.extend({ maxCount: z.int().min(1).max(1000) });

export const resetMeterSchema = aircraftIdSchema.extend({ meter: z.enum(['hobbs', 'tach']), reading: meterSchema });

export const squawkFormSchema = z.object({
  description: buildNoteSchema('Describe what is wrong.'),
  isGrounding: flagSchema,
  isUnsafe: flagSchema,
});

export const reportSquawkSchema = aircraftIdSchema.extend(squawkFormSchema.shape);

/** The state `grounding` leaves the squawk open and takes its aircraft out of service. */
export const updateSquawkSchema = z.object({
  squawkId: idSchema,
  state: z.enum(['grounding', 'deferred', 'resolved']),
  note: optionalNoteSchema,
  shouldReturnToService: flagSchema,
  openedValues: openedValuesSchema,
});

export const inspectionIdSchema = aircraftIdSchema.extend({ inspectionId: idSchema });

// An inspection done before the tach was replaced has a negative reading on the new tach.
const inspectionHoursSchema = buildDecimalSchema(LIMITS.meterHours, -LIMITS.meterHours).nullable().default(null);

function isDueHoursValid({ dueHours, lastInspectionHours, interval, isNewSignOff }) {
  const carriedHours = subtractHours(lastInspectionHours + interval, dueHours);
  return dueHours === null || isNewSignOff || (carriedHours >= 0 && carriedHours <= MAX_CARRY_OVER_HOURS);
}

/** `isNewSignOff` records that the inspection was done again; otherwise the values correct the existing record. */
export const saveInspectionSchema = aircraftIdSchema
  .extend({
    inspectionId: optionalIdSchema,
    kind: z.enum([...Object.keys(INSPECTION_PRESETS), 'custom']),
    label: buildLabelSchema('Name the inspection.'),
    basis: z.enum(['calendar', 'days', 'tach']),
    interval: buildIntegerSchema(1, 5000),
    lastDate: optionalDateSchema,
    lastInspectionHours: inspectionHoursSchema,
    // Corrects the hours that a 100-hour inspection carried over. Null leaves them as they are.
    dueHours: inspectionHoursSchema,
    isRequired: z.boolean(),
    isNewSignOff: flagSchema,
    openedValues: openedValuesSchema,
  })
  .refine(({ basis, lastDate }) => basis === 'tach' || lastDate !== null, {
    path: ['lastDate'],
    message: 'Choose the date it was last done.',
  })
  .refine(({ basis, lastInspectionHours }) => basis !== 'tach' || lastInspectionHours !== null, {
    path: ['lastInspectionHours'],
    message: 'Enter the tach reading when it was last done.',
  })
  .refine(isDueHoursValid, { path: ['dueHours'], message: 'Enter a reading 90 to 100 hours after it was done.' });

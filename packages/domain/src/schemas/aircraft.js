import { z } from 'zod';
import { AIRCRAFT_STATUSES } from '../aircraft/identity.js';
import { INSPECTION_PRESETS } from '../aircraft/inspections.js';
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

export const aircraftFormSchema = z.object({
  registration: buildLabelSchema('Enter the registration.').toUpperCase(),
  type: buildLabelSchema('Enter the aircraft type.'),
  rateCode: buildLabelSchema('Enter the rate code that your billing system uses.'),
  status: z.enum(AIRCRAFT_STATUSES),
  requiresEndorsement: z.boolean(),
  hobbs: meterSchema,
  tach: meterSchema,
});

export const updateAircraftSchema = aircraftIdSchema.extend({
  changes: aircraftFormSchema.partial(),
  openedValues: openedValuesSchema,
  affectedBookings: affectedBookingsSchema,
});

export const resetMeterSchema = aircraftIdSchema.extend({ meter: z.enum(['hobbs', 'tach']), reading: meterSchema });

export const squawkFormSchema = z.object({
  description: buildNoteSchema('Describe what is wrong.'),
  isGrounding: flagSchema,
});

export const reportSquawkSchema = aircraftIdSchema.extend(squawkFormSchema.shape);

export const updateSquawkSchema = z.object({
  squawkId: idSchema,
  state: z.enum(['deferred', 'resolved']),
  note: optionalNoteSchema,
  shouldReturnToService: flagSchema,
  openedValues: openedValuesSchema,
});

export const inspectionIdSchema = aircraftIdSchema.extend({ inspectionId: idSchema });

/** `isNewSignOff` records that the inspection was done again; otherwise the values correct the existing record. */
export const saveInspectionSchema = aircraftIdSchema
  .extend({
    inspectionId: optionalIdSchema,
    kind: z.enum([...Object.keys(INSPECTION_PRESETS), 'custom']),
    label: buildLabelSchema('Name the inspection.'),
    basis: z.enum(['calendar', 'tach']),
    interval: buildIntegerSchema(1, 5000),
    lastDate: optionalDateSchema,
    // An inspection done before the tach was replaced has a negative reading on the new tach.
    lastInspectionHours: buildDecimalSchema(LIMITS.meterHours, -LIMITS.meterHours).nullable().default(null),
    isRequired: z.boolean(),
    isNewSignOff: flagSchema,
    openedValues: openedValuesSchema,
  })
  .refine(({ basis, lastDate }) => basis !== 'calendar' || lastDate !== null, {
    path: ['lastDate'],
    message: 'Choose the date it was last done.',
  })
  .refine(({ basis, lastInspectionHours }) => basis !== 'tach' || lastInspectionHours !== null, {
    path: ['lastInspectionHours'],
    message: 'Enter the tach reading when it was last done.',
  });

import { z } from 'zod';
import { FLYING_CLASSES } from '../aircraft/classes.js';
import { DOCUMENT_KINDS } from '../currency/items.js';
import { LANDING_KINDS } from '../currency/landings.js';
import { MEDICAL_CLASSES } from '../currency/medical.js';
import {
  affectedBookingsSchema,
  buildIntegerSchema,
  buildLabelSchema,
  dateSchema,
  flagSchema,
  idSchema,
  openedValuesSchema,
  optionalDateSchema,
  optionalIdSchema,
} from './common.js';

export const itemIdSchema = z.object({ itemId: idSchema });

const itemValuesShape = {
  medicalClass: z.enum(MEDICAL_CLASSES).nullable().default(null),
  lastDate: optionalDateSchema,
  expiresAt: optionalDateSchema,
  count: buildIntegerSchema(1, 99).nullable().default(null),
  aircraftClass: z.enum(FLYING_CLASSES).nullable().default(null),
  hasTailwheel: flagSchema,
};

/** The fields of a currency item that its form edits. */
export const CURRENCY_ITEM_VALUE_FIELDS = Object.keys(itemValuesShape);

/** Which of the nullable fields an item needs depends on its kind; see listRequiredItemFields. */
export const saveCurrencyItemSchema = z
  .object({
    itemId: optionalIdSchema,
    memberId: idSchema,
    kind: z.enum([...DOCUMENT_KINDS, ...LANDING_KINDS]),
    definitionId: optionalIdSchema,
    ...itemValuesShape,
    openedValues: openedValuesSchema,
  })
  .refine(({ kind, definitionId }) => (kind === 'custom') === (definitionId !== null), { path: ['definitionId'] });

/** `openedValues` are the values that the caller has checked. */
export const verifyCurrencyItemSchema = itemIdSchema.extend({ openedValues: openedValuesSchema });

/** A null `dayCount` removes the rule. */
export const saveRecentExperienceRuleSchema = z.object({
  aircraftType: buildLabelSchema('Choose an aircraft type.'),
  dayCount: buildIntegerSchema(1, 999).nullable(),
  openedValues: openedValuesSchema,
});

export const definitionIdSchema = z.object({ definitionId: idSchema });

export const saveCurrencyDefinitionSchema = z
  .object({
    definitionId: optionalIdSchema,
    label: buildLabelSchema('Name the item.'),
    validity: z.enum(['none', 'date', 'days', 'months']),
    validityLength: buildIntegerSchema(1, 999).nullable().default(null),
    entryRole: z.enum(['member', 'instructor', 'staff']),
    blocksSolo: z.boolean(),
    openedValues: openedValuesSchema,
  })
  .refine(({ validity, validityLength }) => !['days', 'months'].includes(validity) || validityLength !== null, {
    path: ['validityLength'],
    message: 'Enter how long it lasts.',
  });

export const revokeEndorsementSchema = z.object({ endorsementId: idSchema, affectedBookings: affectedBookingsSchema });

export const recordEndorsementSchema = z
  .object({
    memberId: idSchema,
    aircraftType: buildLabelSchema('Choose an aircraft type.'),
    date: dateSchema,
    expiresAt: optionalDateSchema,
  })
  .refine(({ date, expiresAt }) => expiresAt === null || expiresAt >= date, {
    path: ['expiresAt'],
    message: 'Choose an expiry after the endorsement date.',
  });

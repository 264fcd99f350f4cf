import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { allowBlank, buildLabelSchema, idSchema, optionalIdSchema } from './common.js';

/** The fields that a column of an import file can be matched to, with the header that exports and the template use. */
export const IMPORT_FIELD_LABELS = {
  fullName: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'E-mail',
  phone: 'Phone',
  role: 'Role',
  billingAccountNo: 'Account number',
  active: 'Active',
  canInstruct: 'Also instructs',
  medicalClass: 'Medical class',
  medicalExpiresAt: 'Medical expires',
  flightReviewLastDate: 'Flight review date',
  endorsedTypes: 'Endorsed types',
  endorsementDate: 'Endorsement date',
  endorsementExpiresAt: 'Endorsement expires',
};

const importFieldSchema = z.enum(Object.keys(IMPORT_FIELD_LABELS));

/** `columnMapping` maps a field to a zero-based column index, and `dateOrders` answers a date order question. */
export const previewImportSchema = z.object({
  importJobId: optionalIdSchema,
  fileName: buildLabelSchema('Choose a file.'),
  contentBase64: z.string(),
  columnMapping: z.partialRecord(importFieldSchema, z.int().min(0).max(9999)).nullable().default(null),
  dateOrders: z.partialRecord(importFieldSchema, z.enum(['day_first', 'month_first'])).default({}),
});

// This schema checks only types and sizes. validateImportRows checks the values, so that it can report them per row.
const cellTextSchema = z.string().trim().max(LIMITS.noteLength, `Use at most ${LIMITS.nameLength} characters.`);
const cellSchema = allowBlank(cellTextSchema);
const booleanCellSchema = z.union([z.boolean(), cellTextSchema]);
const endorsementCellSchema = z.object({
  aircraftType: cellTextSchema.min(1, 'Enter the aircraft type.'),
  date: cellSchema,
  expiresAt: cellSchema,
});

export const importRowSchema = z.object({
  rowNumber: z.int().min(1),
  fullName: cellSchema,
  email: allowBlank(cellTextSchema.toLowerCase()),
  phone: cellSchema,
  role: cellTextSchema,
  billingAccountNo: cellSchema,
  active: booleanCellSchema,
  canInstruct: booleanCellSchema,
  medicalClass: cellSchema,
  medicalExpiresAt: cellSchema,
  flightReviewLastDate: cellSchema,
  endorsements: z.array(endorsementCellSchema).max(100),
});

export const commitImportSchema = z.object({
  importJobId: idSchema,
  rows: z.array(importRowSchema).min(1).max(LIMITS.importDocumentCount),
});

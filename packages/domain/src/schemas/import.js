import { z } from 'zod';
import { IMPORT_KINDS } from '../import/importKinds.js';
import { LIMITS } from '../limits.js';
import { bookingDetailsFormSchema } from './booking.js';
import { allowBlank, buildLabelSchema, idSchema, optionalIdSchema } from './common.js';

const importKindSchema = z.enum(IMPORT_KINDS).default('people');
const importFieldSchema = z.string().regex(/^[a-z][\w:-]{1,120}$/i);

/**
 * `columnMapping` maps a field to a zero-based column index, and `dateOrders` answers a date order question. A
 * `headerRowNumber` of 0 means that the file has no header.
 */
export const previewImportSchema = z.object({
  kind: importKindSchema,
  importJobId: optionalIdSchema,
  fileName: buildLabelSchema('Choose a file.'),
  contentBase64: z.string(),
  sheetIndex: z.int().min(0).max(9999).nullable().default(null),
  headerRowNumber: z.int().min(0).max(LIMITS.importLineCount).nullable().default(null),
  columnMapping: z.record(importFieldSchema, z.int().min(0).max(9999)).nullable().default(null),
  dateOrders: z.record(importFieldSchema, z.enum(['day_first', 'month_first'])).default({}),
});

// The row schemas check only types and sizes. validateImportRows checks the values, so that it can report them per row.
const cellTextSchema = z.string().trim().max(LIMITS.noteLength, `Use at most ${LIMITS.nameLength} characters.`);
const cellSchema = allowBlank(cellTextSchema);
const booleanCellSchema = z.union([z.boolean(), cellTextSchema]);
const endorsementCellSchema = z.object({
  aircraftType: cellTextSchema.min(1, 'Enter the aircraft type.'),
  date: cellSchema,
  expiresAt: cellSchema,
});

const memberRowSchema = z.object({
  rowNumber: z.int().min(1),
  memberId: optionalIdSchema,
  fullName: cellSchema,
  email: allowBlank(cellTextSchema.toLowerCase()),
  phone: cellSchema,
  role: cellTextSchema,
  billingAccountNo: cellSchema,
  active: booleanCellSchema,
  canInstruct: booleanCellSchema,
  canMaintain: booleanCellSchema.default(false),
  medicalClass: cellSchema,
  medicalExpiresAt: cellSchema,
  flightReviewLastDate: cellSchema,
  endorsements: z.array(endorsementCellSchema).max(LIMITS.importEndorsementCount),
  customItems: z
    .array(z.object({ definitionId: idSchema, date: cellSchema }))
    .max(100)
    .default([]),
});

const numberCellSchema = z.union([z.number(), cellTextSchema], 'Enter a number such as 12.5.').nullable();

const aircraftRowSchema = z.object({
  rowNumber: z.int().min(1),
  registration: allowBlank(cellTextSchema.toUpperCase()),
  type: cellSchema,
  aircraftClass: cellSchema,
  hasTailwheel: booleanCellSchema,
  rateCode: cellSchema,
  status: cellTextSchema,
  requiresEndorsement: booleanCellSchema,
  hobbs: numberCellSchema,
  tach: numberCellSchema,
  annualDate: cellSchema,
  hundredHourTach: numberCellSchema,
  transponderDate: cellSchema,
  staticDate: cellSchema,
  eltDate: cellSchema,
});

/** An id is present once the admin has chosen it, and then replaces the row's text. */
const bookingRowSchema = z.object({
  rowNumber: z.int().min(1),
  importKey: idSchema,
  startAt: numberCellSchema,
  endAt: numberCellSchema,
  registration: cellSchema,
  pilotName: cellSchema,
  pilotEmail: cellSchema,
  pilotAccountNo: cellSchema,
  instructorName: cellSchema,
  memberId: optionalIdSchema,
  aircraftId: idSchema.nullable().optional(),
  instructorId: idSchema.nullable().optional(),
  purpose: bookingDetailsFormSchema.shape.purpose,
  unconfirmedStatus: cellSchema,
  destination: cellSchema,
  note: cellSchema,
});

export const IMPORT_ROW_SCHEMAS = { people: memberRowSchema, aircraft: aircraftRowSchema, bookings: bookingRowSchema };

function buildCommitSchema(kindSchema, rowSchema, maxRowCount) {
  return z.object({
    kind: kindSchema,
    importJobId: idSchema,
    partIndex: z.int().min(0).default(0),
    rows: z.array(rowSchema).min(1).max(maxRowCount),
  });
}

/** `partIndex` counts the job's earlier commits. */
export const commitImportSchema = z.discriminatedUnion('kind', [
  buildCommitSchema(z.literal('people').default('people'), memberRowSchema, LIMITS.importDocumentCount),
  buildCommitSchema(z.literal('aircraft'), aircraftRowSchema, LIMITS.fleetSize),
  buildCommitSchema(z.literal('bookings'), bookingRowSchema, LIMITS.importPartBookingCount),
]);

import { z } from 'zod';
import { hasAtMostTwoDecimals } from '../aircraft/meters.js';
import { LIMITS } from '../limits.js';
import { hasVisibleText } from '../names.js';
import { DAY_MINUTES, SLOT_MINUTES } from '../time/duration.js';

// The messages in these schemas appear under form fields, so they are written for users.

const MIN_DATE = '1950-01-01';
const MAX_DATE = '2100-01-01';

/** A Firestore document id. The pattern excludes path separators and the reserved __name__ form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);
export const optionalIdSchema = idSchema.nullable().default(null);

export const instantSchema = z.int('Choose a time.').min(Date.parse('2000-01-01')).max(Date.parse(MAX_DATE));

export const dateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date >= MIN_DATE && date < MAX_DATE, 'Choose a date between 1950 and 2099.');
export const optionalDateSchema = dateSchema.nullable().default(null);

/** A wall time on a slot boundary, as minutes after 00:00. */
export const minuteSchema = z.int().min(0).max(DAY_MINUTES).multipleOf(SLOT_MINUTES);

export const flagSchema = z.boolean().default(false);

function buildTextSchema(maxLength, missingMessage) {
  return z
    .string(missingMessage)
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

/** Makes a text schema optional. Blank text and a missing value both become null. */
export function allowBlank(schema) {
  const convertBlank = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(convertBlank, schema.nullable()).default(null);
}

export function buildLabelSchema(missingMessage) {
  return buildTextSchema(LIMITS.nameLength, missingMessage).refine(hasVisibleText, missingMessage);
}

export function buildNoteSchema(missingMessage) {
  return buildTextSchema(LIMITS.noteLength, missingMessage).min(1, missingMessage);
}

export const optionalLabelSchema = allowBlank(buildTextSchema(LIMITS.nameLength));
export const optionalNoteSchema = allowBlank(buildTextSchema(LIMITS.noteLength));

export const emailSchema = buildTextSchema(LIMITS.nameLength, 'Enter an e-mail address.')
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));

export function buildIntegerSchema(minimum, maximum) {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

export function buildDecimalSchema(maximum, minimum = 0) {
  return z
    .number('Enter a number such as 12.5.')
    .min(minimum, `Enter ${minimum.toLocaleString('en-US')} or more.`)
    .max(maximum, `Enter at most ${maximum.toLocaleString('en-US')}.`)
    .refine(hasAtMostTwoDecimals, 'Use at most two decimals.');
}

export const meterSchema = buildDecimalSchema(LIMITS.meterHours);

export const emptySchema = z.object({});

/** The stored values that an edit form opened with. They are only compared; see mergeEdit. */
export const openedValuesSchema = z.record(z.string(), z.unknown()).default({});

/** The caller's answer to a `bookings_affected` error: the bookings that they saw, and whether to cancel them. */
export const affectedBookingsSchema = z
  .object({ bookingIds: z.array(idSchema).max(LIMITS.bulkBookingCount), shouldCancel: z.boolean() })
  .default({ bookingIds: [], shouldCancel: false });

export function requireEndAfterStart(schema) {
  return schema.refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    message: 'Choose an end after the start.',
  });
}

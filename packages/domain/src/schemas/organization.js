import { isNil } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { isValidTimeZone } from '../time/timeZone.js';
import {
  allowBlank,
  buildIntegerSchema,
  buildLabelSchema,
  emailSchema,
  flagSchema,
  minuteSchema,
  openedValuesSchema,
  optionalLabelSchema,
} from './common.js';

const nameSchema = buildLabelSchema('Enter the name of the organization.');
const briefingMinutesSchema = z.literal([0, 30, 60]).optional();

function buildCoordinateSchema(maxDegrees) {
  const message = `Enter degrees from -${maxDegrees} to ${maxDegrees}, such as 39.57.`;
  return z.number(message).min(-maxDegrees, message).max(maxDegrees, message).nullable().optional();
}

export const createOrganizationSchema = z.object({
  name: nameSchema,
  timezone: z.string('Enter a time zone.').refine(isValidTimeZone, 'Enter an IANA time zone such as America/Denver.'),
  email: emailSchema,
  adminName: buildLabelSchema('Enter the name of the first admin.').default('Admin'),
});

export const updateOrganizationSchema = z
  .object({
    name: nameSchema,
    cancelNoticeHours: buildIntegerSchema(0, LIMITS.cancelNoticeHours),
    maxBookingHours: buildIntegerSchema(1, LIMITS.maxBookingHours),
    maxDaysAhead: buildIntegerSchema(1, LIMITS.maxDaysAhead),
    requiresApproval: z.boolean(),
    approvalAboveHours: buildIntegerSchema(1, LIMITS.maxBookingHours).nullable().optional(),
    openingMinute: minuteSchema,
    closingMinute: minuteSchema,
    phone: optionalLabelSchema.unwrap().optional(),
    maxSoloBookings: buildIntegerSchema(1, 999).nullable().optional(),
    maxWeekendSoloBookings: buildIntegerSchema(1, 999).nullable().optional(),
    briefingMinutes: briefingMinutesSchema,
    debriefingMinutes: briefingMinutesSchema,
    requiresVerification: z.boolean().optional(),
    latitude: buildCoordinateSchema(90),
    longitude: buildCoordinateSchema(180),
    openedValues: openedValuesSchema,
  })
  .refine(({ openingMinute, closingMinute }) => closingMinute > openingMinute, {
    path: ['closingMinute'],
    message: 'Choose a closing time after opening.',
  })
  .refine(({ latitude, longitude }) => isNil(latitude) === isNil(longitude), {
    path: ['longitude'],
    message: 'Enter both coordinates, or neither.',
  });

const billingUrlSchema = z
  .url({ protocol: /^https$/, error: 'Enter an address that starts with https://.' })
  .max(LIMITS.noteLength, 'Use at most 1,000 characters.')
  .refine((url) => !/^https:\/*[^/?#]*@/i.test(url), 'Put credentials in the token, not in the address.');

const billingTokenSchema = z
  .string()
  .trim()
  .max(4096, 'Use at most 4,096 characters.')
  .regex(/^[!-~]+$/, 'A token has no spaces or accented letters.');

/** A blank `token` keeps the stored one unless `shouldRemoveToken` is set. */
export const saveBillingLinkSchema = z
  .object({
    isEnabled: z.boolean(),
    url: allowBlank(billingUrlSchema),
    token: allowBlank(billingTokenSchema),
    shouldRemoveToken: flagSchema,
    guestAccountNo: optionalLabelSchema.unwrap().optional(),
    openedValues: openedValuesSchema,
  })
  .refine(({ isEnabled, url }) => !isEnabled || url !== null, {
    path: ['url'],
    message: 'Enter the address of your billing system.',
  });

import { z } from 'zod';
import { REPORT_FILTERS } from '../reports/report.js';
import { dateSchema, idSchema } from './common.js';

export const dateRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    message: 'Choose a date on or after the first.',
  });

const reportFilterSchema = z.object({
  figure: z.enum(Object.keys(REPORT_FILTERS)),
  aircraftId: idSchema.optional(),
  instructorId: idSchema.optional(),
  memberId: idSchema.optional(),
  cancelReason: idSchema.optional(),
});

export const listReportEntriesSchema = dateRangeSchema.safeExtend({ filter: reportFilterSchema });

/** `list` is one of the report's lists, or the filter of the entries to export. */
export const exportReportSchema = dateRangeSchema.safeExtend({
  list: z.union([z.enum(['aircraft', 'instructors', 'people', 'reasons']), reportFilterSchema]),
});

export const waiveLateRescheduleSchema = z.object({ rescheduleId: idSchema });

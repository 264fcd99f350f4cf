import { z } from 'zod';
import { AUDIENCE_LABELS } from '../notifications/audiences.js';
import { buildNoteSchema, dateSchema, flagSchema, idSchema, openedValuesSchema, optionalIdSchema } from './common.js';

export const announcementFormSchema = z.object({
  text: buildNoteSchema('Write the announcement.'),
  audience: z.enum(Object.keys(AUDIENCE_LABELS)),
  lastDate: dateSchema,
  shouldEmail: flagSchema,
});

/** Without `announcementId`, it adds one. */
export const saveAnnouncementSchema = announcementFormSchema.extend({
  announcementId: optionalIdSchema,
  openedValues: openedValuesSchema,
});

export const deleteAnnouncementSchema = z.object({ announcementId: idSchema });

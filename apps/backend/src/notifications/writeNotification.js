import { randomUUID } from 'node:crypto';
import { NOTIFICATION_DEFAULTS } from '@ramplight/domain';
import { createRecord } from '../firestore/records.js';

/** Writes an in-app notification; a trigger e-mails it. `fields` are those of a Notification that have no default. */
export function writeNotification(transactionContext, fields) {
  createRecord(transactionContext, 'notifications', {
    ...NOTIFICATION_DEFAULTS,
    id: randomUUID(),
    createdAt: transactionContext.now,
    ...fields,
  });
}

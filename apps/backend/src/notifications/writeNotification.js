import { randomUUID } from 'node:crypto';
import { createRecord } from '../firestore/records.js';

/**
 * Writes an in-app notification; a trigger e-mails it. `target` tells the app what to open. The text names no person
 * and quotes no note, so a data deletion has nothing to find in other members' notifications.
 */
export function writeNotification(transactionContext, { id = randomUUID(), memberId, category, title, body, target }) {
  createRecord(transactionContext, 'notifications', {
    id,
    memberId,
    category,
    title,
    body,
    target,
    createdAt: transactionContext.now,
    readAt: null,
    emailedAt: null,
  });
}

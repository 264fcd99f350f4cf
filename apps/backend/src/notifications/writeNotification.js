import { randomUUID } from 'node:crypto';
import { createRecord } from '../firestore/records.js';

/** Writes an in-app notification; a trigger e-mails it. */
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

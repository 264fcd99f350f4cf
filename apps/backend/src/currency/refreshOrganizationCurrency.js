import { hash } from 'node:crypto';
import {
  buildReminderText,
  getDueReminderOffset,
  getLocalDate,
  isSoloEndorsed,
  listCurrencyStatuses,
} from '@ramplight/domain';
import { iteratePages } from '../firestore/iteratePages.js';
import { getCollection, queryRecords, readRecord, runTransaction } from '../firestore/records.js';
import { writeMemberCurrency } from '../members/memberDocuments.js';
import { writeNotification } from '../notifications/writeNotification.js';

/** The id is the same for each member, item, expiry date and offset, so a repeated run finds the reminder. */
function listDueReminders(profile, currencyDefinitions, today) {
  return listCurrencyStatuses({ profile, currencyDefinitions, today })
    .filter((status) => getDueReminderOffset(status) !== null)
    .map((status) => ({
      id: hash('sha256', [profile.id, status.key, status.expiresAt, getDueReminderOffset(status)].join('|')),
      memberId: profile.id,
      category: 'currency',
      ...buildReminderText(status),
      target: { type: 'currency' },
    }));
}

async function writeNewReminders(transactionContext, reminders) {
  const refs = reminders.map(({ id }) => getCollection(transactionContext, 'notifications').doc(id));
  const snapshots = await transactionContext.transaction.getAll(...refs);
  reminders
    .filter((_, index) => !snapshots[index].exists)
    .forEach((reminder) => writeNotification(transactionContext, reminder));
}

async function refreshSoloEndorsed(transactionContext, memberId) {
  const profile = await readRecord(transactionContext, 'memberProfiles', memberId);
  writeMemberCurrency(transactionContext, profile, profile.currency);
}

/** Recomputes `soloEndorsed` and creates the reminders that are due on the organization's local date. */
export async function refreshOrganizationCurrency(context) {
  const today = getLocalDate(context.now, context.organization.timezone);
  const currencyDefinitions = await queryRecords(context, getCollection(context, 'currencyDefinitions'));

  for await (const profiles of iteratePages(getCollection(context, 'memberProfiles').where('active', '==', true))) {
    for (const { id } of profiles.filter((profile) => profile.soloEndorsed !== isSoloEndorsed(profile, today))) {
      await runTransaction(context, (transactionContext) => refreshSoloEndorsed(transactionContext, id));
    }
    const reminders = profiles.flatMap((profile) => listDueReminders(profile, currencyDefinitions, today));
    if (reminders.length > 0) {
      await runTransaction(context, (transactionContext) => writeNewReminders(transactionContext, reminders));
    }
  }
}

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

async function writeNewReminders(scope, reminders) {
  const refs = reminders.map(({ id }) => getCollection(scope, 'notifications').doc(id));
  const snapshots = await scope.transaction.getAll(...refs);
  reminders.filter((_, index) => !snapshots[index].exists).forEach((reminder) => writeNotification(scope, reminder));
}

async function refreshSoloEndorsed(scope, memberId) {
  const profile = await readRecord(scope, 'memberProfiles', memberId);
  writeMemberCurrency(scope, profile, profile.currency);
}

/** Recomputes `soloEndorsed` and creates the reminders that are due on the organization's local date. */
export async function refreshOrganizationCurrency(context) {
  const today = getLocalDate(context.now, context.organization.timezone);
  const currencyDefinitions = await queryRecords(context, getCollection(context, 'currencyDefinitions'));

  for await (const profiles of iteratePages(getCollection(context, 'memberProfiles').where('active', '==', true))) {
    for (const { id } of profiles.filter((profile) => profile.soloEndorsed !== isSoloEndorsed(profile, today))) {
      await runTransaction(context, (scope) => refreshSoloEndorsed(scope, id));
    }
    const reminders = profiles.flatMap((profile) => listDueReminders(profile, currencyDefinitions, today));
    if (reminders.length > 0) {
      await runTransaction(context, (scope) => writeNewReminders(scope, reminders));
    }
  }
}

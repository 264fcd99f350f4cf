import { hash } from 'node:crypto';
import {
  buildReminderText,
  getDueReminderOffset,
  getLocalDate,
  indexById,
  isInstructorCurrent,
  isSoloEndorsed,
  listCurrencyStatuses,
  listRosterProfiles,
} from '@ramplight/domain';
import { iteratePages } from '../firestore/iteratePages.js';
import { getCollection, readCollection, readRecord, runTransaction } from '../firestore/records.js';
import { writeMemberCurrency } from '../members/memberDocuments.js';
import { refreshRosterEntries } from '../members/roster.js';
import { writeNotification } from '../notifications/writeNotification.js';

/** The id is the same for each member, item, expiry date and offset, so a repeated run finds the reminder. */
function listDueReminders(profile, facts) {
  return listCurrencyStatuses({ ...facts, profile })
    .filter((status) => getDueReminderOffset(status) !== null)
    .map((status) => ({
      id: hash('sha256', [profile.id, status.key, status.expiresAt, getDueReminderOffset(status)].join('|')),
      memberId: profile.id,
      category: 'currency',
      ...buildReminderText(status),
      target: { type: 'currency' },
      reminder: { statusKey: status.key, expiresAt: status.expiresAt },
    }));
}

async function writeNewReminders(transactionContext, reminders) {
  const refs = reminders.map(({ id }) => getCollection(transactionContext, 'notifications').doc(id));
  const snapshots = await transactionContext.transaction.getAll(...refs);
  reminders
    .filter((_, index) => !snapshots[index].exists)
    .forEach((reminder) => writeNotification(transactionContext, reminder));
}

async function refreshDerivedFlags(transactionContext, memberId) {
  const profile = await readRecord(transactionContext, 'memberProfiles', memberId);
  writeMemberCurrency(transactionContext, profile, profile.currency);
}

/** Recomputes `soloEndorsed` and each instructor's `isCurrent`, and creates the reminders that are due on the organization's local date. */
export async function refreshOrganizationCurrency(context) {
  const today = getLocalDate(context.now, context.organization.timezone);
  const [currencyDefinitions, fleet, instructors, rosterParts] = await Promise.all(
    ['currencyDefinitions', 'aircraft', 'instructors', 'roster'].map((name) => readCollection(context, name)),
  );
  const facts = { organization: context.organization, currencyDefinitions, fleet, today };
  const instructorsById = indexById(instructors);
  const rosterById = indexById(listRosterProfiles(rosterParts));
  const isStale = (profile) =>
    profile.soloEndorsed !== isSoloEndorsed(profile, today) ||
    (instructorsById.has(profile.id) &&
      instructorsById.get(profile.id).isCurrent !== isInstructorCurrent(profile, today));

  for await (const profiles of iteratePages(getCollection(context, 'memberProfiles').where('active', '==', true))) {
    for (const { id } of profiles.filter(isStale)) {
      await runTransaction(context, (transactionContext) => refreshDerivedFlags(transactionContext, id));
    }
    // An import that was interrupted after its commit leaves its people off the roster.
    await refreshRosterEntries(
      context,
      profiles.map(({ id }) => id).filter((id) => !rosterById.has(id)),
    );

    const reminders = profiles.flatMap((profile) => listDueReminders(profile, facts));
    if (reminders.length > 0) {
      await runTransaction(context, (transactionContext) => writeNewReminders(transactionContext, reminders));
    }
  }
}

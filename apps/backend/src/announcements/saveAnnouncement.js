import {
  ANNOUNCEMENT_DEFAULTS,
  DomainError,
  getLocalDate,
  listAudiences,
  mergeEdit,
  STAFF_ROLES,
} from '@ramplight/domain';
import { saveAnnouncementSchema } from '@ramplight/domain/schemas';
import { chunk, pick } from 'es-toolkit';
import { getCollection, queryRecords, readRecord, saveRecord } from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { commitRequest, runStep } from '../requests/receipts.js';
import { buildAnnouncementText } from '../text/notificationText.js';

export const inputSchema = saveAnnouncementSchema;
export const allowedRoles = STAFF_ROLES;

const EDITED_FIELDS = ['text', 'audience', 'lastDate'];
const RECIPIENTS_PER_COMMIT = 400;

async function writeAnnouncement(transactionContext, input) {
  const { member, organization, requestId, now } = transactionContext;
  const storedAnnouncement = await readRecord(transactionContext, 'announcements', input.announcementId);
  const values = pick(mergeEdit(input, pick(storedAnnouncement ?? {}, EDITED_FIELDS), inputSchema), EDITED_FIELDS);
  if (values.lastDate < getLocalDate(now, organization.timezone)) {
    throw new DomainError('end_date_passed', 'lastDate is before today', { lastDate: values.lastDate });
  }
  const announcement = {
    ...ANNOUNCEMENT_DEFAULTS,
    id: requestId,
    ...storedAnnouncement,
    ...values,
    ...(values.text !== storedAnnouncement?.text && { authorId: member.id }),
    updatedAt: now,
    ...(input.shouldEmail && { emailedAt: now }),
  };
  saveRecord(transactionContext, 'announcements', announcement, storedAnnouncement);
  return { announcementId: announcement.id };
}

/** Only those with a login are told, since only they can turn these e-mails off. */
async function notifyAudience(context, announcement) {
  const members = await queryRecords(context, getCollection(context, 'members').where('active', '==', true));
  const recipients = members.filter(
    (member) =>
      member.userId && member.id !== context.member.id && listAudiences(member).includes(announcement.audience),
  );
  const fields = {
    category: 'announcement',
    ...buildAnnouncementText(context.organization, announcement),
    target: { type: 'home' },
  };
  for (const [index, batch] of chunk(recipients, RECIPIENTS_PER_COMMIT).entries()) {
    await runStep(context, `notify-${index}`, (stepContext) =>
      commitRequest(stepContext, async (transactionContext) => {
        batch.forEach(({ id }) => writeNotification(transactionContext, { ...fields, memberId: id }));
        return {};
      }),
    );
  }
}

/** Adds or edits an announcement and, with `shouldEmail`, notifies its audience. */
export async function saveAnnouncement(context, input) {
  const result = await runStep(context, 'save', (stepContext) =>
    commitRequest(stepContext, (transactionContext) => writeAnnouncement(transactionContext, input)),
  );
  if (input.shouldEmail) {
    await notifyAudience(context, await readRecord(context, 'announcements', result.announcementId));
  }
  return result;
}

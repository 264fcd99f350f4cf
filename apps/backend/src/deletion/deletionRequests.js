import { DomainError } from '@ramplight/domain';
import { createRecord, deleteRecord, findRecord, readRecord } from '../firestore/records.js';
import { assertNotLastAdmin } from '../members/memberChecks.js';
import { notifyAdmins } from '../notifications/notifyStaff.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { DELETION_REQUEST_TEXT, RECORDED_DELETION_TEXTS } from '../text/notificationText.js';

/** Tells a member what an admin has done with their request. A request from the web has no caller. */
function notifySubject(transactionContext, memberId, text) {
  if (transactionContext.member && transactionContext.member.id !== memberId) {
    writeNotification(transactionContext, { memberId, category: 'account', ...text, target: { type: 'home' } });
  }
}

/** Opens a member's deletion request, whose id is their member id, and notifies the admins. */
export async function openDeletionRequest(transactionContext, memberId) {
  const [member, request] = await Promise.all([
    readRecord(transactionContext, 'members', memberId),
    findRecord(transactionContext, 'deletionRequests', memberId),
  ]);
  if (request) {
    return { memberId };
  }
  await assertNotLastAdmin(transactionContext, member);
  createRecord(transactionContext, 'deletionRequests', {
    id: memberId,
    memberId,
    requestedAt: transactionContext.now,
    state: 'open',
  });
  await notifyAdmins(transactionContext, { ...DELETION_REQUEST_TEXT, target: { type: 'deletionRequests' } }, memberId);
  notifySubject(transactionContext, memberId, RECORDED_DELETION_TEXTS.opened);
  return { memberId };
}

/** Withdraws a member's request, if they have one. */
export async function closeDeletionRequest(transactionContext, memberId) {
  const [member, request] = await Promise.all([
    readRecord(transactionContext, 'members', memberId),
    findRecord(transactionContext, 'deletionRequests', memberId),
  ]);
  if (member.isDeleted) {
    throw new DomainError('deletion_started', 'Deletion of the member has started', { memberId });
  }
  if (request) {
    deleteRecord(transactionContext, 'deletionRequests', memberId);
    notifySubject(transactionContext, memberId, RECORDED_DELETION_TEXTS.removed);
  }
  return { memberId };
}

import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { notifyAdmins } from '../notifications/notifyStaff.js';
import { buildRefusedEmailText } from '../text/notificationText.js';

/** Marks a member's address as refused. The first time, it tells the admins other than the caller. */
export function recordRefusedEmail(context, { id, email }) {
  return runTransaction(context, async (transactionContext) => {
    const member = await readRecord(transactionContext, 'members', id);
    if (member.email !== email || member.refusedEmail === email) {
      return;
    }
    updateRecord(transactionContext, 'members', { id, refusedEmail: email });
    await notifyAdmins(transactionContext, {
      ...buildRefusedEmailText(member),
      subjectId: id,
      target: { type: 'member', memberId: id },
    });
  });
}

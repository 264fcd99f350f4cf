import { ADMIN_ROLES } from '@ramplight/domain';
import { without } from 'es-toolkit';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { readStaffIds } from '../notifications/notifyStaff.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildRefusedEmailText } from '../text/userText.js';

/** Marks a member's address as refused. The first time, it tells the admins other than the caller. */
export function recordRefusedEmail(context, { id, email }) {
  return runTransaction(context, async (transactionContext) => {
    const member = await readRecord(transactionContext, 'members', id);
    if (member.email !== email || member.refusedEmail === email) {
      return;
    }
    updateRecord(transactionContext, 'members', { id, refusedEmail: email });
    for (const adminId of without(await readStaffIds(transactionContext, { roles: ADMIN_ROLES }), context.member?.id)) {
      writeNotification(transactionContext, {
        memberId: adminId,
        category: 'organization',
        ...buildRefusedEmailText(member),
        subjectId: id,
        target: { type: 'member', memberId: id },
      });
    }
  });
}

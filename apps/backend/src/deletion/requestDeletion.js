import { emptySchema, ROLES } from '@ramplight/domain';
import { createRecord, findRecord, getCollection, queryRecords } from '../firestore/records.js';
import { assertNotLastAdmin } from '../members/memberChecks.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { commitRequest } from '../requests/receipts.js';
import { DELETION_REQUEST_TEXT } from '../text/userText.js';

export const inputSchema = emptySchema;
export const allowedRoles = ROLES;

/** Opens the caller's deletion request, whose id is their member id, and notifies the admins. */
export function requestDeletion(context) {
  const memberId = context.member.id;
  return commitRequest(context, async (transactionContext) => {
    if (await findRecord(transactionContext, 'deletionRequests', memberId)) {
      return { memberId };
    }
    await assertNotLastAdmin(transactionContext, transactionContext.member);
    const admins = await queryRecords(
      transactionContext,
      getCollection(transactionContext, 'members').where('role', '==', 'admin'),
    );

    createRecord(transactionContext, 'deletionRequests', {
      id: memberId,
      memberId,
      requestedAt: transactionContext.now,
      state: 'open',
    });
    for (const admin of admins.filter(({ id, active }) => active && id !== memberId)) {
      writeNotification(transactionContext, {
        memberId: admin.id,
        category: 'organization',
        ...DELETION_REQUEST_TEXT,
        target: { type: 'deletionRequests' },
      });
    }
    return { memberId };
  });
}

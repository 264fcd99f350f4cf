import { DomainError, isAdmin, mergeEdit, STAFF_ROLES } from '@ramplight/domain';
import { setHoldSchema } from '@ramplight/domain/schemas';
import { writeNotification } from '../notifications/writeNotification.js';
import { commitRequest } from '../requests/receipts.js';
import { HOLD_TEXTS } from '../text/notificationText.js';
import { readMemberRecords, writeMemberChange } from './memberDocuments.js';

export const inputSchema = setHoldSchema;
export const allowedRoles = STAFF_ROLES;

/** Puts a member on hold, changes the reason, or lifts the hold. A dispatcher cannot do so for themself. */
export function setHold(context, { memberId, ...input }) {
  if (memberId === context.member.id && !isAdmin(context.member)) {
    throw new DomainError('forbidden', 'Only an admin can change their own hold', { memberId });
  }
  return commitRequest(context, async (transactionContext) => {
    const records = await readMemberRecords(transactionContext, memberId);
    const { hold } = records.member;
    const { reason } = mergeEdit(input, { reason: hold?.reason ?? null }, inputSchema.omit({ memberId: true }));
    writeMemberChange(transactionContext, records, { hold: reason && { reason, at: hold?.at ?? context.now } });
    if (Boolean(reason) !== Boolean(hold)) {
      writeNotification(transactionContext, {
        memberId,
        category: 'bookingChange',
        ...HOLD_TEXTS[reason ? 'placed' : 'lifted'],
        target: { type: 'home' },
      });
    }
    return { memberId };
  });
}

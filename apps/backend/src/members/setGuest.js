import { canMarkAsGuest, DomainError, STAFF_ROLES } from '@ramplight/domain';
import { setGuestSchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { readMemberRecords, writeMemberChange } from './memberDocuments.js';

export const inputSchema = setGuestSchema;
export const allowedRoles = STAFF_ROLES;

/** Makes a guest a member, with their history, or marks someone without a login as a guest. */
export function setGuest(context, { memberId, isGuest }) {
  return commitRequest(context, async (transactionContext) => {
    const records = await readMemberRecords(transactionContext, memberId);
    const { member } = records;
    if (isGuest && !canMarkAsGuest(context.member, member)) {
      throw new DomainError('forbidden', 'Caller cannot mark the member as a guest', { memberId });
    }
    writeMemberChange(transactionContext, records, { isGuest, invite: isGuest ? null : member.invite });
    return { memberId };
  });
}

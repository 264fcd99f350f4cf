import { ROLES } from '@ramplight/domain';
import { setPhoneSharingSchema } from '@ramplight/domain/schemas';
import { readMemberRecords, writeMemberChange } from '../members/memberDocuments.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = setPhoneSharingSchema;
export const allowedRoles = ROLES;

/** Records whether the caller's instructors see their phone number. */
export function setPhoneSharing(context, { sharesPhone }) {
  return commitRequest(context, async (transactionContext) => {
    writeMemberChange(transactionContext, await readMemberRecords(transactionContext, context.member.id), {
      sharesPhone,
    });
    return { sharesPhone };
  });
}

import { DomainError, mergeEdit, STAFF_ROLES } from '@ramplight/domain';
import { guestFormSchema, saveGuestSchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { assertUniqueMember } from './memberChecks.js';
import { buildNewMember, readMemberRecords, writeMember, writeMemberChange } from './memberDocuments.js';

export const inputSchema = saveGuestSchema;
export const allowedRoles = STAFF_ROLES;

async function addGuest(transactionContext, values) {
  const guest = {
    ...buildNewMember(transactionContext, { ...values, role: 'pilot', id: transactionContext.requestId }),
    isGuest: true,
  };
  await assertUniqueMember(transactionContext, guest);
  writeMember(transactionContext, { before: null, after: guest });
  return { memberId: guest.id };
}

async function editGuest(transactionContext, memberId, input) {
  const records = await readMemberRecords(transactionContext, memberId);
  if (!records.member.isGuest) {
    throw new DomainError('not_a_guest', 'Member is not a guest', { memberId });
  }
  const values = mergeEdit(input, records.member, guestFormSchema);
  await assertUniqueMember(transactionContext, { id: memberId, email: values.email });
  writeMemberChange(transactionContext, records, values);
  return { memberId };
}

/** Adds a guest, or edits a guest's name and contact details. */
export function saveGuest(context, { memberId, ...input }) {
  return commitRequest(context, (transactionContext) =>
    memberId ? editGuest(transactionContext, memberId, input) : addGuest(transactionContext, input),
  );
}

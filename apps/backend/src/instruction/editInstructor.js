import { DomainError, isInstructor, mergeEdit } from '@ramplight/domain';
import { readMemberRecords, writeMemberChange } from '../members/memberDocuments.js';
import { commitRequest } from '../requests/receipts.js';

/** Applies an edit form's `input` to a member who instructs. Lessons that are already booked stay. */
export function editInstructor(context, { memberId, ...input }, schema) {
  return commitRequest(context, async (transactionContext) => {
    const records = await readMemberRecords(transactionContext, memberId);
    if (!isInstructor(records.member)) {
      throw new DomainError('invalid_instructor', 'Member does not instruct', { memberId });
    }
    writeMemberChange(transactionContext, records, mergeEdit(input, records.member, schema.omit({ memberId: true })));
    return { memberId };
  });
}

import { DomainError, DUPLICATE_CODE_BY_FIELD, isAdmin } from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';

/** The queries are part of the transaction, so two admins cannot save one value at the same time. */
export async function assertUniqueMember(transactionContext, member) {
  for (const [field, code] of Object.entries(DUPLICATE_CODE_BY_FIELD).filter(([name]) => member[name])) {
    const matches = await queryRecords(
      transactionContext,
      getCollection(transactionContext, 'members').where(field, '==', member[field]),
    );
    const duplicate = matches.find(({ id, isDeleted }) => id !== member.id && !isDeleted);
    if (duplicate) {
      throw new DomainError(code, 'Value belongs to another member', {
        field,
        otherMemberName: duplicate.fullName,
        otherMemberId: duplicate.id,
      });
    }
  }
}

/** Fails when `member` is the only active admin. */
export async function assertNotLastAdmin(transactionContext, member) {
  if (!isAdmin(member) || !member.active) {
    return;
  }
  const admins = await queryRecords(
    transactionContext,
    getCollection(transactionContext, 'members').where('role', '==', 'admin').where('active', '==', true),
  );
  // An admin who has not accepted their invite cannot sign in, so they do not count.
  if (!admins.some(({ id, userId }) => id !== member.id && userId)) {
    throw new DomainError('last_admin', 'Organization needs one active admin', { memberId: member.id });
  }
}

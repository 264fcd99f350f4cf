import {
  assertDateNotInFuture,
  DomainError,
  ENDORSEMENT_DEFAULTS,
  getAuthorFields,
  getEndorsementExpiry,
  getLocalDate,
  INSTRUCTOR_AND_STAFF_ROLES,
  isInstructor,
} from '@ramplight/domain';
import { recordEndorsementSchema } from '@ramplight/domain/schemas';
import { readUndeletedMember } from '../members/memberDocuments.js';
import { assertRequestIdUnused, commitRequest } from '../requests/receipts.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = recordEndorsementSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function recordEndorsement(context, input) {
  const { member, organization, now, requestId: endorsementId } = context;
  if (!isInstructor(member)) {
    throw new DomainError('forbidden', 'Only an instructor can endorse', { role: member.role });
  }
  if (input.memberId === member.id) {
    throw new DomainError('self_attestation', 'Caller cannot endorse themself', { memberId: member.id });
  }
  assertDateNotInFuture(input.date, getLocalDate(now, organization.timezone));

  return commitRequest(context, async (transactionContext) => {
    await assertRequestIdUnused(transactionContext, 'endorsements');
    await readUndeletedMember(transactionContext, input.memberId);
    const records = await readCurrencyRecords(transactionContext, input.memberId);
    const expiresAt = getEndorsementExpiry(input, records.profile.role);
    const endorsement = {
      ...ENDORSEMENT_DEFAULTS,
      ...input,
      ...getAuthorFields(member),
      id: endorsementId,
      expiresAt,
      createdAt: now,
    };
    writeCurrencyChanges(transactionContext, records, { savedEndorsements: [endorsement] });
    return { endorsementId };
  });
}

import { endorsementIdSchema, INSTRUCTOR_AND_STAFF_ROLES, isSameAircraftType } from '@ramplight/domain';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = endorsementIdSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Also revokes the member's other endorsements for that type, since an earlier one may still be valid. */
export function revokeEndorsement(context, { endorsementId }) {
  return commitRequest(context, async (transactionContext) => {
    const { memberId, aircraftType, revokedAt } = await readRecord(transactionContext, 'endorsements', endorsementId);
    if (!revokedAt) {
      const records = await readCurrencyRecords(transactionContext, memberId);
      const savedEndorsements = records.endorsements
        .filter((endorsement) => !endorsement.revokedAt && isSameAircraftType(endorsement.aircraftType, aircraftType))
        .map((endorsement) => ({ ...endorsement, revokedAt: transactionContext.now }));
      writeCurrencyChanges(transactionContext, records, { savedEndorsements });
    }
    return { endorsementId };
  });
}

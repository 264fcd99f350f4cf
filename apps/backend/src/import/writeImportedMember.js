import {
  buildCurrencyItemFields,
  ENDORSEMENT_DEFAULTS,
  getAuthorFields,
  getEndorsementExpiry,
  hasImportedMedical,
  summarizeCurrency,
} from '@ramplight/domain';
import { setRecord } from '../firestore/records.js';
import { buildNewMember, writeMember } from '../members/memberDocuments.js';

function buildItems(transactionContext, memberId, row) {
  const inputs = [
    hasImportedMedical(row) && { kind: 'medical', medicalClass: row.medicalClass, expiresAt: row.medicalExpiresAt },
    row.flightReviewLastDate && { kind: 'flight_review', lastDate: row.flightReviewLastDate },
  ];
  // Nobody has checked an imported date against the certificate, so it starts unverified.
  return inputs.filter(Boolean).map((input) => ({
    ...buildCurrencyItemFields(input),
    id: `${memberId}_${input.kind}`,
    memberId,
    isFromFlight: false,
    ...getAuthorFields(transactionContext.member),
    verified: false,
    createdAt: transactionContext.now,
  }));
}

/** Writes the member of a valid import row with their medical, flight review and endorsements. */
export function writeImportedMember(transactionContext, { memberId, row, today }) {
  const items = buildItems(transactionContext, memberId, row);
  const endorsements = row.endorsements.map((endorsement, index) => ({
    ...ENDORSEMENT_DEFAULTS,
    id: `${memberId}_${index}`,
    memberId,
    aircraftType: endorsement.aircraftType,
    date: endorsement.date ?? today,
    expiresAt: getEndorsementExpiry(endorsement, row.role),
    ...getAuthorFields(transactionContext.member),
    createdAt: transactionContext.now,
  }));

  items.forEach((item) => setRecord(transactionContext, 'currencyItems', item));
  endorsements.forEach((endorsement) => setRecord(transactionContext, 'endorsements', endorsement));
  writeMember(transactionContext, {
    before: null,
    after: buildNewMember(transactionContext, { ...row, id: memberId }),
    currency: summarizeCurrency({ items, endorsements }),
  });
}

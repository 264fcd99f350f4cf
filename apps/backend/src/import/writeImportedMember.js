import {
  buildCurrencyItemFields,
  getEndorsementExpiry,
  hasImportedMedical,
  summarizeCurrency,
} from '@ramplight/domain';
import { setRecord } from '../firestore/records.js';
import { buildNewMember, writeMember } from '../members/memberDocuments.js';

function buildItems(scope, memberId, row) {
  const inputs = [
    hasImportedMedical(row) && { kind: 'medical', medicalClass: row.medicalClass, expiresAt: row.medicalExpiresAt },
    row.flightReviewLastDate && { kind: 'flight_review', lastDate: row.flightReviewLastDate },
  ];
  // Nobody has checked an imported date against the certificate, so it starts unverified.
  return inputs.filter(Boolean).map((input) => ({
    ...buildCurrencyItemFields(input),
    id: `${memberId}_${input.kind}`,
    memberId,
    bookingId: null,
    enteredBy: scope.member.id,
    verified: false,
    createdAt: scope.now,
  }));
}

/** Writes the member of a valid import row with their medical, flight review and endorsements. */
export function writeImportedMember(scope, { memberId, row, today }) {
  const items = buildItems(scope, memberId, row);
  const endorsements = row.endorsements.map((endorsement, index) => ({
    id: `${memberId}_${index}`,
    memberId,
    aircraftType: endorsement.aircraftType,
    date: endorsement.date ?? today,
    expiresAt: getEndorsementExpiry(endorsement, row.role),
    enteredBy: scope.member.id,
    revokedAt: null,
  }));

  items.forEach((item) => setRecord(scope, 'currencyItems', item));
  endorsements.forEach((endorsement) => setRecord(scope, 'endorsements', endorsement));
  writeMember(scope, {
    before: null,
    after: buildNewMember(scope, { ...row, id: memberId }),
    currency: summarizeCurrency({ items, endorsements }),
  });
}

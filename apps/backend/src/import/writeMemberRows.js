import {
  buildCurrencyItemFields,
  DOCUMENT_KINDS,
  ENDORSEMENT_DEFAULTS,
  getAuthorFields,
  getEndorsementExpiry,
  hasImportedMedical,
  indexById,
  listEndorsementsOfType,
  summarizeCurrency,
} from '@ramplight/domain';
import { compact, groupBy, pick } from 'es-toolkit';
import { findRecordsById, getCollection, queryRecords, readCollection, setRecord } from '../firestore/records.js';
import { buildNewMember, writeMember } from '../members/memberDocuments.js';

const FILLED_FIELDS = ['email', 'phone', 'billingAccountNo'];

const NO_RECORDS = { items: [], endorsements: [] };

/** Returns the row's medical, flight review and own items, except those of which the member has any. */
function buildItems({ member, now }, { memberId, row, storedItems, currencyDefinitions }) {
  const inputs = compact([
    hasImportedMedical(row) && { kind: 'medical', medicalClass: row.medicalClass, expiresAt: row.medicalExpiresAt },
    row.flightReviewLastDate && { kind: 'flight_review', lastDate: row.flightReviewLastDate },
    ...row.customItems
      .filter(({ date }) => date)
      .map(({ definitionId, date }) => ({ kind: 'custom', definitionId, lastDate: date, expiresAt: date })),
  ]);
  const isStored = ({ kind, definitionId = null }) =>
    storedItems.some((item) => item.kind === kind && item.definitionId === definitionId);
  // Nobody has checked an imported date against the certificate, so it starts unverified.
  return inputs
    .filter((input) => !isStored(input))
    .map((input) => ({
      ...buildCurrencyItemFields(
        input,
        currencyDefinitions.find(({ id }) => id === input.definitionId),
      ),
      id: `${row.newId}_${input.definitionId ?? input.kind}`,
      memberId,
      isFromFlight: false,
      ...getAuthorFields(member),
      verified: false,
      createdAt: now,
    }));
}

/** A type in which the member has any endorsement is left alone, so that a file cannot undo a revocation. */
function buildEndorsements({ member, now }, { memberId, row, role, storedEndorsements, today }) {
  return (
    row.endorsements
      .filter(({ aircraftType }) => listEndorsementsOfType(storedEndorsements, aircraftType).length === 0)
      // A student is not endorsed from today on merely because the file has no date.
      .filter(({ date }) => date || role !== 'student')
      .map((endorsement, index) => {
        const date = endorsement.date ?? today;
        return {
          ...ENDORSEMENT_DEFAULTS,
          id: `${row.newId}_${index}`,
          memberId,
          aircraftType: endorsement.aircraftType,
          date,
          expiresAt: getEndorsementExpiry({ ...endorsement, date }, role),
          ...getAuthorFields(member),
          createdAt: now,
        };
      })
  );
}

/** Returns the function that gives the { profile, items, endorsements } of a member whom a row fills in. */
async function readStoredRecords(transactionContext, memberIds) {
  if (memberIds.length === 0) {
    return () => NO_RECORDS;
  }
  const [profilesById, ...lists] = await Promise.all([
    findRecordsById(transactionContext, 'memberProfiles', memberIds),
    queryRecords(
      transactionContext,
      getCollection(transactionContext, 'currencyItems').where('kind', 'in', DOCUMENT_KINDS),
    ),
    readCollection(transactionContext, 'endorsements'),
  ]);
  const [itemsByMember, endorsementsByMember] = lists.map((records) => groupBy(records, ({ memberId }) => memberId));
  return (memberId) => ({
    profile: profilesById.get(memberId),
    items: itemsByMember[memberId] ?? [],
    endorsements: endorsementsByMember[memberId] ?? [],
  });
}

/** Adds the person of each valid row, or with `row.memberId` fills in what that member lacks. */
export async function writeMemberRows(transactionContext, rows, { members, currencyDefinitions, today }) {
  const membersById = indexById(members);
  const getStoredRecords = await readStoredRecords(transactionContext, compact(rows.map(({ memberId }) => memberId)));

  for (const row of rows) {
    const before = membersById.get(row.memberId) ?? null;
    const after = before
      ? {
          ...before,
          ...pick(
            row,
            FILLED_FIELDS.filter((field) => before[field] === null),
          ),
        }
      : buildNewMember(transactionContext, { ...row, id: row.newId });
    const stored = getStoredRecords(after.id);
    const source = { memberId: after.id, role: after.role, row, currencyDefinitions, today };
    const items = buildItems(transactionContext, { ...source, storedItems: stored.items });
    const endorsements = buildEndorsements(transactionContext, { ...source, storedEndorsements: stored.endorsements });
    items.forEach((item) => setRecord(transactionContext, 'currencyItems', item));
    endorsements.forEach((endorsement) => setRecord(transactionContext, 'endorsements', endorsement));
    const currency = {
      ...summarizeCurrency({
        items: [...stored.items, ...items],
        endorsements: [...stored.endorsements, ...endorsements],
      }),
      ...pick(stored.profile?.currency ?? {}, ['landingEntries', 'flownTypes']),
    };
    // The largest import leaves no room in its commit for the new members' roster entries.
    writeMember(transactionContext, { before, after, currency, skipsRoster: !before });
  }
}

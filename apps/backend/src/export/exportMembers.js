import {
  ADMIN_ROLES,
  CUSTOM_FIELD_PREFIX,
  getImportFieldLabels,
  indexById,
  listItemsOfKind,
  MEDICAL_CLASS_LABELS,
  sortByName,
} from '@ramplight/domain';
import { emptySchema } from '@ramplight/domain/schemas';
import { groupBy, omit } from 'es-toolkit';
import { getCollection, queryRecords, readCollection } from '../firestore/records.js';
import { formatCsv } from './formatCsv.js';

export const inputSchema = emptySchema;
export const allowedRoles = ADMIN_ROLES;

// The name is exported in two columns, because the importer reads a comma in a whole name as "Last, First".
const OMITTED_FIELDS = ['fullName', 'isInstructor', 'certificateType'];

function buildCells(member, { currency }) {
  const [firstName, ...otherNames] = member.fullName.split(' ');
  const joinEndorsements = (field) => currency.endorsements.map((endorsement) => endorsement[field] ?? '').join('; ');
  const endorsedTypes = joinEndorsements('aircraftType');
  return {
    ...member,
    firstName,
    lastName: otherNames.join(' '),
    active: member.active ? 'Yes' : 'No',
    canInstruct: member.canInstruct ? 'Yes' : 'No',
    canMaintain: member.canMaintain ? 'Yes' : 'No',
    medicalClass: MEDICAL_CLASS_LABELS[currency.medicalClass],
    medicalExpiresAt: currency.medicalExpiresAt,
    flightReviewLastDate: currency.flightReviewDate,
    // The importer splits a list at its commas unless it has a semicolon.
    endorsedTypes: endorsedTypes.includes(',') ? `${endorsedTypes};` : endorsedTypes,
    endorsementDate: joinEndorsements('date'),
    endorsementExpiresAt: joinEndorsements('expiresAt'),
  };
}

/** Returns, by field, the date that the importer takes for each of the organization's own items of a member. */
function buildCustomCells(items, definitions) {
  function buildCell({ id: definitionId, validity }) {
    const [item] = listItemsOfKind(items, { kind: 'custom', definitionId });
    return [`${CUSTOM_FIELD_PREFIX}${definitionId}`, validity === 'date' ? item?.expiresAt : item?.lastDate];
  }
  return Object.fromEntries(definitions.map(buildCell));
}

/** Returns every member as CSV that the importer reads back. */
export async function exportMembers(context) {
  const [members, profiles, definitions, customItems] = await Promise.all([
    ...['members', 'memberProfiles', 'currencyDefinitions'].map((collectionPath) =>
      readCollection(context, collectionPath),
    ),
    queryRecords(context, getCollection(context, 'currencyItems').where('kind', '==', 'custom')),
  ]);
  const profilesById = indexById(profiles);
  const itemsByMemberId = groupBy(customItems, ({ memberId }) => memberId);
  const labels = omit(getImportFieldLabels('people', definitions), OMITTED_FIELDS);
  const rows = sortByName(members)
    .filter((member) => !member.isDeleted)
    .map((member) => ({
      ...buildCells(member, profilesById.get(member.id)),
      ...buildCustomCells(itemsByMemberId[member.id] ?? [], definitions),
    }))
    .map((cells) => Object.keys(labels).map((field) => cells[field]));
  const headers = Object.values(labels);
  return { fileName: 'people.csv', text: formatCsv(headers, rows), rowCount: rows.length };
}

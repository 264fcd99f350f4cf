import { ADMIN_ROLES, emptySchema, IMPORT_FIELD_LABELS, MEDICAL_CLASS_LABELS, sortByName } from '@ramplight/domain';
import { keyBy, without } from 'es-toolkit';
import { getCollection, queryRecords } from '../firestore/records.js';
import { formatCsv } from './formatCsv.js';

export const inputSchema = emptySchema;
export const allowedRoles = ADMIN_ROLES;

// The name is exported in two columns, because the importer reads a comma in a whole name as "Last, First".
const EXPORTED_FIELDS = without(Object.keys(IMPORT_FIELD_LABELS.people), 'fullName', 'isInstructor', 'certificateType');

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

/** Returns every member as CSV that the importer reads back. */
export async function exportMembers(context) {
  const members = sortByName(await queryRecords(context, getCollection(context, 'members')));
  const profilesById = keyBy(await queryRecords(context, getCollection(context, 'memberProfiles')), ({ id }) => id);
  const rows = members
    .filter((member) => !member.isDeleted)
    .map((member) => buildCells(member, profilesById[member.id]))
    .map((cells) => EXPORTED_FIELDS.map((field) => cells[field]));
  const headers = EXPORTED_FIELDS.map((field) => IMPORT_FIELD_LABELS.people[field]);
  return { fileName: 'people.csv', text: formatCsv(headers, rows), rowCount: rows.length };
}

import { findRecentExperienceRule, isSameAircraftType, listEndorsementsOfType } from '@ramplight/domain';
import { isEqual, mapValues, pick, without } from 'es-toolkit';
import { getOrganizationRef, readCollection, readOrganization, updateRecord } from '../firestore/records.js';
import { writeMemberCurrency, writeTeachingTypes } from '../members/memberDocuments.js';

function renameEntries(entries, { oldType, newType }) {
  return entries.map((entry) =>
    isSameAircraftType(entry.aircraftType, oldType) ? { ...entry, aircraftType: newType } : entry,
  );
}

/** Reads what refers to an aircraft type by name, for writeTypeRename. */
export async function readTypeReferences(transactionContext) {
  const [organization, endorsements, profiles] = await Promise.all([
    readOrganization(transactionContext),
    readCollection(transactionContext, 'endorsements'),
    readCollection(transactionContext, 'memberProfiles'),
  ]);
  return { organization, endorsements, profiles };
}

/** Moves endorsements, instructors' types, recent experience and its rule from `names.oldType` to `names.newType`. */
export function writeTypeRename(transactionContext, { organization, endorsements, profiles }, names) {
  for (const { id } of listEndorsementsOfType(endorsements, names.oldType)) {
    updateRecord(transactionContext, 'endorsements', { id, aircraftType: names.newType });
  }
  for (const profile of profiles) {
    const renamedEntries = mapValues(pick(profile.currency, ['endorsements', 'flownTypes']), (entries) =>
      renameEntries(entries, names),
    );
    const currency = { ...profile.currency, ...renamedEntries };
    const teachingTypes =
      profile.teachingTypes?.map((type) => (isSameAircraftType(type, names.oldType) ? names.newType : type)) ?? null;
    const hasRenamedType = !isEqual(teachingTypes, profile.teachingTypes);
    if (hasRenamedType) {
      writeTeachingTypes(transactionContext, profile, teachingTypes);
    }
    if (!isEqual(currency, profile.currency)) {
      writeMemberCurrency(transactionContext, { ...profile, teachingTypes }, currency);
    }
  }
  if (findRecentExperienceRule(organization, names.oldType)) {
    const otherRules = without(
      organization.recentExperienceRules,
      findRecentExperienceRule(organization, names.newType),
    );
    transactionContext.transaction.update(getOrganizationRef(transactionContext), {
      recentExperienceRules: renameEntries(otherRules, names),
    });
  }
}

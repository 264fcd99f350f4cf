import { DATA_FORMAT_VERSION } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { iteratePages } from '../firestore/iteratePages.js';
import { getCollection, getOrganizationRef, runTransaction } from '../firestore/records.js';
import { FORMAT_2_STEPS } from './toFormat2.js';

/** By format version, the steps that lead to it from the one before. */
const STEPS_BY_VERSION = { 2: FORMAT_2_STEPS };

async function runMigrationStep(context, { collectionPath, isAffected, migrateRecord }) {
  for await (const records of iteratePages(getCollection(context, collectionPath))) {
    for (const { id } of records.filter(isAffected)) {
      await runTransaction(context, (transactionContext) => migrateRecord(transactionContext, id));
    }
  }
}

/** The version is raised after its last step, so an interrupted run is resumed by running it again. */
export async function migrateOrganization(context) {
  for (const formatVersion of range(context.organization.formatVersion + 1, DATA_FORMAT_VERSION + 1)) {
    for (const step of STEPS_BY_VERSION[formatVersion]) {
      await runMigrationStep(context, step);
    }
    await getOrganizationRef(context).update({ formatVersion });
  }
}

/** Brings every organization to the current format. Calls `onMigrated(organization)` after each that was older. */
export async function migrateOrganizations(services, onMigrated) {
  for await (const organizations of iteratePages(services.firestore.collection('organizations'))) {
    for (const organization of organizations.filter(({ formatVersion }) => formatVersion < DATA_FORMAT_VERSION)) {
      await migrateOrganization({ ...services, organization });
      onMigrated(organization);
    }
  }
}

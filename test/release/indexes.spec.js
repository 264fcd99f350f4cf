import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { difference } from 'es-toolkit';
import { reconcileDeliveries } from '../../apps/backend/src/billing/reconcileDeliveries.js';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';

// The emulator does not enforce indexes, but it reports the shape of each multi-field query that it ran. The UI layers
// have run the queries of the app and its operations by now, and the test adds the one that only a scheduled job runs.

/** No query sorts or ranges on these fields. A shape that ends in one is equality-only and needs no composite index. */
const EQUALITY_ONLY_FIELDS = ['active', 'kind', 'memberId', 'orgId', 'readAt', 'role', 'state', 'status'];

const configuration = JSON.parse(
  await readFile(new URL('../../apps/backend/firestore.indexes.json', import.meta.url), 'utf8'),
);

function describeIndex({ collectionGroup, queryScope, fields }) {
  return `${collectionGroup} ${queryScope}: ${fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${arrayConfig ?? order}`).join(', ')}`;
}

/** An index on one field is declared as an override of that field. */
function listDeclaredIndexes() {
  const singleFieldIndexes = configuration.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  return [...configuration.indexes, ...singleFieldIndexes];
}

async function listQueriedIndexes() {
  const projectPath = `projects/${process.env.GCLOUD_PROJECT}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${projectPath}:indexUsage?database=${projectPath}/databases/(default)`,
  );
  const { reports } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: /collectionGroups\/(\w+)/.exec(index.name)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

test('every query that needs a declared index has one', async () => {
  await reconcileDeliveries({ ...createEmulatorServices(), now: Date.now() });

  const requiredIndexes = (await listQueriedIndexes()).filter(
    ({ fields }) => !EQUALITY_ONLY_FIELDS.includes(fields.at(-1).fieldPath),
  );

  expect(requiredIndexes).not.toEqual([]);
  expect(difference(requiredIndexes.map(describeIndex), listDeclaredIndexes().map(describeIndex))).toEqual([]);
});

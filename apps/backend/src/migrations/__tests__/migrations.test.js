import { DATA_FORMAT_VERSION } from '@ramplight/domain';
import { noop } from 'es-toolkit';
import { loadFormat1School } from '../../../test/loadDocuments.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { setUpServices } from '../../../test/scenario.js';
import { getCollection, getOrganizationRef } from '../../firestore/records.js';
import { migrateOrganizations } from '../migrateOrganizations.js';

const services = setUpServices();
let school;

beforeEach(async () => {
  ({ school } = await loadFormat1School(services));
});

const runMigration = () => migrateOrganizations(school.context, noop);

async function findStoppedDelivery() {
  return (await school.listRecords('billingDeliveries')).find(({ state }) => state === 'stopped');
}

it('raises the format version', async () => {
  await runMigration();

  expect((await school.loadContext()).organization.formatVersion).toBe(DATA_FORMAT_VERSION);
});

it('changes nothing when its steps run again after an interruption', async () => {
  await runMigration();
  const documents = await readAllDocuments(school);
  await getOrganizationRef(school.context).update({ formatVersion: 1 });

  await runMigration();

  expect(await readAllDocuments(school)).toEqual(documents);
});

it("copies an open flight's due time to its aircraft", async () => {
  await runMigration();

  expect(await school.listRecords('aircraft')).toContainEqual(
    expect.objectContaining({ openFlightDueAt: school.getInstant('10:00', 0) }),
  );
});

it.each([
  [1, false],
  [2, true],
])('marks a refused delivery with %i attempts as possibly charged: %s', async (attemptCount, expected) => {
  await getCollection(school.context, 'billingDeliveries')
    .doc((await findStoppedDelivery()).id)
    .update({ attemptCount });

  await runMigration();

  expect(await findStoppedDelivery()).toMatchObject({ hasUnansweredAttempt: expected });
});

import { readdirSync, readFileSync } from 'node:fs';
import { applyRecordDefaults, getRecordType } from '@ramplight/domain';
import { difference, memoize, uniq, xor } from 'es-toolkit';
import { createOperationInputs } from '../test/createOperationInputs.js';
import { loadFormat1School } from '../test/loadDocuments.js';
import { readAllDocuments } from '../test/readAllDocuments.js';
import { createScenario, setUpServices } from '../test/scenario.js';

const RECORDS_DIRECTORY = new URL('../../../packages/domain/src/records/', import.meta.url);

const services = setUpServices();

function readTypedefFields(typeName) {
  const fileNames = readdirSync(RECORDS_DIRECTORY).filter((fileName) => fileName.endsWith('.js'));
  const source = fileNames.map((fileName) => readFileSync(new URL(fileName, RECORDS_DIRECTORY), 'utf8')).join('');
  const [typedef] = new RegExp(`@typedef \\{object\\} ${typeName}\\n.*?\\*/`, 's').exec(source);
  return [...typedef.matchAll(/@property \{.*?\} (\w+)(?: |$)/gm)].map(([, field]) => field);
}

/** Returns { typeName, record } for each document as it is read, and for each record nested in one. */
function listTypedRecords(documents) {
  return Object.entries(documents).flatMap(([path, data]) => {
    const [, collectionPath, id] = /(.*)\/(.*)/.exec(path);
    const record = applyRecordDefaults(collectionPath, { ...data, id });
    return [
      { typeName: getRecordType(collectionPath, id).name, record },
      ...(record.inspections ?? []).map((inspection) => ({ typeName: 'Inspection', record: inspection })),
      ...(record.currency ? [{ typeName: 'CurrencySummary', record: record.currency }] : []),
    ];
  });
}

function listFields(documents, selectFields) {
  const getFields = memoize(readTypedefFields);
  return uniq(
    listTypedRecords(documents).flatMap(({ typeName, record }) =>
      selectFields(getFields(typeName), Object.keys(record)).map((field) => `${typeName}.${field}`),
    ),
  );
}

it('gives a format 1 document every field of its typedef', async () => {
  const { school } = await loadFormat1School(services);

  expect(listFields(await readAllDocuments(school), (declared, stored) => difference(declared, stored))).toEqual([]);
});

it('stores exactly the fields that the typedefs declare', async () => {
  const scenario = await createScenario(services);
  await createOperationInputs(scenario);

  expect(listFields(await readAllDocuments(scenario.school), xor)).toEqual([]);
});

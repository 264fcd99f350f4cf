import { randomUUID } from 'node:crypto';
import { createOperationInputs } from '../../../test/createOperationInputs.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, setUpServices } from '../../../test/scenario.js';
import { MEMBER_OPERATIONS } from '../operations.js';

// These operations only read, or set fields to the values of their input.
const NON_CREATING_OPERATION = /^(get|export|update|set|verify|previewSeries$)/;
const OPERATIONS = Object.keys(MEMBER_OPERATIONS).filter((name) => !NON_CREATING_OPERATION.test(name));

const services = setUpServices();

describe('a request that is repeated after a lost reply', () => {
  it.each(OPERATIONS)('%s returns the first result and changes nothing', async (operation) => {
    const scenario = await createScenario(services);
    const { school, admin } = scenario;
    const { [operation]: input } = await createOperationInputs(scenario);
    const requestId = randomUUID();
    const firstResult = await school.callOperation(admin, operation, input, requestId);
    const documents = await readAllDocuments(school);

    expect(await school.callOperation(admin, operation, input, requestId)).toEqual(firstResult);
    expect(await readAllDocuments(school)).toEqual(documents);
  });
});

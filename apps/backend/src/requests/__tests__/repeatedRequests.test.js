import { randomUUID } from 'node:crypto';
import { omitBy } from 'es-toolkit';
import { createOperationInputs } from '../../../test/createOperationInputs.js';
import { loadDocuments } from '../../../test/loadDocuments.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, getErrorCode, listEvents, setUpServices } from '../../../test/scenario.js';
import { MEMBER_OPERATIONS } from '../operations.js';

const READ_ONLY_OPERATION = /^(get|export|previewSeries$)/;
const OPERATIONS = Object.keys(MEMBER_OPERATIONS).filter((name) => !READ_ONLY_OPERATION.test(name));

const services = setUpServices();
let fixture;
let school, admin, inputs, requestId;

beforeAll(async () => {
  const scenario = await createScenario(services);
  const operationInputs = await createOperationInputs(scenario);
  const documents = omitBy(await readAllDocuments(scenario.school), (_, path) => path.includes('/requestReceipts/'));
  fixture = { ...scenario, operationInputs, documents };
});

beforeEach(async () => {
  school = await loadDocuments(services, fixture.documents, { orgId: fixture.school.id, now: fixture.school.now });
  ({ admin, operationInputs: inputs } = fixture);
  requestId = randomUUID();
});

function sendRequest(operation, input = inputs[operation], member = admin) {
  return school.callOperation(member, operation, input, requestId);
}

describe('a request that is repeated after a lost reply', () => {
  it.each(OPERATIONS)('%s returns the first result and changes nothing', async (operation) => {
    const firstResult = await sendRequest(operation);
    const documents = await readAllDocuments(school);

    expect(await sendRequest(operation)).toEqual(firstResult);
    expect(await readAllDocuments(school)).toEqual(documents);
  });

  it('succeeds twice and applies once when both attempts are concurrent', async () => {
    const [firstResult, secondResult] = await Promise.all([sendRequest('extendBooking'), sendRequest('extendBooking')]);

    expect(secondResult).toEqual(firstResult);
    expect((await listEvents(school, firstResult.bookingId)).filter(({ kind }) => kind === 'extended')).toHaveLength(1);
  });

  it("does not undo another member's later edit", async () => {
    await sendRequest('setAccountNo');
    await school.callOperation(admin, 'setAccountNo', { ...inputs.setAccountNo, billingAccountNo: '777' });

    await sendRequest('setAccountNo');

    expect(await school.readRecord('members', fixture.pilot.id)).toMatchObject({ billingAccountNo: '777' });
  });
});

describe('a request id that was used before', () => {
  it('is refused for another operation', async () => {
    const { bookingId } = await sendRequest('createBooking');

    expect(await getErrorCode(sendRequest('cancelBooking', { bookingId, reason: 'other' }))).toBe('request_id_reused');
  });

  it.each(['createBooking', 'createSeries'])('is refused for another input of %s', async (operation) => {
    await sendRequest(operation);

    const otherInput = { ...inputs[operation], ...school.getInterval('14:00', '15:00', 2) };
    expect(await getErrorCode(sendRequest(operation, otherInput))).toBe('request_id_reused');
  });

  it('is refused for another member', async () => {
    await sendRequest('reportSquawk');

    expect(await getErrorCode(sendRequest('reportSquawk', inputs.reportSquawk, fixture.pilot))).toBe(
      'request_id_reused',
    );
  });

  it('is refused when only its record remains', async () => {
    requestId = inputs.cancelBooking.bookingId;

    expect(await getErrorCode(sendRequest('cancelBooking'))).toBe('request_id_reused');
  });
});

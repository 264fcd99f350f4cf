import { ApiError } from '../api/ApiError';
import { Submission } from '../Submission';

function createRequest(...outcomes) {
  const calls = [];
  async function sendRequest({ requestIds }, input) {
    calls.push({ requestIds, input });
    const code = outcomes.shift();
    if (code) {
      throw new ApiError(code);
    }
    return `result of ${input}`;
  }
  const submission = new Submission();
  return { calls, submit: (input) => submission.send(sendRequest, {}, input).catch(({ code }) => code) };
}

it.each([
  ['timeout', true],
  ['internal', true],
  ['slot_taken', false],
  [null, false],
])('after the outcome %s, keeps its request ids: %s', async (code, expected) => {
  const { calls, submit } = createRequest(code);

  await submit('first');
  await submit('first');

  expect(calls[1].requestIds === calls[0].requestIds).toBe(expected);
});

it('returns the earlier attempt when the server has committed that one', async () => {
  const { submit } = createRequest('timeout', 'request_id_reused');
  await submit('first');

  expect(await submit('second')).toEqual({ result: 'result of first', input: 'first' });
});

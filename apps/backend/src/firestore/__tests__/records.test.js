import { setUpServices } from '../../../test/scenario.js';
import { runTransaction } from '../records.js';

const ABORTED_STATUS = 10;
const SDK_DEFAULT_ATTEMPT_COUNT = 5;

const services = setUpServices();

describe('runTransaction', () => {
  it("repeats an aborted transaction beyond the SDK's default attempt count", async () => {
    let attemptCount = 0;

    await runTransaction(services, async () => {
      attemptCount += 1;
      if (attemptCount <= SDK_DEFAULT_ATTEMPT_COUNT) {
        throw Object.assign(new Error('Transaction lock timeout.'), { code: ABORTED_STATUS });
      }
    });

    expect(attemptCount).toBe(SDK_DEFAULT_ATTEMPT_COUNT + 1);
  });
});

import { vi } from 'vitest';
import { enqueueDelivery } from '../enqueueDelivery.js';

const change = { orgId: 'org', bookingId: 'booking', after: { taskId: 'task' } };

function buildFailingQueue(code) {
  return { enqueue: () => Promise.reject(Object.assign(new Error('Enqueue failed'), { code })) };
}

describe('enqueueDelivery', () => {
  it('enqueues once for a taskId', async () => {
    const billingQueue = { enqueue: vi.fn() };

    await enqueueDelivery({ billingQueue }, change);
    await enqueueDelivery({ billingQueue }, { ...change, before: change.after });

    expect(billingQueue.enqueue.mock.calls).toEqual([
      [{ orgId: 'org', bookingId: 'booking', taskId: 'task' }, { id: 'task' }],
    ]);
  });

  it('ignores a task that already exists', async () => {
    await expect(
      enqueueDelivery({ billingQueue: buildFailingQueue('functions/task-already-exists') }, change),
    ).resolves.toBeUndefined();
  });

  it('throws any other error so that the trigger retries', async () => {
    await expect(
      enqueueDelivery({ billingQueue: buildFailingQueue('functions/internal-error') }, change),
    ).rejects.toThrow('Enqueue failed');
  });
});

/** Enqueues one task for each new `taskId` of a delivery. Cloud Tasks rejects the id when the event is repeated. */
export async function enqueueDelivery({ billingQueue }, { orgId, bookingId, before, after }) {
  if (!after || after.taskId === before?.taskId) {
    return;
  }
  try {
    await billingQueue.enqueue({ orgId, bookingId, taskId: after.taskId }, { id: after.taskId });
  } catch (error) {
    if (error.code !== 'functions/task-already-exists') {
      throw error;
    }
  }
}

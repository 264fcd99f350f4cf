import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Has the system run `runRefresh` from time to time. Call it as the bundle loads, because such a run renders nothing. */
export function registerRefresh(runRefresh) {
  defineTask(TASK_NAME, async () => {
    try {
      await runRefresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background refresh failed: ${error.message}`);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

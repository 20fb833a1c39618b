import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'chalkline.sync';
/** Android's lower limit. Both systems may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

export interface BackgroundTaskService {
  /** Asks the system to run `task` periodically. Call it while the bundle is first evaluated. */
  register(task: () => Promise<void>): Promise<void>;
}

export const backgroundTask: BackgroundTaskService = {
  register(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};

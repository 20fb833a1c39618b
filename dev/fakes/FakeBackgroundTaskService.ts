import type { BackgroundTaskService } from '../../src/services/backgroundTask';

export class FakeBackgroundTaskService implements BackgroundTaskService {
  /** Runs the registered task, as the system would. */
  runTask: () => Promise<void> = () => Promise.reject(new Error('No task is registered.'));

  async register(task: () => Promise<void>): Promise<void> {
    this.runTask = task;
  }
}

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'vmm-sync';
// The shortest that either system allows. The default is 12 hours.
const INTERVAL_MINUTES = 15;

export const hasBackgroundSync = true;

export function defineBackgroundSync(run) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, async () => ((await run()) ? Success : Failed));
}

export const scheduleBackgroundSync = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

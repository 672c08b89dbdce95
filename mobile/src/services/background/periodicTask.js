import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK = "family-planner-wake-up";
// The shortest that either system accepts. Both run it far less often when they see fit.
const INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: a task that is not defined by then gets unregistered. */
export function definePeriodicTask(run) {
  TaskManager.defineTask(TASK, async () => {
    await run();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const startPeriodicTask = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

export const stopPeriodicTask = () => BackgroundTask.unregisterTaskAsync(TASK);

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { catchUp } from './catchUp';

const TASK = 'catch-up';
/** The least that Android allows. Either system may run it far less often, or never. */
const EVERY_MINUTES = 15;

TaskManager.defineTask(TASK, () =>
  catchUp().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

export const startBackgroundRefresh = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });

export const stopBackgroundRefresh = () => BackgroundTask.unregisterTaskAsync(TASK);

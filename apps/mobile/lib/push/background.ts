// A closed app's source of news. The system runs it when it sees fit, with no screen and no React.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { checkForNews } from './index';
import { allRung } from './ringing';

const TASK = 'check-for-news';
const SHORTEST_INTERVAL_MINUTES = 15;

defineTask(TASK, () =>
  checkForNews()
    .then(allRung)
    .then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
);

export function checkWhileClosed(wanted: boolean): Promise<void> {
  return wanted
    ? registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}

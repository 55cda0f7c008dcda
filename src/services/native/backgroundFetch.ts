import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch} from '../types';

const config = {
  // Minutes. Neither system accepts less, and either may wait much longer.
  minimumFetchInterval: 15,
  // The remaining options apply to Android.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
};

// The system gives less background time to an app that leaves a task unfinished.
function finishTask(taskId: string) {
  NativeBackgroundFetch.finish(taskId);
}

export const backgroundFetch: BackgroundFetch = {
  scheduleTask(task) {
    const runTask = (taskId: string) => task().finally(() => finishTask(taskId));

    NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    // It rejects when the user has turned off Background App Refresh on iOS.
    NativeBackgroundFetch.configure(config, runTask, finishTask).catch(status =>
      console.warn('Background fetch is unavailable', status),
    );
  },
};

import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch } from '../backgroundFetch';

/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

export const backgroundFetch: BackgroundFetch = {
  async registerTask(task) {
    // configure rejects when the user has turned off Background App Refresh.
    const status = await NativeBackgroundFetch.status();
    if (status !== NativeBackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        // Android only: keeps the schedule after the app closes or the phone restarts.
        enableHeadless: true,
        stopOnTerminate: false,
        startOnBoot: true,
      },
      // The system throttles an app that leaves a task unfinished.
      taskId => task().finally(() => NativeBackgroundFetch.finish(taskId)),
      timedOutTaskId => NativeBackgroundFetch.finish(timedOutTaskId),
    );
  },
};

/** Android runs task, without mounting the app, for a fetch that is granted after the app has closed. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (!timeout) {
      // The next fetch is the retry.
      await task().catch(() => undefined);
    }
    NativeBackgroundFetch.finish(taskId);
  });
}

import type { BackgroundFetch } from '../../platform/backgroundFetch';

let registeredTask: (() => Promise<void>) | null = null;

export const backgroundFetch: BackgroundFetch = {
  async registerTask(task) {
    registeredTask = task;
  },
};

/** Grants the app background time, as the system would. */
export async function runBackgroundTask(): Promise<void> {
  if (registeredTask === null) {
    throw new Error('The app has registered no background task');
  }
  await registeredTask();
}

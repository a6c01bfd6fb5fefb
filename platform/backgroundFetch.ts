export interface BackgroundFetch {
  /** Runs task whenever the system grants the app background time. */
  registerTask(task: () => Promise<void>): Promise<void>;
}

export interface Links {
  /** Resolves the link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  /** Opens url outside the app. */
  openUrl(url: string): Promise<void>;
}

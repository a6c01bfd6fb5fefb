export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The houselights:// link that pressing the notification opens. */
  url: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (url: string) => void): () => void;
}

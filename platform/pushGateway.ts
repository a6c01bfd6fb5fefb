import type { Notification } from '../api/generated';

export type PushMessage = Notification;

/** A message counts as delivered when the handler resolves. */
export type PushHandler = (message: PushMessage) => Promise<void>;

/** Carries one signed-in account's notifications to this installation. */
export interface PushGateway {
  /** Ties the installation's token to the account. */
  register(token: string): Promise<void>;
  /** Removes the registered token. */
  unregister(): Promise<void>;
  /** Passes each message to handler once. Returns the unsubscribe function. */
  onMessage(handler: PushHandler): () => void;
}

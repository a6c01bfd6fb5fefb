/** Holds the session token in the system's secure storage. */
export interface Keychain {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

import type { Account as User } from '../api/generated';
import type { PlatformAdapters } from '../platform/adapters';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { parseStoredJson } from './storedJson';

export type Session =
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'awaitingCode'; email: string; sentAt: string }
  | { status: 'signedIn'; user: User };

export type ThemePreference = 'dark' | 'light' | 'system';

export interface Settings {
  themePreference: ThemePreference;
  areNotificationsEnabled: boolean;
  pendingInviteToken: string | null;
  hasSeenHandlePrompt: boolean;
}

export interface DeviceState {
  session: Session;
  /** Set exactly when session.status is 'signedIn'. */
  token: string | null;
  settings: Settings;
}

export const DEFAULT_SETTINGS: Settings = {
  themePreference: 'dark',
  areNotificationsEnabled: true,
  pendingInviteToken: null,
  hasSeenHandlePrompt: false,
};

export const SIGNED_OUT: Session = { status: 'signedOut', hasExpired: false };
export const EXPIRED: Session = { status: 'signedOut', hasExpired: true };

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'device/formatVersion';
const SESSION_KEY = 'device/session';
const SETTINGS_KEY = 'device/settings';

/** Rejects when storage cannot be read or its format is unknown. */
export async function loadDeviceState({
  storage,
  keychain,
}: PlatformAdapters): Promise<DeviceState> {
  const texts = await storage.getMany([
    FORMAT_VERSION_KEY,
    SESSION_KEY,
    SETTINGS_KEY,
  ]);
  const formatVersion = texts[FORMAT_VERSION_KEY] ?? null;
  if (formatVersion === null) {
    await storage.setMany({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  } else if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `storage format version must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }

  const settings = {
    ...DEFAULT_SETTINGS,
    ...parseStoredJson<Settings>(texts[SETTINGS_KEY]),
  };
  const session = parseStoredJson<Session>(texts[SESSION_KEY]);
  // The iOS keychain outlives an uninstall, so a token counts only beside a stored session.
  if (session?.status !== 'signedIn') {
    return {
      session: session?.status ? session : SIGNED_OUT,
      token: null,
      settings,
    };
  }
  // A keychain that stays unreadable must not lock the user out; signing in again loses nothing.
  const token = await keychain.readToken().catch(() => null);
  return { session: token === null ? EXPIRED : session, token, settings };
}

export function writeSession(
  storage: KeyValueStorage,
  session: Session,
): Promise<void> {
  return storage.setMany({ [SESSION_KEY]: JSON.stringify(session) });
}

export function writeSettings(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<void> {
  return storage.setMany({ [SETTINGS_KEY]: JSON.stringify(settings) });
}

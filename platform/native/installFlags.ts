import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** A fact about this installation. Uninstalling the app clears it; signing out does not. */
type InstallFlag = 'hasWrittenToken' | 'hasRequestedNotifications';

const database = createAsyncStorage('install');

export async function hasInstallFlag(flag: InstallFlag): Promise<boolean> {
  return (await database.getItem(flag)) !== null;
}

export function setInstallFlag(flag: InstallFlag): Promise<void> {
  return database.setItem(flag, 'true');
}

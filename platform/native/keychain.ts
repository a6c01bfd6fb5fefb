import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';
import { hasInstallFlag, setInstallFlag } from './installFlags';

const service = 'app.houselights.session';

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service });
}

export const keychain: Keychain = {
  async readToken() {
    // iOS keeps keychain items after an uninstall, but a new installation starts signed out.
    if (!(await hasInstallFlag('hasWrittenToken'))) {
      await deleteToken();
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      // Readable during a background fetch, and never restored onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused the token for service ${service}`);
    }
    await setInstallFlag('hasWrittenToken');
  },

  deleteToken,
};

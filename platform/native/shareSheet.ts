import { copyFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share, { Social } from 'react-native-share';
import type { LocalFile } from '../files';
import type { ShareSheet } from '../shareSheet';
import {
  CACHE_DIRECTORY,
  toFileUri,
  toPath,
  writeAtomically,
} from './fileSystem';

const SHARE_DIRECTORY = `${CACHE_DIRECTORY}/shared`;

/**
 * Android can share only files in the cache, and both systems take the
 * displayed name from the path.
 */
async function copyToShareDirectory({ uri, name }: LocalFile): Promise<string> {
  const path = `${SHARE_DIRECTORY}/${name.replace(/\//g, '-')}`;
  await writeAtomically(path, temporaryPath =>
    uri.startsWith('data:')
      ? writeFile(temporaryPath, uri.slice(uri.indexOf(',') + 1), 'base64')
      : copyFile(toPath(uri), temporaryPath),
  );
  return toFileUri(path);
}

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    await Share.open({
      url: await copyToShareDirectory(file),
      type: file.mimeType,
      failOnCancel: false,
    });
  },

  async composeSms(message) {
    try {
      await Share.shareSingle({ social: Social.Sms, message, recipient: '' });
    } catch {
      // The device cannot send texts, so the user chooses another app.
      await Share.open({ message, failOnCancel: false });
    }
  },
};

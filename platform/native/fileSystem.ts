import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/files`;
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme of a URI, but does not decode its escapes. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Calls write with a temporary path, so that path never holds an incomplete file. */
export async function writeAtomically(
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${path}.partial`;
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  // iOS refuses to copy or move a file onto an existing one.
  await deleteIfExists(temporaryPath);
  try {
    await write(temporaryPath);
    await deleteIfExists(path);
    await moveFile(temporaryPath, path);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

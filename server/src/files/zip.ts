import { buffer } from 'node:stream/consumers';
import yauzl, { type Entry } from 'yauzl';

export interface ZipArchive extends Disposable {
  entries: Map<string, Entry>;
  /** Rejects as soon as the entry inflates past its declared uncompressedSize. */
  readEntry(entry: Entry): Promise<Buffer>;
}

export class CorruptZipError extends Error {
  constructor(cause: unknown) {
    super('the zip archive cannot be read', { cause });
  }
}

export class ExpansionLimitError extends Error {}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

export function hasZipSignature(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Reads the directory of the zip at path. Nothing is inflated until readEntry. */
export async function openZip(
  path: string,
  maxEntryCount: number,
): Promise<ZipArchive> {
  const zipFile = await yauzl
    .openPromise(path, { autoClose: false })
    .catch(throwCorruptZipError);
  try {
    if (zipFile.entryCount > maxEntryCount) {
      throw new ExpansionLimitError(
        `entryCount must be at most ${maxEntryCount}, received ${zipFile.entryCount}`,
      );
    }
    const entries = await Array.fromAsync(zipFile.eachEntry()).catch(
      throwCorruptZipError,
    );
    const entriesByName = new Map(
      entries.map(entry => [entry.fileName, entry]),
    );
    // A repeated name would hide an entry from size checks.
    if (entriesByName.size < entries.length) {
      throwCorruptZipError('an entry name is repeated');
    }
    return {
      entries: entriesByName,
      readEntry: entry =>
        zipFile
          .openReadStreamPromise(entry)
          .then(buffer)
          .catch(throwCorruptZipError),
      [Symbol.dispose]: () => zipFile.close(),
    };
  } catch (error) {
    zipFile.close();
    throw error;
  }
}

export function getExpandedByteCount(archive: ZipArchive): number {
  return archive.entries
    .values()
    .reduce((sum, entry) => sum + entry.uncompressedSize, 0);
}

/** An error with a syscall is the disk's, not the archive's, and is rethrown. */
export function throwCorruptZipError(cause: unknown): never {
  if (cause instanceof Error && 'syscall' in cause) {
    throw cause;
  }
  throw new CorruptZipError(cause);
}

import type { Entry } from 'yauzl';
import { decodeText } from '../../../files/decodeText.ts';
import {
  ExpansionLimitError,
  getExpandedByteCount,
  openZip,
  throwCorruptZipError,
  type ZipArchive,
} from '../../../files/zip.ts';
import { ApiError } from '../../../http/errors.ts';
import { createFileSizeError } from '../../../http/upload.ts';
import {
  EXPORT_VERSION,
  exportDocumentSchema,
  JSON_FILE_NAME,
} from '../../exports/format.ts';
import { MAX_PHOTO_BYTES } from '../../media/storage.ts';
import { createShowReport, type ParsedRows } from '../draftShow.ts';
import {
  createRowLimitError,
  MAX_EXPANDED_BYTES,
  MAX_EXPORT_ZIP_BYTES,
  MAX_ROW_COUNT,
} from '../limits.ts';
import { parseExportedShows } from './parseExport.ts';

/** A photo a show, and macOS adds a metadata entry to each when it compresses a directory. */
const MAX_ENTRY_COUNT = MAX_ROW_COUNT * 2 + 100;

export function openUploadedZip(path: string): Promise<ZipArchive> {
  return openZip(path, MAX_ENTRY_COUNT);
}

/** An export that was unpacked and compressed again has its files inside a directory. */
export function findExportDocument(archive: ZipArchive): Entry | undefined {
  return archive.entries
    .values()
    .find(entry => entry.fileName.split('/').at(-1) === JSON_FILE_NAME);
}

/** Reads the shows; each photoFile of the result names an entry of archive. */
export async function readExportZip(
  archive: ZipArchive,
  documentEntry: Entry,
): Promise<ParsedRows> {
  if (
    getExpandedByteCount(archive) >
    MAX_EXPORT_ZIP_BYTES + MAX_EXPANDED_BYTES
  ) {
    throw createFileSizeError(MAX_EXPORT_ZIP_BYTES);
  }
  if (documentEntry.uncompressedSize > MAX_EXPANDED_BYTES) {
    throw new ExpansionLimitError(
      `${JSON_FILE_NAME} must expand to at most ${MAX_EXPANDED_BYTES} bytes, received ${documentEntry.uncompressedSize}`,
    );
  }
  const { version, shows } = await archive
    .readEntry(documentEntry)
    .then(bytes => exportDocumentSchema.parse(JSON.parse(decodeText(bytes))))
    .catch(throwCorruptZipError);
  if (version > EXPORT_VERSION) {
    throw new ApiError(
      422,
      'export_too_new',
      `version must be at most ${EXPORT_VERSION}, received ${version}`,
    );
  }
  if (shows.length > MAX_ROW_COUNT) {
    throw createRowLimitError();
  }

  const rows = parseExportedShows(
    shows.map(value => ({ lineNumber: null, value })),
  );
  const directory = documentEntry.fileName.slice(0, -JSON_FILE_NAME.length);
  for (const show of rows.shows) {
    if (show.restored?.photoFile) {
      const entry = archive.entries.get(directory + show.restored.photoFile);
      const isUsable = entry && entry.uncompressedSize <= MAX_PHOTO_BYTES;
      if (!isUsable) {
        rows.warnings.push(
          createShowReport(show, 'photo_missing', show.restored.photoFile),
        );
      }
      show.restored.photoFile = isUsable ? entry.fileName : null;
    }
  }
  return rows;
}

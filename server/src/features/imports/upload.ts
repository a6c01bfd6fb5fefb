import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import querystring from 'node:querystring';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { Config } from '../../config.ts';
import { ApiError, ValidationError } from '../../http/errors.ts';
import { createFileSizeError } from '../../http/upload.ts';
import { readCellLine } from './history/cells.ts';
import { MAX_EXPORT_ZIP_BYTES, MAX_FILE_BYTES } from './limits.ts';

/** What the multipart envelope adds to the file's size. */
const MAX_ENVELOPE_BYTES = 16_384;
const MAX_FILE_NAME_LENGTH = 200;

/** An upload waits here between its preview and its confirmation, where every instance can read it. */
export function getUploadPath(config: Config, importId: string): string {
  return path.join(getUploadDirectory(config), importId);
}

/** Streams the multipart field `file` to disk, and returns the name that the user gave it. */
export async function receiveUpload(
  config: Config,
  importId: string,
  request: Request,
  response: Response,
): Promise<string> {
  const declaredByteCount = Number(request.get('Content-Length') ?? 0);
  const parser = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_EXPORT_ZIP_BYTES, files: 1, fields: 20 },
    storage: multer.diskStorage({
      destination: getUploadDirectory(config),
      filename: (_request, _file, callback) => callback(null, importId),
    }),
    fileFilter(_request, file, callback) {
      const isZip =
        /\.zip$/i.test(file.originalname) ||
        file.mimetype === 'application/zip';
      const maxBytes = isZip ? MAX_EXPORT_ZIP_BYTES : MAX_FILE_BYTES;
      if (declaredByteCount > maxBytes + MAX_ENVELOPE_BYTES) {
        callback(createFileSizeError(maxBytes));
      } else {
        callback(null, true);
      }
    },
  });
  await promisify(parser.single('file'))(request, response).catch(
    throwUploadError,
  );
  if (!request.file) {
    throw new ValidationError('file', 'is required, as multipart/form-data');
  }
  // React Native percent-encodes the name. unescape leaves a stray "%" as it is.
  const name = querystring.unescape(request.file.originalname);
  return readCellLine(name.slice(0, MAX_FILE_NAME_LENGTH).toWellFormed());
}

export async function deleteUpload(
  config: Config,
  importId: string,
): Promise<void> {
  await rm(getUploadPath(config, importId), { force: true });
}

/** Lists the import ids of the uploads that were last written before `time`. */
export async function listUploadsBefore(
  config: Config,
  time: Date,
): Promise<string[]> {
  const directory = getUploadDirectory(config);
  const importIds: string[] = [];
  for (const importId of await readdir(directory).catch(() => [])) {
    const stats = await stat(path.join(directory, importId)).catch(() => null);
    if (stats && stats.mtime < time) {
      importIds.push(importId);
    }
  }
  return importIds;
}

function getUploadDirectory(config: Config): string {
  return path.join(config.MEDIA_DIRECTORY, 'imports');
}

function throwUploadError(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw createFileSizeError(MAX_EXPORT_ZIP_BYTES);
  }
  // An error with a syscall is the disk's, not the client's.
  if (
    error instanceof ApiError ||
    (error instanceof Error && 'syscall' in error)
  ) {
    throw error;
  }
  throw new ValidationError('file', `malformed upload (${String(error)})`);
}

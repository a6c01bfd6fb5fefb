import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, ValidationError } from './errors.ts';

export interface UploadOptions {
  maxBytes: number;
  /** Leaves the body unread, for a handler that streams the file to disk and enforces maxBytes itself. */
  isStreamed?: boolean;
}

export interface UploadedFile {
  name: string;
  buffer: Buffer;
}

/** Buffers the multipart field `file`, and puts the text fields in `request.body`. */
export async function readUpload(
  request: Request,
  response: Response,
  { maxBytes }: UploadOptions,
): Promise<UploadedFile> {
  const parser = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 20 },
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw createFileSizeError(maxBytes);
    }
    throw new ValidationError('file', `malformed upload (${String(error)})`);
  }
  if (!request.file) {
    throw new ValidationError('file', 'is required, as multipart/form-data');
  }
  return { name: request.file.originalname, buffer: request.file.buffer };
}

export function createFileSizeError(maxBytes: number): ApiError {
  return new ApiError(
    413,
    'file_too_large',
    `file must be at most ${maxBytes / 2 ** 20} MB`,
    { maxBytes },
  );
}

import { ApiError } from '../../http/errors.ts';
import {
  readImportFile,
  type FileOptions,
  type ParsedSource,
} from './readFile.ts';

export interface ReadTask {
  path: string;
  options: FileOptions;
  currentYear: number;
}

/** An ApiError loses its class and fields between processes, so it is returned as data. */
export type ReadResult =
  | { source: ParsedSource }
  | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> };

/** The task that a worker of FileReaderPool runs. */
export async function runReadTask({
  path,
  options,
  currentYear,
}: ReadTask): Promise<ReadResult> {
  try {
    return { source: await readImportFile(path, options, currentYear) };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { status, code, message, details } = error;
    return { refusal: { status, code, message, details } };
  }
}

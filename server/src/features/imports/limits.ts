import { ApiError } from '../../http/errors.ts';

const MEGABYTE = 2 ** 20;

export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_EXPORT_ZIP_BYTES = 2048 * MEGABYTE;
/** What a workbook, or an export's JSON, may inflate to. */
export const MAX_EXPANDED_BYTES = 64 * MEGABYTE;
export const MAX_WORKBOOK_CELL_COUNT = 5_000_000;
export const MAX_ROW_COUNT = 20_000;

export function createRowLimitError(): ApiError {
  return new ApiError(
    413,
    'too_many_rows',
    `file must have at most ${MAX_ROW_COUNT} rows`,
    {
      maxRowCount: MAX_ROW_COUNT,
    },
  );
}

import type { LocalFile } from './files';

/** Each method resolves when the sheet closes, also when the user cancels it. */
export interface ShareSheet {
  /** file.uri is a file URI or a data URI. */
  shareFile(file: LocalFile): Promise<void>;
  composeSms(message: string): Promise<void>;
}

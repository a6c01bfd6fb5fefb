import type { LocalFile } from './files';

export interface PickedDocument extends LocalFile {
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

import type { LocalFile } from './files';

export type DocumentKind = 'history' | 'schedule';

export interface PickedDocument extends LocalFile {
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
}

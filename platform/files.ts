export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  /** The file name in the cache. Different content must have a different name. */
  cacheName: string;
}

/**
 * Files in the app's own directories. Callers store names, not URIs, because
 * the iOS container path changes with each app update.
 */
export interface Files {
  /** Copies the file at sourceUri into durable storage. */
  storeFile(sourceUri: string, name: string): Promise<void>;
  /** Resolves null when no stored file has that name. */
  getStoredFileUri(name: string): Promise<string | null>;
  /** Does nothing when no stored file has that name. */
  deleteStoredFile(name: string): Promise<void>;
  /** Resolves the URI of the cached copy, and downloads the file first if it is not cached. */
  getCachedFileUri(file: RemoteFile): Promise<string>;
  /** Does nothing when no cached file has that name. */
  deleteCachedFile(cacheName: string): Promise<void>;
  clearCache(): Promise<void>;
  /** Builds a multipart body with the file in the field "file". */
  createUploadBody(file: LocalFile): Promise<FormData>;
}

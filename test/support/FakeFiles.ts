import type { Files, LocalFile, RemoteFile } from '../../platform/files';

/** A stored or cached file is represented by the URI that it was copied from. */
export class FakeFiles implements Files {
  readonly storedFiles = new Map<string, string>();
  readonly cachedFiles = new Map<string, string>();
  canDownload = true;

  async storeFile(sourceUri: string, name: string): Promise<void> {
    this.storedFiles.set(name, sourceUri);
  }

  async getStoredFileUri(name: string): Promise<string | null> {
    return this.storedFiles.has(name) ? `file:///stored/${name}` : null;
  }

  async deleteStoredFile(name: string): Promise<void> {
    this.storedFiles.delete(name);
  }

  async getCachedFileUri({ url, cacheName }: RemoteFile): Promise<string> {
    if (!this.cachedFiles.has(cacheName) && !this.canDownload) {
      throw new Error(`download of ${url} failed`);
    }
    this.cachedFiles.set(cacheName, url);
    return `file:///cached/${cacheName}`;
  }

  async deleteCachedFile(cacheName: string): Promise<void> {
    this.cachedFiles.delete(cacheName);
  }

  async clearCache(): Promise<void> {
    this.cachedFiles.clear();
  }

  async createUploadBody(file: LocalFile): Promise<FormData> {
    const body = new FormData();
    body.append('file', file.uri);
    return body;
  }
}

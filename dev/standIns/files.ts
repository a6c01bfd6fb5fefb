import { clear, createStore, del, get, set } from 'idb-keyval';
import type { Files } from '../../platform/files';
import { fetchBlob } from './fetchBlob';

interface Directory {
  write(name: string, content: Blob): Promise<string>;
  getUri(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** Keeps files in IndexedDB. A file's URI is an object URL, which stays the same until the page reloads. */
function createDirectory(databaseName: string): Directory {
  const store = createStore(databaseName, 'files');
  const urisByName = new Map<string, string>();

  function createUri(name: string, content: Blob): string {
    const uri = URL.createObjectURL(content);
    urisByName.set(name, uri);
    return uri;
  }

  return {
    async write(name, content) {
      await set(name, content, store);
      return createUri(name, content);
    },
    async getUri(name) {
      const content = await get<Blob>(name, store);
      return content
        ? (urisByName.get(name) ?? createUri(name, content))
        : null;
    },
    remove: name => del(name, store),
    removeAll: () => clear(store),
  };
}

const documents = createDirectory('documents');
const cache = createDirectory('cache');

export const files: Files = {
  async storeFile(sourceUri, name) {
    await documents.write(name, await fetchBlob(sourceUri));
  },
  getStoredFileUri: documents.getUri,
  deleteStoredFile: documents.remove,
  async getCachedFileUri({ url, headers, cacheName }) {
    const cachedUri = await cache.getUri(cacheName);
    return cachedUri ?? cache.write(cacheName, await fetchBlob(url, headers));
  },
  deleteCachedFile: cache.remove,
  clearCache: cache.removeAll,
  async createUploadBody({ uri, name, mimeType }) {
    const body = new FormData();
    const content = await fetchBlob(uri);
    body.append('file', new File([content], name, { type: mimeType }));
    return body;
  },
};

import { downloadFile } from '@dr.pogodin/react-native-fs';
import { files } from './files';

const mockContentsByPath = new Map();

// Like iOS, this file system refuses to overwrite a file and to delete a missing one.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = root =>
    [...mockContentsByPath.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );
  const copyFile = async (source, destination) => {
    if (
      !mockContentsByPath.has(source) ||
      mockContentsByPath.has(destination)
    ) {
      throw new Error(`Cannot copy ${source} to ${destination}`);
    }
    mockContentsByPath.set(destination, mockContentsByPath.get(source));
  };
  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    copyFile,
    downloadFile: jest.fn(),
    exists: async path => findPaths(path).length > 0,
    mkdir: async () => {},
    moveFile: async (source, destination) => {
      await copyFile(source, destination);
      mockContentsByPath.delete(source);
    },
    unlink: async root => {
      if (findPaths(root).length === 0) {
        throw new Error(`${root} does not exist`);
      }
      findPaths(root).forEach(path => mockContentsByPath.delete(path));
    },
  };
});

const REMOTE_FILE = {
  url: 'https://api.example/media/a',
  headers: { Authorization: 'Bearer token' },
  cacheName: 'a.jpg',
};

function mockDownload(settle) {
  downloadFile.mockImplementation(options => {
    mockContentsByPath.set(options.toFile, 'downloaded');
    return { promise: settle(options) };
  });
}

beforeEach(() => {
  mockContentsByPath.clear();
  downloadFile.mockReset();
  mockDownload(async () => ({ statusCode: 200 }));
});

describe('getCachedFileUri', () => {
  test('downloads the file with its headers', async () => {
    const uri = await files.getCachedFileUri(REMOTE_FILE);

    expect(uri).toBe('file:///cache/files/a.jpg');
    expect([...mockContentsByPath.keys()]).toEqual(['/cache/files/a.jpg']);
    expect(downloadFile.mock.calls[0][0].headers).toEqual(REMOTE_FILE.headers);
  });

  test('does not download a cached file', async () => {
    await files.getCachedFileUri(REMOTE_FILE);
    await files.getCachedFileUri(REMOTE_FILE);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('shares one download between concurrent calls', async () => {
    await Promise.all([
      files.getCachedFileUri(REMOTE_FILE),
      files.getCachedFileUri(REMOTE_FILE),
    ]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['status 401', async () => ({ statusCode: 401 })],
    ['connection reset', () => Promise.reject(new Error('connection reset'))],
    ['interrupted', options => new Promise(() => options.resumable())],
  ])('rejects and caches nothing: %s', async (message, settle) => {
    mockDownload(settle);

    await expect(files.getCachedFileUri(REMOTE_FILE)).rejects.toThrow(message);
    expect(mockContentsByPath.size).toBe(0);
  });

  test('downloads again after a failure', async () => {
    mockDownload(async () => ({ statusCode: 500 }));
    await expect(files.getCachedFileUri(REMOTE_FILE)).rejects.toThrow();
    mockDownload(async () => ({ statusCode: 200 }));

    await expect(files.getCachedFileUri(REMOTE_FILE)).resolves.toBe(
      'file:///cache/files/a.jpg',
    );
  });
});

describe('stored files', () => {
  const SOURCE_URI = 'file:///tmp/my%20photo.jpg';

  beforeEach(async () => {
    mockContentsByPath.set('/tmp/my photo.jpg', 'first');
    await files.storeFile(SOURCE_URI, 'a.jpg');
  });

  test('storeFile replaces a file of the same name', async () => {
    mockContentsByPath.set('/tmp/my photo.jpg', 'second');
    await files.storeFile(SOURCE_URI, 'a.jpg');

    expect(mockContentsByPath.get('/documents/files/a.jpg')).toBe('second');
  });

  test('a failed storeFile keeps the previous file', async () => {
    await expect(files.storeFile('file:///missing', 'a.jpg')).rejects.toThrow();

    expect(mockContentsByPath.get('/documents/files/a.jpg')).toBe('first');
  });

  test('clearCache deletes cached files only', async () => {
    await files.getCachedFileUri(REMOTE_FILE);
    await files.clearCache();

    expect(mockContentsByPath.has('/cache/files/a.jpg')).toBe(false);
    expect(await files.getStoredFileUri('a.jpg')).toBe(
      'file:///documents/files/a.jpg',
    );
  });

  test('deleteStoredFile is idempotent', async () => {
    await files.deleteStoredFile('a.jpg');
    await files.deleteStoredFile('a.jpg');

    expect(await files.getStoredFileUri('a.jpg')).toBeNull();
  });
});

test('createUploadBody rejects when the file is missing', async () => {
  const file = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

  await expect(files.createUploadBody(file)).rejects.toThrow('does not exist');
});

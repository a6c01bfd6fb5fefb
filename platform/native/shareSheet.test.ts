import { copyFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Sms: 'sms' },
}));

beforeEach(() => jest.clearAllMocks());

test('shares a data URI as a named file in the cache', async () => {
  await shareSheet.shareFile({
    uri: 'data:image/png;base64,AAAA',
    name: 'AC/DC #1.png',
    mimeType: 'image/png',
  });

  expect(writeFile).toHaveBeenCalledWith(expect.any(String), 'AAAA', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/files/shared/AC-DC%20%231.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('shares a copy of a file URI', async () => {
  await shareSheet.shareFile({
    uri: 'file:///documents/1234',
    name: 'export.zip',
    mimeType: 'application/zip',
  });

  expect(copyFile).toHaveBeenCalledWith('/documents/1234', expect.any(String));
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/files/shared/export.zip',
  );
});

test('opens the share sheet when the device cannot send texts', async () => {
  Share.shareSingle.mockRejectedValueOnce(new Error('not available'));

  await shareSheet.composeSms('Join me');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Join me',
    failOnCancel: false,
  });
});

import { hasInstallFlag, setInstallFlag } from './installFlags';
import { keychain } from './keychain';

let mockPassword;

jest.mock('./installFlags', () => ({
  hasInstallFlag: jest.fn(),
  setInstallFlag: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () =>
    mockPassword ? { password: mockPassword } : false,
  resetGenericPassword: async () => (mockPassword = undefined),
  setGenericPassword: async (_username, password) => (mockPassword = password),
}));

beforeEach(() => {
  mockPassword = undefined;
  hasInstallFlag.mockResolvedValue(false);
  setInstallFlag.mockImplementation(async () => {
    hasInstallFlag.mockResolvedValue(true);
  });
});

test('reads the written token', async () => {
  await keychain.writeToken('token');

  expect(await keychain.readToken()).toBe('token');
});

test('reads null after the token is deleted', async () => {
  await keychain.writeToken('token');
  await keychain.deleteToken();

  expect(await keychain.readToken()).toBeNull();
});

test('deletes the token of a previous installation', async () => {
  mockPassword = 'previous';

  expect(await keychain.readToken()).toBeNull();
  expect(mockPassword).toBeUndefined();
});

test('keeps the token when the install flag is unreadable', async () => {
  await keychain.writeToken('token');
  hasInstallFlag.mockRejectedValueOnce(new Error('database is locked'));

  await expect(keychain.readToken()).rejects.toThrow('database is locked');
  expect(await keychain.readToken()).toBe('token');
});

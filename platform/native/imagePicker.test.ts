import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ assets: [{ uri: 'file:///a' }] }, { status: 'picked', uri: 'file:///a' }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'others' }, { status: 'failed' }],
  [{ assets: [] }, { status: 'failed' }],
])('maps the response %j to %j', async (response, expectedResult) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual(expectedResult);
});

test('does not open the camera when iOS has blocked it', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('opens the library without a permission request', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await imagePicker.pickImage('library');

  expect(request).not.toHaveBeenCalled();
});

import NativeBackgroundFetch from 'react-native-background-fetch';
import { backgroundFetch, registerHeadlessTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));

beforeEach(() => jest.clearAllMocks());

test('finishes the system task when the task rejects', async () => {
  await backgroundFetch.registerTask(() =>
    Promise.reject(new Error('offline')),
  );
  const [, onEvent] = NativeBackgroundFetch.configure.mock.lastCall;

  await expect(onEvent('task')).rejects.toThrow('offline');
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('registers nothing when background refresh is denied', async () => {
  NativeBackgroundFetch.status.mockResolvedValueOnce(
    NativeBackgroundFetch.STATUS_DENIED,
  );

  await backgroundFetch.registerTask(jest.fn());

  expect(NativeBackgroundFetch.configure).not.toHaveBeenCalled();
});

test('finishes a headless task that rejects', async () => {
  registerHeadlessTask(() => Promise.reject(new Error('offline')));
  const [onEvent] = NativeBackgroundFetch.registerHeadlessTask.mock.lastCall;

  await onEvent({ taskId: 'task', timeout: false });

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('does not run the headless task for a timeout event', async () => {
  const task = jest.fn();
  registerHeadlessTask(task);
  const [onEvent] = NativeBackgroundFetch.registerHeadlessTask.mock.lastCall;

  await onEvent({ taskId: 'task', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

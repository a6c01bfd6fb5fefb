import { AppState } from 'react-native';
import { buildNewShow } from '../../test/support/buildShow';
import { createSyncFixture } from '../../test/support/createSyncFixture';
import { createShow } from '../shows/thunks';
import { startSync } from './startSync';

let fixture;
let stopSync;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createSyncFixture();
  stopSync = startSync(fixture.store);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopSync());

async function logShow() {
  await fixture.store.dispatch(createShow(buildNewShow()));
  await jest.advanceTimersByTimeAsync(0);
}

it('syncs after an edit', async () => {
  await logShow();

  expect(fixture.server.shows.size).toBe(1);
});

it('waits while offline and syncs on reconnection', async () => {
  fixture.platform.networkStatus.setOnline(false);
  await logShow();
  expect(fixture.server.shows.size).toBe(0);

  fixture.platform.networkStatus.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(fixture.server.shows.size).toBe(1);
});

it('syncs on return to the foreground', async () => {
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  onChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(fixture.requests).toHaveLength(2);
});

it('doubles the delay between retries up to 5 minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptTimes = [];
  fixture.network.handleRequest = () => {
    attemptTimes.push(Date.now());
    return null;
  };
  await logShow();

  await jest.advanceTimersByTimeAsync(1_200_000);
  jest.mocked(Math.random).mockRestore();

  const delays = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('sends nothing after it is stopped', async () => {
  stopSync();

  await logShow();

  expect(fixture.requests).toHaveLength(1);
});

import { NavigationContainer } from '@react-navigation/native';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { SetTime } from '../../../components/festivals/SetTime';
import { PlatformContext } from '../../../platform/PlatformContext';
import { buildSchedule, buildSet } from '../../../test/support/buildFestival';
import { buildShow } from '../../../test/support/buildShow';
import {
  createErrorResponse,
  createTestStore,
} from '../../../test/support/createTestStore';
import { darkTheme } from '../../../theme/themes';
import { FestivalScheduleScreen } from './FestivalScheduleScreen';

// Every render of a row renders its SetTime, so this mock counts them.
jest.mock('../../../components/festivals/SetTime', () => ({
  SetTime: jest.fn(() => null),
}));

const SET_COUNT = 4082;
const SETS_PER_STAGE = 43;

// Each set of a stage has its own start time, and each name has three-byte characters.
const SCHEDULE = buildSchedule(
  Array.from({ length: SET_COUNT }, (_, index) =>
    buildSet(`夜行バンド ${index}`, {
      stage: `Stage ${Math.floor(index / SETS_PER_STAGE)}`,
      startTime: `20:${String(index % SETS_PER_STAGE).padStart(2, '0')}`,
    }),
  ),
);

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-08-01T12:00Z') }));
afterEach(() => jest.useRealTimers());

function serveSchedule({ url }) {
  return { body: url.endsWith('/sets') ? SCHEDULE : { friends: [] } };
}

function renderScreen({ store, platform }) {
  return render(
    <PlatformContext value={platform}>
      <Provider store={store}>
        <ThemeProvider theme={darkTheme}>
          <NavigationContainer>
            <FestivalScheduleScreen
              route={{ params: { editionId: SCHEDULE.edition.id } }}
            />
          </NavigationContainer>
        </ThemeProvider>
      </Provider>
    </PlatformContext>,
  );
}

async function openSchedule(options = {}) {
  const device = await createTestStore({
    handleRequest: serveSchedule,
    ...options,
  });
  await renderScreen(device);
  await screen.findAllByRole('checkbox');
  return device;
}

const getSet = index =>
  screen.getByRole('checkbox', { name: new RegExp(`バンド ${index},`) });

it('mounts a bounded number of rows', async () => {
  await openSchedule();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

it('renders only the circled row again', async () => {
  await openSchedule();
  SetTime.mockClear();

  await fireEvent.press(getSet(2));
  await screen.findByText('1 set circled');

  expect(getSet(2)).toBeChecked();
  expect(new Set(SetTime.mock.calls.map(([props]) => props.startTime))).toEqual(
    new Set(['20:02']),
  );
});

it('stores the schedule in values of at most 500 kB', async () => {
  const { platform } = await openSchedule();
  const listByteCounts = () =>
    [...platform.storage.values.values()].map(value =>
      Buffer.byteLength(value),
    );

  await waitFor(() =>
    expect(
      listByteCounts().reduce((sum, count) => sum + count),
    ).toBeGreaterThan(1_000_000),
  );
  expect(Math.max(...listByteCounts())).toBeLessThanOrEqual(500_000);
});

it('shows the saved schedule after a restart when requests fail', async () => {
  const handleRequest = jest.fn(serveSchedule);
  const device = await openSchedule({ handleRequest });
  await screen.unmount();
  handleRequest.mockReturnValue(null);

  await renderScreen({ ...device, store: await device.restart() });

  expect(
    await screen.findByText('Can’t connect. Showing the saved schedule.'),
  ).toBeOnTheScreen();
  expect(getSet(0)).toBeOnTheScreen();
});

it('ignores a second tap while the ticket is being stored', async () => {
  const { platform } = await openSchedule();
  const write = Promise.withResolvers();
  jest.spyOn(platform.storage, 'setMany').mockReturnValueOnce(write.promise);

  await fireEvent.press(getSet(0));
  await fireEvent.press(getSet(0));
  write.resolve();
  await screen.findByText('1 set circled');

  expect(screen.queryByText('Already in your archive.')).toBeNull();
});

it('offers the existing ticket when the set was logged manually', async () => {
  const { artistName, date } = SCHEDULE.sets[0];
  const { venueName } = SCHEDULE.edition;
  await openSchedule({
    shows: [buildShow({ artistName, venueName, date, setlistId: null })],
  });

  await fireEvent.press(getSet(0));

  expect(await screen.findByText('Already in your archive.')).toBeOnTheScreen();
});

it('says that a removed festival is gone', async () => {
  await renderScreen(
    await createTestStore({
      handleRequest: () => createErrorResponse(404, 'not_found'),
    }),
  );
  expect(await screen.findByText('This festival is gone')).toBeOnTheScreen();
});

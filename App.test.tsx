import { render, screen, userEvent } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { App } from './App';
import { getNotificationLink } from './model/notifications/notificationTarget';
import { getTicketContent } from './model/ticket/ticketFacts';
import { buildNotification } from './test/support/buildNotification';
import { buildShow } from './test/support/buildShow';
import {
  createSignedInPlatform,
  TEST_CONFIG,
} from './test/support/createTestStore';

// A ticket calls getTicketContent once in each render.
jest.mock('./model/ticket/ticketFacts', () => {
  const original = jest.requireActual('./model/ticket/ticketFacts');
  return { ...original, getTicketContent: jest.fn(original.getTicketContent) };
});

// The app's client inherits this adapter, so no test opens a socket.
axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));

// RTK Query keeps an unused result for 60 seconds, on a timer that would keep Jest running.
jest.useFakeTimers();

const shows = ['Wilco', 'Mitski', 'Pulp'].map((artistName, index) =>
  buildShow({ artistName, date: `2022-09-1${index}` }),
);

async function createOfflinePlatform() {
  const platform = await createSignedInPlatform(shows);
  platform.networkStatus.setOnline(false);
  return platform;
}

async function openEditor(artistName: RegExp) {
  await render(
    <App platform={await createOfflinePlatform()} config={TEST_CONFIG} />,
  );
  await userEvent.press(
    await screen.findByRole('button', { name: artistName }),
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  jest.mocked(getTicketContent).mockClear();
}

function getRenderedShows() {
  return jest.mocked(getTicketContent).mock.calls.map(([show]) => show);
}

it("passes the theme's status bar style to the native screen", async () => {
  await render(
    <App platform={await createOfflinePlatform()} config={TEST_CONFIG} />,
  );
  await screen.findByRole('button', { name: /Wilco/ });

  const [nativeScreen] = screen.container.queryAll(
    ({ type }) => type === 'RNSScreen',
  );
  expect(nativeScreen.props.statusBarStyle).toBe('light');
});

it('renders no saved ticket while a review is typed', async () => {
  await openEditor(/Wilco/);

  await userEvent.type(screen.getByLabelText('Review'), 'Loud');

  expect(screen.getByText('4 / 500')).toBeOnTheScreen();
  expect(getRenderedShows().filter(show => 'id' in show)).toEqual([]);
});

it('renders only the edited ticket after a save', async () => {
  await openEditor(/Wilco/);

  await userEvent.press(screen.getByRole('radio', { name: '3 stars' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save ticket' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
  await screen.findByRole('button', { name: /Wilco.*3 of 4 stars/ });

  const artistNames = new Set(getRenderedShows().map(show => show.artistName));
  expect(artistNames).toEqual(new Set(['Wilco']));
});

it('opens the screen of the notification that launched the app', async () => {
  const platform = await createOfflinePlatform();
  const url = getNotificationLink(buildNotification({ refId: shows[0].id }));
  platform.localNotifications.subscribeToPresses = listener => {
    listener(url);
    return () => {};
  };

  await render(<App platform={platform} config={TEST_CONFIG} />);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

describe('after an error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('opens the diary when Try again follows a failed read of storage', async () => {
    const platform = await createOfflinePlatform();
    jest
      .spyOn(platform.storage, 'getMany')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await render(<App platform={platform} config={TEST_CONFIG} />);

    await userEvent.press(
      await screen.findByRole('button', { name: 'Try again' }),
    );

    expect(
      await screen.findByRole('button', { name: /Wilco/ }),
    ).toBeOnTheScreen();
  });

  it('shows the recovery screen when a component throws while rendering', async () => {
    const getContent = jest.mocked(getTicketContent).getMockImplementation();
    jest.mocked(getTicketContent).mockImplementation(() => {
      throw new Error('render failed');
    });

    await render(
      <App platform={await createOfflinePlatform()} config={TEST_CONFIG} />,
    );

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    jest.mocked(getTicketContent).mockImplementation(getContent);
  });
});

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { PHOTO_TIMEOUT_MS } from '../../components/share/useStoryPhotos';
import { PlatformContext } from '../../platform/PlatformContext';
import { buildShow } from '../../test/support/buildShow';
import { createTestStore } from '../../test/support/createTestStore';
import { lightTheme } from '../../theme/themes';
import { ShareImageScreen } from './ShareImageScreen';

const IMAGE_URI = 'data:image/png;base64,AAAA';
const HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openScreen(
  show,
  params = { kind: 'show', showId: show.id },
  canDownload = true,
) {
  const { store, platform } = await createTestStore({ shows: [show] });
  platform.files.canDownload = canDownload;
  const capturePng = jest
    .spyOn(platform.viewCapture, 'capturePng')
    .mockResolvedValue(IMAGE_URI);
  const shareFile = jest.spyOn(platform.shareSheet, 'shareFile');
  await render(
    <PlatformContext value={platform}>
      <Provider store={store}>
        <ThemeProvider theme={lightTheme}>
          <NavigationContainer>
            <ShareImageScreen route={{ params }} />
          </NavigationContainer>
        </ThemeProvider>
      </Provider>
    </PlatformContext>,
  );
  return { capturePng, shareFile };
}

function advanceTime(milliseconds = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function layOutCanvas() {
  await fireEvent(screen.getByTestId('story-canvas', HIDDEN), 'layout');
  await advanceTime();
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

it('previews a 1080 by 1920 image before it opens the share sheet', async () => {
  const { capturePng, shareFile } = await openScreen(buildShow());

  await layOutCanvas();

  expect(capturePng.mock.calls.map(([, size]) => size)).toEqual([
    { width: 1080, height: 1920 },
  ]);
  expect(
    screen.getByRole('img', { name: /^Preview. Phoebe Bridgers/ }),
  ).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

it('shares the previewed image', async () => {
  const { shareFile } = await openScreen(buildShow());
  await layOutCanvas();

  await pressButton('Share image');

  expect(shareFile).toHaveBeenCalledWith({
    uri: IMAGE_URI,
    name: 'houselights-show.png',
    mimeType: 'image/png',
  });
});

it('captures only after the photo has loaded', async () => {
  const { capturePng } = await openScreen(buildShow({ photoKey: 'key' }));
  await layOutCanvas();
  expect(capturePng).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId('photo-print', HIDDEN), 'load');
  await advanceTime();

  expect(capturePng).toHaveBeenCalledTimes(1);
});

it('reports a photo that cannot be downloaded and still offers the image', async () => {
  await openScreen(buildShow({ photoKey: 'key' }), { kind: 'archive' }, false);

  await layOutCanvas();

  expect(screen.getByText('1 photo couldn’t be loaded.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

it('leaves out a photo that exceeds the timeout', async () => {
  await openScreen(buildShow({ photoKey: 'key' }));
  await layOutCanvas();

  await advanceTime(PHOTO_TIMEOUT_MS);
  await advanceTime();

  expect(screen.getByText('1 photo couldn’t be loaded.')).toBeOnTheScreen();
});

it('does not share the previous image after the review is switched off', async () => {
  await openScreen(buildShow({ review: 'Unforgettable' }));
  await layOutCanvas();

  await fireEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  expect(screen.queryByText('“Unforgettable”', HIDDEN)).toBeNull();
});

it.each([
  ['followers', 1],
  ['private', 0],
])(
  'with %s visibility prints the review %i times by default',
  async (visibility, expectedCount) => {
    await openScreen(buildShow({ review: 'Unforgettable', visibility }));

    expect(screen.queryAllByText('“Unforgettable”', HIDDEN)).toHaveLength(
      expectedCount,
    );
  },
);

it('captures again on Retry after a failure', async () => {
  const { capturePng } = await openScreen(buildShow());
  capturePng.mockRejectedValueOnce(new Error('out of memory'));
  await layOutCanvas();

  await pressButton('Retry');
  await layOutCanvas();

  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

it('reports a share sheet that fails to open', async () => {
  const { shareFile } = await openScreen(buildShow());
  shareFile.mockRejectedValue(new Error('no space left'));
  await layOutCanvas();

  await pressButton('Share image');

  expect(
    screen.getByText('The image couldn’t be shared. Try again.'),
  ).toBeOnTheScreen();
});

it('explains why an archive of private shows has no image', async () => {
  await openScreen(buildShow({ visibility: 'private' }), { kind: 'archive' });

  expect(screen.getByText(/Shows marked “Only me”/)).toBeOnTheScreen();
});

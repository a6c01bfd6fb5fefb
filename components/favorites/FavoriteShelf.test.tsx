import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { FavoriteShelf } from './FavoriteShelf';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import { PlatformContext } from '../../platform/PlatformContext';
import { ToastProvider } from '../../primitives/Toast';
import { setFavorites } from '../../store/shows/thunks';
import { buildShow } from '../../test/support/buildShow';
import { createTestStore } from '../../test/support/createTestStore';
import { AppThemeProvider } from '../../theme/AppThemeProvider';

async function renderShelf() {
  const shows = ['Alvvays', 'Caribou'].map(artistName =>
    buildShow({ artistName }),
  );
  const { store, platform } = await createTestStore({ shows });
  await store.dispatch(setFavorites([shows[0].id, shows[1].id, null, null]));
  await render(
    <PlatformContext value={platform}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <AppThemeProvider>
            <ToastProvider>
              <NavigationContainer>
                <FavoriteShelf />
              </NavigationContainer>
            </ToastProvider>
          </AppThemeProvider>
        </GestureHandlerRootView>
      </Provider>
    </PlatformContext>,
  );
  return platform;
}

function runAccessibilityAction(label: RegExp, actionName: string) {
  return fireEvent(
    screen.getByRole('button', { name: label }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}

it('moves a favorite with an accessibility action', async () => {
  await renderShelf();
  await runAccessibilityAction(/^Favorite 1: Alvvays/, 'moveRight');
  expect(
    await screen.findByRole('button', { name: /^Favorite 2: Alvvays/ }),
  ).toBeOnTheScreen();
});

it('unpins a favorite with an accessibility action', async () => {
  await renderShelf();
  await runAccessibilityAction(/^Favorite 2: Caribou/, 'unpin');
  expect(
    await screen.findByRole('button', { name: 'Pick a show for slot 2' }),
  ).toBeOnTheScreen();
});

it('keeps the order and says so when storage refuses a move', async () => {
  const platform = await renderShelf();
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  await runAccessibilityAction(/^Favorite 1: Alvvays/, 'moveRight');
  expect(await screen.findByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Favorite 1: Alvvays/ }),
  ).toBeOnTheScreen();
});

it('moves each gesture detector with its slot, so that Android delivers touches to it', async () => {
  await renderShelf();
  const detectors = screen.container.queryAll(
    ({ props }) => 'handlerTags' in props,
  );
  expect(detectors).toHaveLength(4);
  for (const { parent } of detectors) {
    expect(StyleSheet.flatten(parent.props.style)).toHaveProperty('transform');
  }
});

import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestStore } from '../test/support/createTestStore';
import { networkChanged } from './network';
import { useOfflineCopy, useOfflineCopyState } from './useOfflineCopy';
import { usePhotoUri } from './usePhotoUri';

function renderInStore(store, useHook, initialProps?) {
  const wrapper = ({ children }) => (
    <Provider store={store}>{children}</Provider>
  );
  return renderHook(useHook, { wrapper, initialProps });
}

describe('usePhotoUri', () => {
  const useThumbnail = source => usePhotoUri(source, 'thumbnail');

  it('retries a failed download on reconnection', async () => {
    const { store, platform } = await createTestStore();
    platform.files.canDownload = false;
    store.dispatch(networkChanged(false));
    const { result } = await renderInStore(store, useThumbnail, {
      photoKey: 'a',
    });
    expect(result.current.status).toBe('failed');

    platform.files.canDownload = true;
    await act(async () => store.dispatch(networkChanged(true)));

    expect(result.current).toEqual({
      status: 'ready',
      uri: 'file:///cached/a-thumbnail.jpg',
    });
  });

  it("does not show a recycled cell's previous photo", async () => {
    const { store, platform } = await createTestStore();
    const { result, rerender } = await renderInStore(store, useThumbnail, {
      photoKey: 'a',
    });
    jest
      .spyOn(platform.files, 'getCachedFileUri')
      .mockReturnValue(new Promise(() => {}));

    await rerender({ photoKey: 'b' });

    expect(result.current).toEqual({ status: 'loading', uri: null });
  });
});

describe('useOfflineCopy', () => {
  it('returns the saved copy after a restart', async () => {
    const { store, restart } = await createTestStore();
    const feed = { items: [1] };
    await renderInStore(store, () => useOfflineCopy('feed', feed));

    const { result } = await renderInStore(await restart(), () =>
      useOfflineCopy('feed', undefined),
    );

    expect(result.current).toEqual(feed);
  });

  it('stops loading when the copy cannot be read', async () => {
    const { store, platform } = await createTestStore();
    jest
      .spyOn(platform.storage, 'getMany')
      .mockRejectedValue(new Error('I/O error'));

    const { result } = await renderInStore(store, () =>
      useOfflineCopyState('feed', undefined),
    );

    expect(result.current).toEqual({ value: undefined, isLoading: false });
  });

  it('does not return the copy of the previous key', async () => {
    const { store } = await createTestStore();
    const { result, rerender } = await renderInStore(
      store,
      ([key, data]) => useOfflineCopy(key, data),
      ['first', 1],
    );
    await rerender(['first', undefined]);

    await rerender(['second', undefined]);

    expect(result.current).toBeUndefined();
  });
});

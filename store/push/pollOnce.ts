import { loadPushToken } from '../../services/pushToken';
import { requireAccount, selectToken } from '../account';
import type { AppThunk } from '../types';
import { receiveMessage } from './notificationThunks';
import { deliverMessages } from './pushRequests';

/** For Android's headless task, which runs without the app and so without a gateway. */
export function pollOnce(): AppThunk {
  return async (dispatch, getState, { platform }) => {
    if (selectToken(getState()) === null) {
      return;
    }
    const account = requireAccount(getState());
    const pushToken = await loadPushToken(platform.storage);
    await dispatch(
      deliverMessages({ account, pushToken }, message =>
        dispatch(receiveMessage(message)),
      ),
    );
  };
}

import {
  generatedApi,
  type AccountChanges,
  type UploadedPhoto,
} from '../api/generated';
import { getUploadRequest } from '../api/uploadRequest';
import { requireAccount, sendAsAccount } from './account';
import { isAccountDeleted, removeDeletedAccount, setUser } from './session';
import type { AppThunk } from './types';

/** Needs the network. Rejects with an ApiError, such as handle_taken. */
export function updateProfile(accountChanges: AccountChanges): AppThunk {
  return async dispatch => {
    const user = await dispatch(
      generatedApi.endpoints.updateAccount.initiate(
        { accountChanges },
        { track: false },
      ),
    ).unwrap();
    await dispatch(setUser(user));
  };
}

/** uri is a resized, temporary JPEG; null removes the avatar. */
export function updateAvatar(uri: string | null): AppThunk {
  return async (dispatch, getState, { platform }) => {
    if (uri === null) {
      return dispatch(updateProfile({ avatarKey: null }));
    }
    const account = requireAccount(getState());
    const body = await platform.files.createUploadBody({
      uri,
      name: 'avatar.jpg',
      mimeType: 'image/jpeg',
    });
    const { photoKey } = await dispatch(
      sendAsAccount<UploadedPhoto>(account, getUploadRequest('/media', body)),
    );
    // The server refuses the key if another account has signed in meanwhile.
    await dispatch(updateProfile({ avatarKey: photoKey }));
  };
}

/** Deletes the account on the server and only then on this phone, so that a failure loses nothing. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState) => {
    const account = requireAccount(getState());
    try {
      await dispatch(
        sendAsAccount(account, { method: 'DELETE', url: '/account' }),
      );
    } catch (error) {
      // An earlier attempt may have succeeded although its response was lost.
      if (!isAccountDeleted(error)) {
        throw error;
      }
    }
    await dispatch(removeDeletedAccount(account.token));
  };
}

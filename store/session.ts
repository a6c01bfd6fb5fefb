import { baseApi } from '../api/baseApi';
import { isApiError } from '../api/errors';
import { sendRequest } from '../api/sendRequest';
import type { Account as User, ConfirmCodeApiResponse } from '../api/generated';
import { getLocalPhotoNames } from '../model/showRecord';
import {
  EXPIRED,
  SIGNED_OUT,
  writeSession,
  type Session,
} from '../services/deviceStorage';
import { loadDiary, removeAccountData } from '../services/diaryStorage';
import { deletePhotos } from '../services/photoFiles';
import { requireAccount, selectToken, sendAsAccount } from './account';
import { sessionEnded, signedIn } from './actions';
import { sessionUpdated } from './sessionSlice';
import { updateSettings } from './settings';
import type { AppThunk, RootState, SignOutTask } from './types';

export type { Session };

const SIGN_OUT_TASK_TIMEOUT_MS = 3_000;

export function selectSession(state: RootState): Session {
  return state.session.session;
}

export function selectUser(state: RootState): User | null {
  const session = selectSession(state);
  return session.status === 'signedIn' ? session.user : null;
}

function saveSignedOutSession(session: Session): AppThunk {
  return (dispatch, getState, { enqueueWrite, platform }) =>
    enqueueWrite(async () => {
      // The mail's link can sign the user in while a resend is in flight.
      if (selectToken(getState()) === null) {
        await writeSession(platform.storage, session);
        dispatch(sessionUpdated(session));
      }
    });
}

/** Sign-up and login are one flow, and this also resends the code. */
export function requestCode(typedEmail: string): AppThunk {
  return async (dispatch, _, { httpClient, getCurrentTime }) => {
    const email = typedEmail.trim();
    await sendRequest(httpClient, {
      method: 'POST',
      url: '/auth/signup',
      body: { email },
    });
    const sentAt = new Date(getCurrentTime()).toISOString();
    await dispatch(
      saveSignedOutSession({ status: 'awaitingCode', email, sentAt }),
    );
  };
}

export function cancelConfirmation(): AppThunk {
  return saveSignedOutSession(SIGNED_OUT);
}

export function confirmCode(body: { email: string; code: string }): AppThunk {
  return async (dispatch, _, { httpClient, enqueueWrite, platform }) => {
    const { token, user } = await sendRequest<ConfirmCodeApiResponse>(
      httpClient,
      { method: 'POST', url: '/auth/confirm', body },
    );
    await enqueueWrite(async () => {
      const diary = await loadDiary(platform.storage, user.id);
      // In this order, no interruption pairs one account's token with another's session.
      await platform.keychain.deleteToken();
      await writeSession(platform.storage, { status: 'signedIn', user });
      await platform.keychain.writeToken(token);
      dispatch(baseApi.util.resetApiState());
      dispatch(signedIn({ user, token, diary }));
    });
  };
}

/** Stores the signed-in user's changed profile. Another user's is ignored. */
export function setUser(user: User): AppThunk {
  return (dispatch, getState, { enqueueWrite, platform }) =>
    enqueueWrite(async () => {
      if (selectUser(getState())?.id === user.id) {
        const session: Session = { status: 'signedIn', user };
        await writeSession(platform.storage, session);
        dispatch(sessionUpdated(session));
      }
    });
}

function endSession(session: Session): AppThunk {
  return async (dispatch, _, { platform }) => {
    // Either step is enough for the next launch to start signed out.
    await Promise.allSettled([
      writeSession(platform.storage, session),
      platform.keychain.deleteToken(),
    ]);
    dispatch(sessionEnded(session));
    dispatch(baseApi.util.resetApiState());
    await Promise.allSettled([platform.files.clearCache()]);
  };
}

/** Handles a 401 for token. The account's shows and unsynced work stay in storage. */
export function expireSession(token: string): AppThunk {
  return (dispatch, getState, { enqueueWrite }) =>
    enqueueWrite(async () => {
      if (selectToken(getState()) === token) {
        await dispatch(endSession(EXPIRED));
      }
    });
}

function removeAccount(userId: string): AppThunk {
  return async (dispatch, _, { enqueueWrite, platform }) => {
    await enqueueWrite(async () => {
      const { syncedShows, unsyncedRecords } = await loadDiary(
        platform.storage,
        userId,
      );
      const photoNames = [
        ...syncedShows.flatMap(show => show.localPhotoName ?? []),
        ...unsyncedRecords.flatMap(getLocalPhotoNames),
      ];
      await removeAccountData(platform.storage, userId);
      await deletePhotos(platform.files, photoNames);
      await dispatch(endSession(SIGNED_OUT));
    });
    await dispatch(updateSettings({ hasSeenHandlePrompt: false }));
  };
}

export function isAccountDeleted(error: unknown): boolean {
  return isApiError(error) && error.code === 'account_deleted';
}

/** Removes the account of token from this phone, unsynced work included. */
export function removeDeletedAccount(token: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectToken(getState()) === token) {
      await dispatch(removeAccount(requireAccount(getState()).userId));
    }
  };
}

/** Runs task at each sign-out, while the token is valid. Returns the function that removes it. */
export function addSignOutTask(task: SignOutTask): AppThunk<() => void> {
  return (_dispatch, _getState, { signOutTasks }) => {
    signOutTasks.add(task);
    return () => signOutTasks.delete(task);
  };
}

function runSignOutTasks(tasks: SignOutTask[]): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, SIGN_OUT_TASK_TIMEOUT_MS);
    Promise.allSettled(tasks.map(task => task())).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Works offline too. The caller warns first when there is unsynced work. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { signOutTasks }) => {
    const account = requireAccount(getState());
    await runSignOutTasks([...signOutTasks]);
    await dispatch(removeAccount(account.userId));
    // Not awaited: the phone has already discarded the token.
    dispatch(
      sendAsAccount(account, { method: 'POST', url: '/auth/logout' }),
    ).catch(() => undefined);
  };
}

import { generatedApi, type ClaimedInvite } from '../api/generated';
import { formatInviteMessage } from '../model/invites/inviteMessage';
import { getInviteRefusal } from '../model/invites/inviteRefusal';
import { isUpcoming, type DiaryShow } from '../model/show';
import { selectSettings, updateSettings } from './settings';
import { selectShowSyncStatus } from './shows/selectors';
import type { AppThunk, RootState } from './types';

export type InviteBlocker = 'private' | 'upcoming' | 'unsynced' | 'syncProblem';

/** Returns why show cannot be sent as an invite, or null when it can. */
export function selectInviteBlocker(
  state: RootState,
  show: DiaryShow,
  now: Date,
): InviteBlocker | null {
  if (show.visibility === 'private') {
    return 'private';
  }
  if (isUpcoming(show, now)) {
    return 'upcoming';
  }
  const syncStatus = selectShowSyncStatus(state, show.id);
  if (syncStatus === 'attention') {
    return 'syncProblem';
  }
  return syncStatus === 'synced' ? null : 'unsynced';
}

/** Creates a link and opens the SMS sheet. The phone does not report whether the text was sent. */
export function sendInvite(show: DiaryShow): AppThunk {
  return async (dispatch, _, { platform }) => {
    const { url } = await dispatch(
      generatedApi.endpoints.createInvite.initiate(
        { newInvite: { showId: show.id } },
        { track: false },
      ),
    ).unwrap();
    await platform.shareSheet.composeSms(`${formatInviteMessage(show)} ${url}`);
  };
}

export function selectPendingInviteToken(state: RootState): string | null {
  return selectSettings(state).pendingInviteToken;
}

/** Takes effect even when storage fails; the token then lasts until the app closes. */
export function setPendingInviteToken(token: string | null): AppThunk {
  return dispatch =>
    dispatch(updateSettings({ pendingInviteToken: token })).catch(
      () => undefined,
    );
}

function clearPendingInvite(token: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectPendingInviteToken(getState()) === token) {
      await dispatch(setPendingInviteToken(null));
    }
  };
}

/** The token stays pending until the server has accepted or refused it. */
export function claimInvite(token: string): AppThunk<Promise<ClaimedInvite>> {
  return async dispatch => {
    try {
      const claim = await dispatch(
        generatedApi.endpoints.claimInvite.initiate(
          { token },
          { track: false },
        ),
      ).unwrap();
      await dispatch(clearPendingInvite(token));
      return claim;
    } catch (error) {
      if (getInviteRefusal(error)) {
        await dispatch(clearPendingInvite(token));
      }
      throw error;
    }
  };
}

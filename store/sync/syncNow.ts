import { requireAccount, selectToken, type Account } from '../account';
import { syncFailed, syncSucceeded } from '../actions';
import { selectIsOnline } from '../network';
import type { AppThunk } from '../types';
import { pullChanges } from './pullChanges';
import { pushFavorites, pushShows, type PushResult } from './pushChanges';
import { releasePhotos } from './releasePhotos';

function exchangeChanges(account: Account): AppThunk<Promise<PushResult>> {
  return async dispatch => {
    // Pulling first proves that the server answers before any mutation is marked as sent.
    await dispatch(pullChanges(account));
    const result = await dispatch(pushShows(account));
    await dispatch(pushFavorites(account));
    return result;
  };
}

/** Resolves the number of mutations sent, or null when work remains for a retry. */
function runSync(account: Account): AppThunk<Promise<number | null>> {
  return async dispatch => {
    const first = await dispatch(exchangeChanges(account));
    // A refusal can name a show that was not pulled yet, or one that this push went on to delete.
    const second =
      first.refusedCount > 0
        ? await dispatch(exchangeChanges(account))
        : undefined;
    await dispatch(releasePhotos(account));
    return (second ?? first).postponedIds.size > 0
      ? null
      : first.sentCount + (second?.sentCount ?? 0);
  };
}

/**
 * Pulls and pushes, after any sync that is already running. Resolves whether it
 * succeeded and never rejects: a failure leaves the work queued for the retry.
 */
export function syncNow(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { enqueueSync }) =>
    enqueueSync(async () => {
      if (selectToken(getState()) === null) {
        return false;
      }
      const account = requireAccount(getState());

      const sentCount = selectIsOnline(getState())
        ? await dispatch(runSync(account)).catch(() => null)
        : null;
      if (selectToken(getState()) !== account.token) {
        return false;
      }
      dispatch(
        sentCount === null ? syncFailed() : syncSucceeded({ sentCount }),
      );
      return sentCount !== null;
    });
}

import { useEffect } from 'react';
import { generatedApi } from '../../api/generated';
import { syncSucceeded } from '../actions';
import { useAppDispatch } from '../hooks';
import { addAppListener } from '../listeners';
import { useTaggableFriends } from './useTaggableFriends';

/**
 * Mount once while signed in. It saves the taggable friends before they are
 * needed offline, and reloads the social lists after each sync, whose requests
 * bypass RTK Query's tags.
 */
export function useFriendSync(): void {
  const dispatch = useAppDispatch();
  useTaggableFriends();
  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: syncSucceeded,
          effect: () => {
            dispatch(
              generatedApi.util.invalidateTags(['Feed', 'Friends', 'Mates']),
            );
          },
        }),
      ),
    [dispatch],
  );
}

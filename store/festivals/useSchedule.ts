import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  useGetFestivalScheduleQuery,
  useListFestivalFriendsQuery,
  type FestivalFriend,
  type FestivalSchedule,
  type FestivalSet,
} from '../../api/generated';
import { getTicketSet } from '../../model/festivals/circledSets';
import { FESTIVAL_FRIENDS_PREFIX } from '../friends/savedLists';
import { useAppDispatch, useAppSelector } from '../hooks';
import { saveOfflineCopy, useOfflineCopy } from '../useOfflineCopy';
import { selectEditionTickets } from './selectors';
import {
  REFRESH_OPTIONS,
  useSavedQuery,
  type SavedQuery,
} from '../useSavedQuery';

export function getArtistsCacheKey(editionId: string): string {
  return `festivals/${editionId}/artists`;
}

/** Loading a schedule saves all of it on the phone. */
export function useSchedule(editionId: string): SavedQuery<FestivalSchedule> {
  const dispatch = useAppDispatch();
  const query = useGetFestivalScheduleQuery({ id: editionId }, REFRESH_OPTIONS);
  const sets = query.currentData?.sets;
  // The Festivals tab searches these names offline without parsing whole schedules.
  useEffect(() => {
    if (sets) {
      const artistNames = [...new Set(sets.map(set => set.artistName))];
      dispatch(
        saveOfflineCopy(getArtistsCacheKey(editionId), artistNames),
      ).catch(() => undefined);
    }
  }, [dispatch, editionId, sets]);
  return useSavedQuery(`festivals/${editionId}/schedule`, query);
}

/** The schedule's sets and those that only the user's tickets know. Circling a listed set keeps the array. */
export function useScheduleSets(schedule: FestivalSchedule): FestivalSet[] {
  const listedIds = useMemo(
    () => new Set(schedule.sets.map(set => set.id)),
    [schedule.sets],
  );
  const unlistedTickets = useAppSelector(
    state =>
      selectEditionTickets(state, schedule.edition.id).filter(
        ({ festivalSetId }) =>
          festivalSetId !== null && !listedIds.has(festivalSetId),
      ),
    shallowEqual,
  );
  return useMemo(
    () => [
      ...schedule.sets,
      ...unlistedTickets.map(ticket => getTicketSet(schedule, ticket)),
    ],
    [schedule, unlistedTickets],
  );
}

export function useFriendsBySetId(
  editionId: string,
): Map<string, FestivalFriend[]> {
  const query = useListFestivalFriendsQuery({ id: editionId }, REFRESH_OPTIONS);
  const friends = useOfflineCopy(
    `${FESTIVAL_FRIENDS_PREFIX}${editionId}`,
    query.currentData,
  )?.friends;
  return useMemo(() => {
    const friendsBySetId = new Map<string, FestivalFriend[]>();
    for (const friend of friends ?? []) {
      for (const setId of friend.setIds) {
        friendsBySetId.set(setId, [
          ...(friendsBySetId.get(setId) ?? []),
          friend,
        ]);
      }
    }
    return friendsBySetId;
  }, [friends]);
}

import { useListShowMatesQuery, type ShowMate } from '../../api/generated';
import { mergeMates } from '../../model/friends/mates';
import { useRefetchOnFocus } from '../../store/friends/useRefetchOnFocus';
import { useTaggableFriends } from '../../store/friends/useTaggableFriends';
import { useAppSelector } from '../../store/hooks';
import { selectShowById } from '../../store/shows/selectors';

/** The mates of an own show. Offline, they are the friends whom the user has tagged. */
export function useShowMates(showId: string): ShowMate[] {
  const show = useAppSelector(state => selectShowById(state, showId));
  const friends = useTaggableFriends();
  const { currentData, refetch } = useListShowMatesQuery({ id: showId });
  useRefetchOnFocus(refetch);
  return mergeMates(
    currentData?.items ?? [],
    show?.taggedUserIds ?? [],
    friends.data?.items ?? [],
  );
}

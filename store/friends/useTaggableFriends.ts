import { useListFriendsQuery, type UserList } from '../../api/generated';
import { useSavedQuery, type SavedQuery } from '../useSavedQuery';

/** Everyone connected to the user by a follow. The list is saved for tagging offline. */
export function useTaggableFriends(): SavedQuery<UserList> {
  return useSavedQuery('taggableFriends', useListFriendsQuery());
}

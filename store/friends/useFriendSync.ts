import { useEffect } from 'react';
import { useAppDispatch } from '../hooks';
import { addFriendListeners } from './addFriendListeners';
import { useTaggableFriends } from './useTaggableFriends';

/** Mount once while signed in. It also saves the taggable friends before they are needed offline. */
export function useFriendSync(): void {
  const dispatch = useAppDispatch();
  useTaggableFriends();
  useEffect(() => addFriendListeners(dispatch), [dispatch]);
}

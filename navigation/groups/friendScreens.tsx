import type { ReactElement } from 'react';
import { FriendShowScreen } from '../../screens/feed/FriendShowScreen';
import { BlockedUsersScreen } from '../../screens/friends/BlockedUsersScreen';
import { FollowListScreen } from '../../screens/friends/FollowListScreen';
import { FriendFestivalScreen } from '../../screens/friends/FriendFestivalScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { UserProfileScreen } from '../../screens/friends/profile/UserProfileScreen';
import { SharedShowsScreen } from '../../screens/friends/SharedShowsScreen';
import { Stack } from '../stack';

export function renderFriendScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="FollowList" component={FollowListScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="UserProfile" component={UserProfileScreen} />
      <Stack.Screen name="SharedShows" component={SharedShowsScreen} />
      <Stack.Screen name="FriendFestival" component={FriendFestivalScreen} />
      <Stack.Screen name="FriendShow" component={FriendShowScreen} />
    </>
  );
}

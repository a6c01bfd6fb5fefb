export type FriendRouteParams = {
  Friends: undefined;
  Notifications: undefined;
  UserProfile: { userId: string };
  FollowList: { list: 'following' | 'followers' };
  BlockedUsers: undefined;
};

import type { Show, ShowFestival, UserSummary } from '../../api/generated';

export type FollowListName = 'following' | 'followers' | 'requests';

export type FriendRouteParams = {
  Friends: undefined;
  Notifications: undefined;
  /** Without showId, asks which show first. */
  Invite: { showId?: string };
  UserProfile: { userId: string };
  FollowList: { list: FollowListName };
  BlockedUsers: undefined;
  SharedShows: { user: UserSummary };
  /** Carries the show as the list had it, so that it opens offline. */
  FriendShow: { user: UserSummary; show: Show; ownShowId?: string | null };
  FriendFestival: {
    user: UserSummary;
    editionId: string;
    festival: ShowFestival;
  };
};

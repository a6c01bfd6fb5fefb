import type { ShowMate, UserSummary } from '../../api/generated';

/** The server refuses a show with more tags. */
export const MAX_TAG_COUNT = 100;

/**
 * Returns the mates of an own show. The phone's taggedUserIds override the
 * server's suggestions, because they include edits that are not synced yet.
 */
export function mergeMates(
  serverMates: ShowMate[],
  taggedUserIds: string[],
  friends: UserSummary[],
): ShowMate[] {
  const currentMates = serverMates.filter(
    ({ user, state }) =>
      state !== 'suggested' || taggedUserIds.includes(user.id),
  );
  const unsyncedMates = friends
    .filter(
      ({ id }) =>
        taggedUserIds.includes(id) &&
        !serverMates.some(({ user }) => user.id === id),
    )
    .map((user): ShowMate => ({ user, state: 'suggested' }));
  return [...currentMates, ...unsyncedMates].sort((left, right) =>
    left.user.handle < right.user.handle ? -1 : 1,
  );
}

export function toggleUserId(userIds: string[], userId: string): string[] {
  return userIds.includes(userId)
    ? userIds.filter(id => id !== userId)
    : [...userIds, userId];
}

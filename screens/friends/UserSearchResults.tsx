import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSearchUsersQuery } from '../../api/generated';
import { FollowButton } from '../../components/friends/FollowButton';
import { UserRowsSkeleton } from '../../components/friends/UserRow';
import { ErrorState } from '../../components/states/ErrorState';
import { EmptyState } from '../../primitives/EmptyState';
import { useDebouncedValue } from '../../store/useDebouncedValue';
import { describeIncomingFollow, PersonRow } from './PersonRow';

export function UserSearchResults({
  handle,
}: {
  handle: string;
}): ReactElement {
  const debouncedHandle = useDebouncedValue(handle, '');
  const search = useSearchUsersQuery(
    debouncedHandle ? { handle: debouncedHandle } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const isSearching = search.isFetching || handle !== debouncedHandle;
  // The previous results that still match stay on screen while the user types.
  const users = (search.data?.items ?? []).filter(user =>
    user.handle.startsWith(handle),
  );

  if (search.isError && !isSearching) {
    return (
      <ErrorState
        title="Couldn’t search"
        error={search.error}
        onRetry={search.refetch}
      />
    );
  }
  if (users.length === 0) {
    return isSearching ? (
      <UserRowsSkeleton />
    ) : (
      <EmptyState
        icon="account-search-outline"
        title="No one by that handle"
        message="Check the spelling. If they’re not here yet, invite them by text."
      />
    );
  }
  return (
    <View>
      {users.map(user => (
        <PersonRow
          key={user.id}
          user={user}
          subtitle={describeIncomingFollow(user)}
        >
          <FollowButton user={user} />
        </PersonRow>
      ))}
    </View>
  );
}

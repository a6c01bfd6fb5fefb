import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useUserListInfiniteQuery, type UserListName } from '../../api/friends';
import type { UserSummary } from '../../api/generated';
import { LoadMore } from '../../components/friends/LoadMore';
import { UserRowsSkeleton } from '../../components/friends/UserRow';
import { ErrorState } from '../../components/states/ErrorState';
import { ScrollContent, useBottomPadding } from '../../primitives/Screen';
import { usePagedList } from '../../store/friends/usePagedList';
import { spacing } from '../../theme/tokens';

interface UserListProps {
  name: UserListName;
  renderUser: (user: UserSummary) => ReactElement;
  emptyState: ReactElement;
}

/** One of the user's paged lists of people, in each of its states. */
export function UserList({
  name,
  renderUser,
  emptyState,
}: UserListProps): ReactElement {
  const list = usePagedList(useUserListInfiniteQuery(name));
  const paddingBottom = useBottomPadding();
  if (!list.items) {
    return (
      <ScrollContent>
        {list.error ? (
          <ErrorState
            title="Couldn’t load this list"
            error={list.error}
            onRetry={list.refresh}
          />
        ) : (
          <UserRowsSkeleton />
        )}
      </ScrollContent>
    );
  }
  // Not FlashList: a recycled row would inherit the previous user's open sheet.
  return (
    <FlatList
      data={list.items}
      renderItem={({ item }) => renderUser(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<LoadMore list={list} />}
      onEndReached={list.loadMore}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});

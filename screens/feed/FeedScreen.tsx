import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useFeedInfiniteQuery } from '../../api/friends';
import type { FeedItem } from '../../api/generated';
import { SavedCopyBanner } from '../../components/states/SavedCopyBanner';
import { LoadMore } from '../../components/friends/LoadMore';
import { NotificationBell } from '../../components/friends/NotificationBell';
import { ErrorState } from '../../components/states/ErrorState';
import { TabHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Fill } from '../../primitives/layout';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import {
  useSavedPagedList,
  type SavedPagedList,
} from '../../store/friends/useSavedPagedList';
import { spacing } from '../../theme/tokens';
import type { TabScreenProps } from '../routeParams';
import { EmptyFeed } from './EmptyFeed';
import { FeedCard } from './FeedCard';
import { FeedSkeleton } from './FeedSkeleton';

const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

export function FeedScreen({
  navigation,
}: TabScreenProps<'Feed'>): ReactElement {
  const feed = useSavedPagedList('feed', useFeedInfiniteQuery());
  const { items, error, refresh } = feed;
  return (
    <Screen>
      <TabHeader title="Feed">
        <IconButton
          icon="account-multiple-plus-outline"
          label="Friends"
          onPress={() => navigation.navigate('Friends')}
        />
        <NotificationBell />
      </TabHeader>
      {items ? (
        <Fill $gap="sm">
          <SavedCopyBanner
            query={{ error, refetch: refresh }}
            message="Showing your saved feed."
          />
          {items.length > 0 || feed.hasMore ? (
            <FeedList feed={feed} items={items} />
          ) : (
            <ScrollContent
              refreshControl={
                <RefreshControl
                  refreshing={feed.isRefreshing}
                  onRefresh={refresh}
                />
              }
            >
              <EmptyFeed />
            </ScrollContent>
          )}
        </Fill>
      ) : (
        <ScrollContent>
          {error ? (
            <ErrorState
              title="Couldn’t load your feed"
              error={error}
              onRetry={refresh}
            />
          ) : (
            <FeedSkeleton />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

interface FeedListProps {
  feed: SavedPagedList<FeedItem>;
  items: FeedItem[];
}

function FeedList({ feed, items }: FeedListProps): ReactElement {
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.show.id}
      getItemType={item => (item.festivalSets ? 'festival' : 'show')}
      renderItem={({ item }) => <FeedCard item={item} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListFooterComponent={<FeedFooter feed={feed} />}
      onEndReached={feed.loadMore}
      refreshing={feed.isRefreshing}
      onRefresh={feed.refresh}
    />
  );
}

function FeedFooter({
  feed,
}: {
  feed: SavedPagedList<FeedItem>;
}): ReactElement | null {
  if (feed.hasMore) {
    return <LoadMore list={feed} />;
  }
  return !feed.isSavedCopy && !feed.error ? (
    <Text variant="fieldLabel" align="center">
      You’re all caught up
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

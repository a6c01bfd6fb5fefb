import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Notification } from '../../api/generated';
import { SavedCopyBanner } from '../../components/states/SavedCopyBanner';
import { LoadMore } from '../../components/friends/LoadMore';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import { ErrorState } from '../../components/states/ErrorState';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Fill, Inset } from '../../primitives/layout';
import {
  Screen,
  ScrollContent,
  useBottomPadding,
} from '../../primitives/Screen';
import type { PagedList } from '../../store/friends/usePagedList';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../routeParams';
import { NotificationRow } from './NotificationRow';
import { NotificationsSkeleton } from './NotificationsSkeleton';
import { useNotifications } from './useNotifications';

// FlashList would otherwise keep the old first row in view and hide the new ones above it.
const SCROLL_ANCHORING = { disabled: true };

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactElement {
  const list = useNotifications();
  const { items, error, refresh } = list;
  return (
    <Screen>
      <StackHeader title="Notifications" />
      <Fill $gap="sm">
        {items && (
          <SavedCopyBanner
            query={{ error, refetch: refresh }}
            message="Showing your saved notifications."
          />
        )}
        {items?.length ? (
          <NotificationList list={list} />
        ) : (
          <ScrollContent>
            {items ? (
              <EmptyState
                icon="bell-outline"
                title="All quiet for now"
                message="When a friend was at the same show, tags you or follows you, you’ll hear about it here."
              >
                <Button
                  variant="filled"
                  icon="account-multiple-plus-outline"
                  label="Find friends"
                  onPress={() => navigation.navigate('Friends')}
                />
              </EmptyState>
            ) : error ? (
              <ErrorState
                title="Couldn’t load your notifications"
                error={error}
                onRetry={refresh}
              />
            ) : (
              <NotificationsSkeleton />
            )}
          </ScrollContent>
        )}
      </Fill>
    </Screen>
  );
}

function NotificationList({
  list,
}: {
  list: PagedList<Notification>;
}): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={list.items}
      keyExtractor={item => item.id}
      getItemType={item => (item.show ? 'show' : 'follower')}
      renderItem={({ item }) => <NotificationRow notification={item} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <PromptInset>
          <NotificationPrompt reason="Get these as alerts on your phone." />
        </PromptInset>
      }
      ListFooterComponent={<LoadMore list={list} />}
      onEndReached={list.loadMore}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
    />
  );
}

const PromptInset = styled(Inset)`
  padding-bottom: ${spacing.sm}px;
`;

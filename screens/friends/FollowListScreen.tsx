import type { ReactElement } from 'react';
import type { UserSummary } from '../../api/generated';
import { FollowButton } from '../../components/friends/FollowButton';
import { RequestButtons } from '../../components/friends/RequestButtons';
import { UserMenu } from '../../components/friends/UserMenu';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Row } from '../../primitives/layout';
import { Screen } from '../../primitives/Screen';
import type { StackScreenProps } from '../routeParams';
import { describeIncomingFollow, PersonRow } from './PersonRow';
import type { FollowListName } from './routeParams';
import { UserList } from './UserList';

interface ListDefinition {
  title: string;
  emptyTitle: string;
  emptyMessage: string;
  renderUser: (user: UserSummary) => ReactElement;
}

const LISTS: Record<FollowListName, ListDefinition> = {
  following: {
    title: 'Following',
    emptyTitle: 'You aren’t following anyone',
    emptyMessage: 'Follow a friend and their shows land in your feed.',
    renderUser: user => (
      <PersonRow user={user} subtitle={describeIncomingFollow(user)}>
        <FollowButton user={user} />
      </PersonRow>
    ),
  },
  followers: {
    title: 'Followers',
    emptyTitle: 'No followers yet',
    emptyMessage: 'Friends can find you by your handle.',
    renderUser: user => (
      <PersonRow user={user}>
        <Row>
          <FollowButton user={user} />
          <UserMenu user={user} />
        </Row>
      </PersonRow>
    ),
  },
  requests: {
    title: 'Follow requests',
    emptyTitle: 'No one is waiting',
    emptyMessage: 'People who ask to follow you appear here.',
    renderUser: user => (
      <PersonRow user={user}>
        <RequestButtons user={user} />
      </PersonRow>
    ),
  },
};

export function FollowListScreen({
  route,
  navigation,
}: StackScreenProps<'FollowList'>): ReactElement {
  const { list } = route.params;
  const { title, emptyTitle, emptyMessage, renderUser } = LISTS[list];
  return (
    <Screen>
      <StackHeader title={title} />
      <UserList
        name={list}
        renderUser={renderUser}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={emptyTitle}
            message={emptyMessage}
          >
            <Button
              label="Find friends"
              onPress={() => navigation.popTo('Friends')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

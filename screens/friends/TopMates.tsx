import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { TopMate, TopMateList } from '../../api/generated';
import { FollowButton } from '../../components/friends/FollowButton';
import { UserRow, UserRowsSkeleton } from '../../components/friends/UserRow';
import { formatCount } from '../../formatters/counts';
import { Button } from '../../primitives/Button';
import { SectionHeader } from '../../primitives/headers';
import { Column, Panel } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import type { SavedQuery } from '../../store/useSavedQuery';

const COLLAPSED_MATE_COUNT = 5;

export function TopMates({
  query: { data, isLoading },
}: {
  query: SavedQuery<TopMateList>;
}): ReactElement | null {
  if (!data && !isLoading) {
    return null;
  }
  return (
    <Column $gap="sm">
      <SectionHeader title="Top show mates" />
      {data ? <MateRanking mates={data.items} /> : <UserRowsSkeleton />}
    </Column>
  );
}

function MateRanking({ mates }: { mates: TopMate[] }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (mates.length === 0) {
    return (
      <Panel $gap="xs">
        <Text variant="heading">Who do you go to shows with?</Text>
        <Text variant="detail" color="textSecondary">
          Search for a friend’s handle and follow them. Every show you’ve both
          logged counts here.
        </Text>
      </Panel>
    );
  }
  const visibleMates = isExpanded
    ? mates
    : mates.slice(0, COLLAPSED_MATE_COUNT);
  return (
    <Column>
      {visibleMates.map(({ user, showCount }) => (
        <UserRow
          key={user.id}
          user={user}
          subtitle={`${formatCount(showCount, 'show')} together`}
          onPress={() => navigation.navigate('SharedShows', { user })}
        >
          <FollowButton user={user} />
        </UserRow>
      ))}
      {visibleMates.length < mates.length && (
        <Button
          variant="link"
          label="See all show mates"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

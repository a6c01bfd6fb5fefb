import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useGetProfileQuery } from '../../api/generated';
import { formatNumber } from '../../formatters/counts';
import { WrappingRow } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

export function FollowCounts({ userId }: { userId: string }): ReactElement {
  const { currentData, refetch } = useGetProfileQuery({ userId });
  const profile = useOfflineCopy('ownProfile', currentData);
  // Other people change the follower count, and a tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return (
    <Counts>
      <CountButton
        list="following"
        noun="following"
        count={profile?.followingCount}
      />
      <CountButton
        list="followers"
        noun={profile?.followerCount === 1 ? 'follower' : 'followers'}
        count={profile?.followerCount}
      />
    </Counts>
  );
}

interface CountButtonProps {
  list: 'following' | 'followers';
  noun: string;
  /** Undefined until the server has answered once. */
  count: number | undefined;
}

function CountButton({ list, noun, count }: CountButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Target onPress={() => navigation.navigate('FollowList', { list })}>
      <Text variant="detailBold">
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Text variant="detail" color="textSecondary">
        {noun}
      </Text>
    </Target>
  );
}

const Counts = styled(WrappingRow)`
  column-gap: ${spacing.md}px;
`;

const Target = styled(Touchable)`
  flex-direction: row;
  gap: ${spacing.xs}px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: ${spacing.xs}px 0px ${spacing.sm}px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { FestivalFriend } from '../../api/generated';
import { formatNameList } from '../../formatters/names';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { Avatar } from '../users/Avatar';

const MAX_AVATAR_COUNT = 2;

interface SetFriendsProps {
  friends: FestivalFriend[];
  onPress: () => void;
}

export function SetFriends({
  friends,
  onPress,
}: SetFriendsProps): ReactElement {
  const hiddenCount = friends.length - MAX_AVATAR_COUNT;
  return (
    <Container
      aria-label={`Seen by ${formatNameList(friends.map(friend => `@${friend.handle}`))}`}
      onPress={onPress}
    >
      {hiddenCount > 0 && (
        <Text variant="badge" color="textSecondary">
          +{hiddenCount}
        </Text>
      )}
      {friends.slice(0, MAX_AVATAR_COUNT).map(friend => (
        <Avatar key={friend.id} user={friend} size={24} />
      ))}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-self: stretch;
  align-items: center;
  justify-content: flex-end;
  gap: 2px;
  min-width: ${MIN_TARGET_SIZE}px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCount } from '../../formatters/counts';
import { formatNameList } from '../../formatters/names';
import { Icon } from '../../primitives/Icon';
import { Fill, Row } from '../../primitives/layout';
import { Text, TextSpan } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { Avatar, type AvatarUser } from '../users/Avatar';

const MAX_NAMED_COUNT = 3;

interface MatesSummaryProps {
  users: AvatarUser[];
  onPress: () => void;
}

/** Avatars and "With @a and @b". */
export function MatesSummary({
  users,
  onPress,
}: MatesSummaryProps): ReactElement | null {
  const ownUserId = useAppSelector(state => selectUser(state)?.id);
  if (users.length === 0) {
    return null;
  }
  const namedUsers = users.slice(0, MAX_NAMED_COUNT);
  const names = namedUsers.map(({ id, handle }) =>
    id === ownUserId ? 'you' : `@${handle}`,
  );
  if (users.length > namedUsers.length) {
    names.push(formatCount(users.length - namedUsers.length, 'other'));
  }
  return (
    <Container onPress={onPress}>
      <Row $gap="xs">
        {namedUsers.map(user => (
          <Avatar key={user.id} user={user} size={30} />
        ))}
      </Row>
      <Fill>
        <Text variant="detail" color="textSecondary">
          With <TextSpan $color="textPrimary">{formatNameList(names)}</TextSpan>
        </Text>
      </Fill>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${MIN_TARGET_SIZE}px;
`;

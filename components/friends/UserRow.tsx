import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { joinParts } from '../../formatters/names';
import { Fill, Row, WrappingRow } from '../../primitives/layout';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { Avatar, type AvatarUser } from '../users/Avatar';

const AVATAR_SIZE = 44;

interface UserRowProps {
  user: AvatarUser;
  subtitle?: string;
  /** Without it, the avatar and the handle are not a button. */
  onPress?: () => void;
}

/** One person in a list. The children are the row's buttons, which move below the handle when it needs the width. */
export function UserRow({
  user,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<UserRowProps>): ReactElement {
  return (
    <Container $gap="sm">
      <Identity
        role={onPress ? 'button' : 'group'}
        aria-label={joinParts([`@${user.handle}`, subtitle], ', ')}
        disabled={!onPress}
        onPress={onPress}
      >
        <Avatar user={user} size={AVATAR_SIZE} />
        <Labels>
          <Text variant="button" numberOfLines={1}>
            @{user.handle}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Labels>
      </Identity>
      {children}
    </Container>
  );
}

export function UserRowsSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading people">
      {[0, 1, 2, 3].map(index => (
        <SkeletonRow key={index} $gap="md">
          <SkeletonBlock
            $width={AVATAR_SIZE}
            $height={AVATAR_SIZE}
            $radius={AVATAR_SIZE / 2}
          />
          <Fill $gap="sm">
            <SkeletonBlock $width="55%" $height={14} />
            <SkeletonBlock $width="35%" $height={10} />
          </Fill>
          <SkeletonBlock $width={88} $height={MIN_TARGET_SIZE} />
        </SkeletonRow>
      ))}
    </Skeleton>
  );
}

const Container = styled(WrappingRow)`
  justify-content: flex-end;
  padding: 11px 0px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const Identity = styled(Touchable)`
  flex-grow: 1;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Labels = styled.View`
  flex-shrink: 1;
`;

const SkeletonRow = styled(Row)`
  padding: 11px 0px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Account } from '../../api/generated';
import { HandleSheet } from '../../components/users/HandleSheet';
import { Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useDisclosure } from '../../primitives/useDisclosure';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { AvatarButton } from './AvatarButton';
import { FollowCounts } from './FollowCounts';

interface ProfileIdentityProps {
  user: Account;
  /** The year of the earliest show, if there is one. */
  firstYear: number | undefined;
}

export function ProfileIdentity({
  user,
  firstYear,
}: ProfileIdentityProps): ReactElement {
  const handleSheet = useDisclosure();
  return (
    <Container $gap="lg">
      <AvatarButton user={user} />
      <Fill>
        <HandleButton
          accessibilityHint="Changes your handle"
          onPress={handleSheet.onOpen}
        >
          <Text
            variant="title"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            @{user.handle}
          </Text>
          <Text variant="caption">
            {firstYear === undefined
              ? 'Your first ticket is one show away'
              : `Going to shows since ${firstYear}`}
          </Text>
        </HandleButton>
        <FollowCounts userId={user.id} />
      </Fill>
      <HandleSheet {...handleSheet} />
    </Container>
  );
}

const Container = styled(Row)`
  align-items: flex-start;
  margin-bottom: -${spacing.md}px;
`;

const HandleButton = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text, TextSpan } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useDisclosure } from '../../primitives/useDisclosure';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { PasteInviteSheet } from '../invites/PasteInviteSheet';

/** A link that was tapped before the app was installed does not reach it, so Welcome takes it as text. */
export function PasteInviteLink(): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <Target onPress={sheet.onOpen}>
        <Text variant="detail" color="textSecondary" align="center">
          No password. Have an invite?{' '}
          <TextSpan $color="accent">Paste the link</TextSpan>
        </Text>
      </Target>
      <PasteInviteSheet {...sheet} />
    </>
  );
}

const Target = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

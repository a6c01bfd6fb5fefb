import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  hasBadge = false,
}: IconButtonProps): ReactElement {
  return (
    <Container aria-label={label} onPress={onPress}>
      <Icon name={icon} color={color} size={size} />
      {hasBadge && <Badge />}
    </Container>
  );
}

const Container = styled(Touchable)`
  width: ${MIN_TARGET_SIZE}px;
  height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const Badge = styled.View`
  position: absolute;
  top: 8px;
  right: 8px;
  width: 13px;
  height: 13px;
  border-radius: 7px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.background};
  background-color: ${({ theme }) => theme.colors.accent};
`;

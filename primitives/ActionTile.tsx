import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** One of a row of equal actions, with the icon above the label. */
export function ActionTile({
  icon,
  label,
  onPress,
}: ActionTileProps): ReactElement {
  return (
    <Container aria-label={label} onPress={onPress}>
      <Icon name={icon} color="accent" />
      <Text variant="detailMedium" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex: 1;
  min-height: 64px;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: ${spacing.sm}px 0px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({
  name,
  size = 24,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}

import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { radius } from '../theme/tokens';

/** Pulses its SkeletonBlocks while content loads. */
export function Skeleton({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 580 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  $height: number;
  $width?: number | `${number}%`;
  $radius?: number;
}

export const SkeletonBlock = styled.View<SkeletonBlockProps>`
  width: ${({ $width = '100%' }) =>
    typeof $width === 'number' ? `${$width}px` : $width};
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $radius = radius.control }) => $radius}px;
  background-color: ${({ theme }) =>
    theme.isDark ? theme.colors.surfaceRaised : theme.colors.border};
`;

import { useEffect, useState, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { createRingPath } from '../../model/festivals/ringPath';
import type { Size } from '../../model/ticket/dimensions';

const DRAW_DURATION_MS = 420;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A pen ring around its parent. `isAnimated` draws it in when it mounts. */
export function SetRing({ isAnimated }: { isAnimated: boolean }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <Frame
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && (
        <RingStroke
          width={size.width}
          height={size.height}
          isAnimated={isAnimated}
        />
      )}
    </Frame>
  );
}

function RingStroke({
  width,
  height,
  isAnimated,
}: Size & { isAnimated: boolean }): ReactElement {
  const { colors } = useTheme();
  const { path, length } = createRingPath(width, height);
  const progress = useSharedValue(isAnimated ? 0 : 1);
  useEffect(() => {
    // withTiming jumps to the end under Reduce Motion.
    progress.set(
      withTiming(1, {
        duration: DRAW_DURATION_MS,
        easing: Easing.inOut(Easing.quad),
      }),
    );
  }, [progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  return (
    <Svg width={width} height={height}>
      <AnimatedPath
        d={path}
        fill="none"
        stroke={colors.rating}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length, length]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const Frame = styled.View`
  position: absolute;
  top: -10px;
  bottom: -9px;
  left: -13px;
  right: -15px;
  pointer-events: none;
`;

import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Lets the editor slide away before the ticket moves. */
const START_DELAY_MS = 250;
const FEED_STEP = { duration: 170, easing: Easing.out(Easing.quad) };

interface PrintAnimationProps {
  height: number;
}

/** Feeds its child down out of a slot in three steps. Reanimated skips it under Reduce Motion. */
export function PrintAnimation({
  height,
  children,
}: PropsWithChildren<PrintAnimationProps>): ReactElement {
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(
      withDelay(
        START_DELAY_MS,
        withSequence(
          withTiming(0.7, FEED_STEP),
          withTiming(0.38, FEED_STEP),
          withTiming(0, FEED_STEP),
        ),
      ),
    );
  }, [hiddenFraction]);

  const feedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -height * hiddenFraction.get() }],
  }));

  return (
    <View style={styles.slot}>
      <Animated.View style={feedStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ slot: { overflow: 'hidden' } });

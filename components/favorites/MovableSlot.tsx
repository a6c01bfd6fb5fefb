import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FAVORITE_SLOT_COUNT } from '../../model/favorites';
import { moveSlot } from '../../model/favoriteSlots';
import { SLOT_GAP, useSlotWidth } from './slotLayout';

export const HOLD_DURATION_MS = 250;
const TIMING = { duration: 180 };

interface MovableSlotProps {
  slotKey: string;
  slotIndex: number;
  /** The slots' keys as they are drawn. During a drag it runs ahead of the saved order. */
  drawnKeys: SharedValue<string[]>;
  isDraggable: boolean;
  onLift: () => void;
  onDrop: (toIndex: number) => void;
}

/** Slides to its index in drawnKeys, and follows the finger after a hold. */
export function MovableSlot({
  slotKey,
  slotIndex,
  drawnKeys,
  isDraggable,
  onLift,
  onDrop,
  children,
}: PropsWithChildren<MovableSlotProps>): ReactElement {
  const slotPitch = useSlotWidth() + SLOT_GAP;
  const dragX = useSharedValue<number | null>(null);

  function drawAtIndex(toIndex: number): void {
    'worklet';
    const fromIndex = drawnKeys.get().indexOf(slotKey);
    if (fromIndex !== toIndex) {
      drawnKeys.set(moveSlot(drawnKeys.get(), fromIndex, toIndex));
    }
  }

  const drag = usePanGesture({
    enabled: isDraggable,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: () => {
      'worklet';
      dragX.set(slotIndex * slotPitch);
      scheduleOnRN(onLift);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const x = clamp(
        slotIndex * slotPitch + translationX,
        0,
        (FAVORITE_SLOT_COUNT - 1) * slotPitch,
      );
      dragX.set(x);
      drawAtIndex(Math.round(x / slotPitch));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      dragX.set(null);
      if (canceled) {
        drawAtIndex(slotIndex);
      } else {
        scheduleOnRN(onDrop, drawnKeys.get().indexOf(slotKey));
      }
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const x = dragX.get();
    const drawnIndex = drawnKeys.get().indexOf(slotKey);
    // A newly pinned show renders once before drawnKeys has it.
    const restingX = (drawnIndex === -1 ? slotIndex : drawnIndex) * slotPitch;
    const isLifted = x !== null;
    return {
      zIndex: isLifted ? 1 : 0,
      transform: [
        { translateX: x ?? withTiming(restingX, TIMING) },
        { translateY: withTiming(isLifted ? -4 : 0, TIMING) },
        { scale: withTiming(isLifted ? 1.1 : 1, TIMING) },
      ],
    };
  });

  // The detector is inside the moving view: on Android it receives touches only
  // within the bounds that it had at layout, which a transform does not update.
  return (
    <Animated.View style={[styles.slot, positionStyle]}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View>{children}</View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute' } });

import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Button } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import { radius } from '../../../theme/tokens';

const IMAGE_HEIGHT = 200;
const BEAM_HEIGHT = 3;

interface ScanProgressProps {
  imageUri: string;
  onCancel: () => void;
}

export function ScanProgress({
  imageUri,
  onCancel,
}: ScanProgressProps): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(
      withRepeat(
        withTiming(IMAGE_HEIGHT - BEAM_HEIGHT, { duration: 580 }),
        -1,
        true,
      ),
    );
  }, [offset]);
  const beamStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const illustration = (
    <Frame accessible role="progressbar" aria-label="Reading your ticket">
      <Picture source={{ uri: imageUri }} resizeMode="contain" />
      <Animated.View
        style={[styles.beam, { backgroundColor: colors.accent }, beamStyle]}
      />
    </Frame>
  );
  return (
    <EmptyState
      illustration={illustration}
      title="Reading your ticket"
      message="This happens on your phone. The picture is never uploaded."
    >
      <Button variant="link" label="Cancel" onPress={onCancel} />
    </EmptyState>
  );
}

const Frame = styled.View`
  width: 280px;
  height: ${IMAGE_HEIGHT}px;
  overflow: hidden;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Picture = styled.Image`
  flex: 1;
`;

const styles = StyleSheet.create({
  beam: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BEAM_HEIGHT,
  },
});

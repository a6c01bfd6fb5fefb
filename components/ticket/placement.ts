import type { ViewStyle } from 'react-native';

/** Positions a view in its parent and rotates it clockwise about its center. */
export function getPlacementStyle(
  left: number,
  top: number,
  degrees: number,
): ViewStyle {
  return {
    position: 'absolute',
    left,
    top,
    transform: [{ rotate: `${degrees}deg` }],
  };
}

import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when text is so large that a schedule needs its stacked layout. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

import { useWindowDimensions } from 'react-native';
import { FAVORITE_SLOT_COUNT } from '../../model/favorites';
import { spacing } from '../../theme/tokens';

export const SLOT_GAP = spacing.sm;

/** The four slots fill the screen's width between its margins. */
export function useSlotWidth(): number {
  const { width } = useWindowDimensions();
  const gapsWidth = SLOT_GAP * (FAVORITE_SLOT_COUNT - 1);
  return (width - 2 * spacing.lg - gapsWidth) / FAVORITE_SLOT_COUNT;
}

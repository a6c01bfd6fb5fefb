import type { ReactElement } from 'react';
import type { FavoriteIds } from '../../model/favorites';
import { Button } from '../../primitives/Button';
import { Fill, Row } from '../../primitives/layout';
import { Sheet } from '../../primitives/Sheet';
import { Text } from '../../primitives/Text';
import { useAppSelector } from '../../store/hooks';
import { selectShowById } from '../../store/shows/selectors';
import { FavoriteTicket } from './FavoriteTicket';

interface ReplaceSlotSheetProps {
  /** The show that needs a slot. */
  showId: string;
  favoriteIds: FavoriteIds;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (slotIndex: number) => void;
}

export function ReplaceSlotSheet({
  showId,
  favoriteIds,
  onSelect,
  ...sheetProps
}: ReplaceSlotSheetProps): ReactElement {
  const artistName = useAppSelector(
    state => selectShowById(state, showId)?.artistName,
  );
  return (
    <Sheet
      {...sheetProps}
      title="Your shelf is full"
      message={`Which show should ${artistName} replace?`}
    >
      <Row $gap="sm">
        {favoriteIds.map((favoriteId, slotIndex) => (
          <Fill key={slotIndex} $gap="sm">
            {favoriteId !== null && (
              <FavoriteTicket
                showId={favoriteId}
                labelPrefix={`Replace slot ${slotIndex + 1}`}
                onPress={() => onSelect(slotIndex)}
              />
            )}
            <Text
              variant="fieldLabel"
              align="center"
              maxFontSizeMultiplier={1.2}
              aria-hidden
            >
              Slot {slotIndex + 1}
            </Text>
          </Fill>
        ))}
      </Row>
      <Button
        variant="neutral"
        label="Keep my four"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { fillSlot } from '../../model/favoriteSlots';
import { ActionTile } from '../../primitives/ActionTile';
import { useDisclosure } from '../../primitives/useDisclosure';
import { ReplaceSlotSheet } from './ReplaceSlotSheet';
import { useFavorites } from './useFavorites';

/** Pins a show to the first empty slot, asks which to replace when there is none, or unpins it. */
export function PinTile({ showId }: { showId: string }): ReactElement {
  const { favoriteIds, saveFavorites, unpinShow } = useFavorites();
  const replaceSheet = useDisclosure();
  const isPinned = favoriteIds.includes(showId);

  function pinToSlot(slotIndex: number): void {
    replaceSheet.onClose();
    saveFavorites(
      fillSlot(favoriteIds, slotIndex, showId),
      'Pinned to your favorite four.',
    );
  }

  function togglePin(): void {
    if (isPinned) {
      unpinShow(showId);
    } else if (favoriteIds.includes(null)) {
      pinToSlot(favoriteIds.indexOf(null));
    } else {
      replaceSheet.onOpen();
    }
  }

  return (
    <>
      <ActionTile
        icon={isPinned ? 'pin' : 'pin-outline'}
        label={isPinned ? 'Unpin' : 'Pin'}
        onPress={togglePin}
      />
      <ReplaceSlotSheet
        {...replaceSheet}
        showId={showId}
        favoriteIds={favoriteIds}
        onSelect={pinToSlot}
      />
    </>
  );
}

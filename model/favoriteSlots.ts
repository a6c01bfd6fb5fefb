import type { FavoriteIds } from './favorites';

/** Puts showId in the slot, in place of whatever was there. */
export function fillSlot(
  showIds: FavoriteIds,
  slotIndex: number,
  showId: string,
): FavoriteIds {
  return clearSlot(showIds, showId).map((id, index) =>
    index === slotIndex ? showId : id,
  );
}

/** Empties the slot of showId. The other favorites keep theirs. */
export function clearSlot(showIds: FavoriteIds, showId: string): FavoriteIds {
  return showIds.map(id => (id === showId ? null : id));
}

/** Moves one slot's content, and shifts the slots in between. It also runs on the UI thread. */
export function moveSlot<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  'worklet';
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Returns a key per slot that follows its content through moveSlot, also for an empty slot. */
export function getSlotKeys(showIds: FavoriteIds): string[] {
  let emptyCount = 0;
  return showIds.map(id => id ?? `empty-${emptyCount++}`);
}

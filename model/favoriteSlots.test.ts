import { clearSlot, fillSlot, getSlotKeys, moveSlot } from './favoriteSlots';

it('moves a pinned show instead of listing it twice', () => {
  expect(fillSlot(['a', 'b', null, null], 3, 'a')).toEqual([
    null,
    'b',
    null,
    'a',
  ]);
});

it('keeps the other slots when one is cleared', () => {
  expect(clearSlot(['a', 'b', 'c', null], 'b')).toEqual(['a', null, 'c', null]);
});

it.each([
  [0, 2, 'bcad'],
  [3, 0, 'dabc'],
])(
  'shifts the slots between index %i and %i',
  (fromIndex, toIndex, expected) => {
    expect(moveSlot([...'abcd'], fromIndex, toIndex).join('')).toBe(expected);
  },
);

it('gives empty slots keys that follow them through a move', () => {
  const showIds = ['a', null, 'b', null];
  expect(getSlotKeys(moveSlot(showIds, 0, 3))).toEqual(
    moveSlot(getSlotKeys(showIds), 0, 3),
  );
});

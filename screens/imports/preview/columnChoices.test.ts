import { assignColumn, formatColumnName } from './columnChoices';

const COLUMNS = [
  { index: 0, field: 'artist' },
  { index: 1, field: 'supportingArtists' },
  { index: 2, field: null },
];

test('takes a field away from the column that had it', () => {
  expect(assignColumn(COLUMNS, 2, 'artist')).toEqual([
    { index: 1, field: 'supportingArtists' },
    { index: 2, field: 'artist' },
  ]);
});

test('lets several columns hold supporting artists', () => {
  expect(assignColumn(COLUMNS, 2, 'supportingArtists')).toHaveLength(3);
});

test('leaves out a column that is set to null', () => {
  expect(assignColumn(COLUMNS, 1, null)).toEqual([
    { index: 0, field: 'artist' },
  ]);
});

test.each([
  [0, 'Column A'],
  [25, 'Column Z'],
  [27, 'Column AB'],
])('names the column without a header at index %i "%s"', (index, expected) => {
  expect(formatColumnName({ index, header: '' })).toBe(expected);
});

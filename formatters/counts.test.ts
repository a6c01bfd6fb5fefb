import { formatCount, formatOrdinal } from './counts';

it.each([
  [0, '0 shows'],
  [1, '1 show'],
  [5000, '5,000 shows'],
])('formats the count %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'show')).toBe(expected);
});

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
])('formats the ordinal %i as "%s"', (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
});

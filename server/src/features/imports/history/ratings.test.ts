import { expect, test } from 'vitest';
import {
  convertToStars,
  detectRatingScale,
  listRatingMappings,
  restorePercentages,
} from './ratings.ts';

test.each([
  ['Rating', ['1', '4'], 4],
  ['Rating', ['3.5', '4'], 5],
  ['Rating', ['2', '5'], 5],
  ['Rating', ['3', '7'], 10],
  ['Rating', ['8', '9', '11'], 10],
  ['Note', ['12', '18'], 20],
  ['Rating', ['9/10', '🌟🌟🌟🌟🌟'], 5],
  ['Rating', ['65', '90'], 100],
  ['Rating (1-10)', ['3', '4'], 10],
])('detects the scale of "%s" with %j as %i', (header, texts, expected) => {
  expect(detectRatingScale(header, texts)).toBe(expected);
});

test.each([
  ['5', 4],
  ['4', 3],
  ['4,5', 4],
  ['0.5', 1],
  ['5/10', 2],
  ['75%', 3],
  ['3 stars', 2],
  ['★★★★☆', 3],
  ['⭐️⭐️⭐️⭐️⭐️', 4],
  ['0.0', null],
  ['6', undefined],
  ['great', undefined],
])('converts %s on a scale of 5 to %s', (text, expected) => {
  expect(convertToStars(text, 5)).toBe(expected);
});

test('lists the range of ratings behind each number of stars', () => {
  expect(listRatingMappings(['10', '7', '9', '8', '9'], 10)).toEqual([
    { stars: 4, lowest: '9', highest: '10' },
    { stars: 3, lowest: '7', highest: '8' },
  ]);
});

test.each([
  [
    ['0.85', '', '1'],
    ['85%', '', '100%'],
  ],
  [
    ['0.5', '1'],
    ['0.5', '1'],
  ],
  [
    ['0.75', '4'],
    ['0.75', '4'],
  ],
])('reads the workbook values %j as %j', (texts, expected) => {
  expect(restorePercentages(texts)).toEqual(expected);
});

import { expect, test } from 'vitest';
import { groupByNight } from './groupByNight.ts';

function groupActs(...acts) {
  const shows = acts.map(act => ({
    venueName: 'Paradiso',
    city: '',
    date: '2019-07-04',
    datePrecision: 'day',
    supportingArtists: [],
    stars: null,
    review: null,
    ...act,
  }));
  return groupByNight(shows).map(show => [
    show.artistName,
    ...show.supportingArtists,
  ]);
}

test('makes the act with the longest set the headliner', () => {
  expect(
    groupActs(
      { artistName: 'Low', songCount: 6 },
      { artistName: 'Wilco', songCount: 24 },
    ),
  ).toEqual([['Wilco', 'Low']]);
});

test('never makes an act noted as "Support" the headliner', () => {
  expect(
    groupActs(
      { artistName: 'Low', review: 'Support' },
      { artistName: 'Wilco' },
    ),
  ).toEqual([['Wilco', 'Low']]);
});

test.each([
  ['has its own rating', { artistName: 'Wilco', stars: 3 }],
  ['has its own review', { artistName: 'Wilco', review: 'Loud.' }],
  ['played another venue', { artistName: 'Wilco', venueName: 'Melkweg' }],
  ['is a second performance of the headliner', { artistName: 'Low' }],
])('keeps a separate show for an act that %s', (_title, act) => {
  expect(groupActs({ artistName: 'Low' }, act)).toHaveLength(2);
});

test('does not group shows whose day is unknown', () => {
  expect(
    groupActs(
      { artistName: 'Low', datePrecision: 'year' },
      { artistName: 'Wilco', datePrecision: 'year' },
    ),
  ).toHaveLength(2);
});

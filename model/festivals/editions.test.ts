import { buildEdition } from '../../test/support/buildFestival';
import { groupEditions, searchEditions } from './editions';

const buildYear = year =>
  buildEdition({
    year,
    startsAt: `${year}-07-17T06:00:00Z`,
    endsAt: `${year}-07-20T06:00:00Z`,
  });

it('lists what is on now, then the soonest, then the most recent', () => {
  const groups = groupEditions(
    [2024, 2028, 2026, 2025, 2027].map(buildYear),
    Date.parse('2026-07-20T05:00:00Z'),
  );
  expect(
    groups.map(({ phase, editions }) => [
      phase,
      ...editions.map(edition => edition.year),
    ]),
  ).toEqual([
    ['current', 2026],
    ['upcoming', 2027, 2028],
    ['past', 2025, 2024],
  ]);
});

it.each(['oya', 'OSLO', 'festivalen 2026', 'oyafestivlen'])(
  'finds a festival by "%s"',
  query => {
    const edition = buildEdition({ name: 'Øyafestivalen', city: 'Oslo' });
    expect(searchEditions([buildEdition(), edition], query)).toEqual([edition]);
  },
);

import { buildShow } from '../../test/support/buildShow';
import { buildArchiveItems } from './archiveItems';

const festival = {
  name: 'Harbor Lights',
  year: 2026,
  city: 'Portland',
  startDate: '2026-07-17',
  endDate: '2026-07-19',
  stage: null,
  upcomingUntil: '2026-07-18T00:00:00.000Z',
};
const sets = ['2026-07-19', '2026-07-17'].map(date =>
  buildShow({ date, festival, festivalEditionId: 'edition' }),
);

it('puts a heading with the show count above each year', () => {
  const shows = ['2024-12-31', '2024-01-01', '2023-12-31'].map(date =>
    buildShow({ date }),
  );

  expect(buildArchiveItems(shows, { stackFestivals: true })).toMatchObject([
    { type: 'year', year: '2024', showCount: 2 },
    { key: shows[0].id },
    { key: shows[1].id },
    { type: 'year', year: '2023', showCount: 1 },
    { key: shows[2].id },
  ]);
});

it('stacks the sets of one edition into one item', () => {
  expect(buildArchiveItems(sets, { stackFestivals: true })).toMatchObject([
    { type: 'year', showCount: 2 },
    { type: 'festival', key: 'edition', setCount: 2 },
  ]);
});

it('lists each set when stackFestivals is false', () => {
  const items = buildArchiveItems(sets, { stackFestivals: false });

  expect(items.map(item => item.type)).toEqual(['year', 'show', 'show']);
});

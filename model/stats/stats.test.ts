import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { buildShow } from '../../test/support/buildShow';
import { compareNewestFirst, type DiaryShow } from '../show';
import type { Ranking } from './rankings';
import { computeStats } from './stats';

const NOW = new Date('2026-07-18T12:00:00Z');

function getStats(shows: Partial<DiaryShow>[], now = NOW) {
  return computeStats(shows.map(buildShow).sort(compareNewestFirst), now);
}

function buildSet(
  date: string,
  upcomingUntil: string,
  festivalEditionId = 'harbor',
) {
  const year = Number(date.slice(0, 4));
  const festival = {
    name: 'Harbor Lights',
    year,
    city: 'Portland',
    startDate: date,
    endDate: date,
    stage: null,
    upcomingUntil,
  };
  return { date, festivalEditionId, festival };
}

function summarize({ entries }: Ranking) {
  return entries.map(
    ({ name, city, shows }) => `${name}|${city}|${shows.length}`,
  );
}

it('returns empty stats without shows', () => {
  expect(getStats([])).toMatchObject({
    showCount: 0,
    years: [],
    artists: { distinctCount: 0, entries: [] },
  });
});

it('leaves out a set that has not started', () => {
  const stats = getStats([
    buildSet('2026-07-18', '2026-07-18T11:00:00Z'),
    { ...buildSet('2026-07-18', '2026-07-18T21:00:00Z'), artistName: 'Later' },
  ]);
  expect(stats.showCount).toBe(1);
  expect(summarize(stats.artists)).toEqual(['Phoebe Bridgers||1']);
  expect(summarize(stats.festivals)).toEqual(['Harbor Lights 2026|Portland|1']);
});

it('counts an ordinary show dated today', () => {
  expect(getStats([{ date: '2026-07-18' }]).showCount).toBe(1);
});

it('ranks the artist seen last first in a tie', () => {
  const stats = getStats([
    { artistName: 'Alvvays', date: '2020-01-01' },
    { artistName: 'Wet Leg', date: '2024-01-01' },
  ]);
  expect(summarize(stats.artists)).toEqual(['Wet Leg||1', 'Alvvays||1']);
});

it('merges spelling variants under the most frequent spelling', () => {
  const names = ['sigur  ros', 'Sigur Rós', 'Sigur Rós', 'SIGUR ROS'];
  const stats = getStats(names.map(artistName => ({ artistName })));
  expect(summarize(stats.artists)).toEqual(['Sigur Rós||4']);
});

it('counts supporting artists as artists, and their night once', () => {
  const stats = getStats([
    { supportingArtists: ['MUNA', 'muna', 'Phoebe Bridgers'] },
  ]);
  expect(summarize(stats.artists).map(line => line.toLowerCase())).toEqual([
    'phoebe bridgers||1',
    'muna||1',
  ]);
  expect(summarize(stats.venues)).toEqual([
    'Red Rocks Amphitheatre|Morrison|1',
  ]);
});

it('separates one venue name in two cities', () => {
  const cities = ['Detroit', 'Philadelphia', 'Philadelphia'];
  const stats = getStats(
    cities.map(city => ({ venueName: 'The Fillmore', city })),
  );
  expect(summarize(stats.venues)).toEqual([
    'The Fillmore|Philadelphia|2',
    'The Fillmore|Detroit|1',
  ]);
});

it('adds a show without a city to the only venue of that name', () => {
  const stats = getStats(
    ['', '', 'London'].map(city => ({ venueName: 'Roundhouse', city })),
  );
  expect(summarize(stats.venues)).toEqual(['Roundhouse|London|3']);
});

it('ranks no venue for a show without one', () => {
  expect(getStats([{ venueName: '' }]).venues.distinctCount).toBe(0);
});

it('lists five festivals and counts them all', () => {
  const sets = [...'abcdef'].map(id =>
    buildSet('2025-07-18', '2025-07-18T20:00:00Z', id),
  );
  const { festivals } = getStats(sets);
  expect([festivals.entries.length, festivals.distinctCount]).toEqual([5, 6]);
});

it('groups ratings from four stars down to unrated', () => {
  const { ratings } = getStats([4, 4, 1, null].map(stars => ({ stars })));
  expect(ratings.map(({ stars, shows }) => [stars, shows.length])).toEqual([
    [4, 2],
    [3, 0],
    [2, 0],
    [1, 1],
    [null, 1],
  ]);
});

it('agrees with a full sort on the ten largest artist counts', async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.nat(25), { maxLength: 120, size: 'max' }),
      artistNumbers => {
        const expectedCounts = [...new Set(artistNumbers)]
          .map(number => artistNumbers.filter(other => other === number).length)
          .sort((left, right) => right - left)
          .slice(0, 10);
        const { artists } = getStats(
          artistNumbers.map(number => ({ artistName: `Band ${number}` })),
        );
        expect(artists.entries.map(entry => entry.shows.length)).toEqual(
          expectedCounts,
        );
      },
    ),
    { seed: 6, numRuns: 50 },
  );
});

// Jest cannot change its own time zone, so these cases run in a child process.
it.each([
  ['America/Los_Angeles', '2027-01-01T00:30:00-08:00'],
  ['Pacific/Auckland', '2027-01-01T00:30:00+13:00'],
])('counts 1 January in January of the new year in %s', (timeZone, now) => {
  const shows = ['2027-01-01', '2026-12-31'].map(date => buildShow({ date }));
  const script = `
    const { years } = require('./stats').computeStats(${JSON.stringify(shows)}, new Date('${now}'));
    const getMonthIndex = shows => require('./calendar').groupByMonth(shows).months.findIndex(month => month.length > 0);
    console.log(JSON.stringify(years.map(({ year, shows }) => [year, getMonthIndex(shows)])));`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  expect(JSON.parse(output)).toEqual([
    [2027, 0],
    [2026, 11],
  ]);
});

import * as fc from 'fast-check';
import { formatQuery } from './query/formatQuery';
import { MAX_QUERY_COUNT } from './query/limitQueries';
import { MAX_LINE_LENGTH, parseShowQueries } from './showQuery';

// A Sunday.
const TODAY = '2027-01-10';

const parseLine = (text: string) => parseShowQueries(text, TODAY);
const parseDates = (text: string) => [
  ...new Set(parseLine(text).map(({ date }) => date)),
];

describe('names', () => {
  const wilcoAtVic = { artistName: 'Wilco', venueName: 'Vic' };

  it('does not end the artist before a tour name with a connector', () => {
    expect(parseLine('Bowling for Soup farewell tour')).not.toContainEqual({
      artistName: 'Bowling for',
    });
  });

  it.each([
    'Wilco at Vic',
    'Wilco @ Vic',
    'Wilco@Vic',
    'Wilco - Vic',
    'Wilco – Vic',
    'Wilco, Vic',
    'Wilco AT Vic',
    '  Wilco \n at\tVic ',
    'I saw Wilco at the Vic',
    'Wilco live at the Vic with my sister',
    'Wilco at the Vic at 8pm',
  ])('reads the artist and venue of %j', text => {
    expect(parseLine(text)[0]).toEqual(wilcoAtVic);
  });

  it.each([
    'Wilco at the Vic in Chicago',
    'Wilco, Vic, Chicago',
    'Wilco at Vic, Chicago, IL',
    'Wilco in Chicago at the Vic',
    'Wilco at Vic (Chicago)',
  ])('reads the city of %j', text => {
    expect(parseLine(text)[0]).toEqual({ ...wilcoAtVic, cityName: 'Chicago' });
  });

  it.each([
    ['Wilco in Evanston', { artistName: 'Wilco', cityName: 'Evanston' }],
    ['radiohead berlin', { artistName: 'radiohead', cityName: 'berlin' }],
    [
      'Lorde at MSG, NYC',
      {
        artistName: 'Lorde',
        venueName: 'Madison Square Garden',
        cityName: 'New York',
      },
    ],
    [
      'big thief ryman auditorium',
      { artistName: 'big thief', venueName: 'ryman auditorium' },
    ],
    [
      'Panic! at the Disco at Discovery Meadow',
      { artistName: 'Panic! at the Disco', venueName: 'Discovery Meadow' },
    ],
    [
      'Muse at HP Pavilion at San Jose',
      { artistName: 'Muse', venueName: 'HP Pavilion at San Jose' },
    ],
    [
      'At the Gates at Paradiso',
      { artistName: 'At the Gates', venueName: 'Paradiso' },
    ],
    [
      'Earth, Wind & Fire, Paradiso',
      { artistName: 'Earth, Wind & Fire', venueName: 'Paradiso' },
    ],
    ['Wilco at 9:30 Club', { artistName: 'Wilco', venueName: '9:30 Club' }],
    ['The 1975 at Paradiso', { artistName: 'The 1975', venueName: 'Paradiso' }],
    ['Wilco, Vic, NYE 2019', { ...wilcoAtVic, date: '2019-12-31' }],
    [
      'Phish on New Year’s Eve ’95',
      { artistName: 'Phish', date: '1995-12-31' },
    ],
    ['phish halloween 1994', { artistName: 'phish', date: '1994-10-31' }],
    ['Fontaines D.C.', { artistName: 'Fontaines D.C.' }],
    ['Bruno Mars 2018', { artistName: 'Bruno Mars', year: 2018 }],
    [
      'Taylor Swift Eras Tour Wembley',
      { artistName: 'Taylor Swift', venueName: 'Wembley' },
    ],
    [
      'Wilco in Portland, Oregon',
      { artistName: 'Wilco', cityName: 'Portland' },
    ],
    [
      'Haim, Forum, LA',
      { artistName: 'Haim', venueName: 'Forum', cityName: 'Los Angeles' },
    ],
    ['Taking Back Sunday', { artistName: 'Taking Back Sunday' }],
    [
      'Мумий Тролль @ Олимпийский',
      { artistName: 'Мумий Тролль', venueName: 'Олимпийский' },
    ],
  ])('ranks the intended reading of %j first', (text, expected) => {
    expect(parseLine(text)[0]).toEqual(expected);
  });

  it.each([
    [
      'phoebe bridgers red rocks',
      { artistName: 'phoebe bridgers', venueName: 'red rocks' },
    ],
    ['Red Rocks 14 Sep 2022', { venueName: 'Red Rocks', date: '2022-09-14' }],
    ['Alice in Chains', { artistName: 'Alice in Chains' }],
    ['Paradiso - Wilco', { artistName: 'Wilco', venueName: 'Paradiso' }],
    ['Maroon 5 Sept 2022', { artistName: 'Maroon 5', year: 2022, month: 9 }],
    ['Brian May 2019', { artistName: 'Brian May', year: 2019 }],
    [
      'Taking Back Sunday 18 Sep 2022',
      { artistName: 'Taking Back Sunday', date: '2022-09-18' },
    ],
    [
      'Death From Above 1979 at Paradiso',
      { artistName: 'Death From Above 1979', venueName: 'Paradiso' },
    ],
  ])('keeps the intended reading of the ambiguous %j', (text, expected) => {
    expect(parseLine(text)).toContainEqual(expected);
  });

  it.each(['', '   ', ' , - '])('returns no query for %j', text => {
    expect(parseLine(text)).toEqual([]);
  });
});

describe('dates', () => {
  it.each([
    ['2022-09-14', { date: '2022-09-14' }],
    ['9/14/22', { date: '2022-09-14' }],
    ['14/09/2022', { date: '2022-09-14' }],
    ['02.07.2022', { date: '2022-07-02' }],
    ['on the 14th of September, 2022', { date: '2022-09-14' }],
    ["Wed, Sept 14th '22", { date: '2022-09-14' }],
    ['14. März 1978', { date: '1978-03-14' }],
    ['Sept 14', { date: '2026-09-14' }],
    ['Sat 14 Oct', { date: '2023-10-14' }],
    ['tonight', { date: TODAY }],
    ['last night', { date: '2027-01-09' }],
    ['last Sunday', { date: '2027-01-03' }],
    ['friday', { date: '2027-01-08' }],
    ['two nights ago', { date: '2027-01-08' }],
    ['last summer', { year: 2026 }],
    ['14 09 2022', { date: '2022-09-14' }],
    ['last year', { year: 2026 }],
    ['last month', { year: 2026, month: 12 }],
    ['in March', { year: 2026, month: 3 }],
    ['June 2007', { year: 2007, month: 6 }],
    ['in 2019', { year: 2019 }],
    ["'98", { year: 1998 }],
    ['summer of 2018', { year: 2018 }],
  ])('reads %j', (text, expected) => {
    expect(parseLine(`Wilco at Paradiso ${text}`)[0]).toEqual({
      artistName: 'Wilco',
      venueName: 'Paradiso',
      ...expected,
    });
  });

  it('reads a date before the names', () => {
    expect(parseLine('last night I saw Wilco')[0]).toEqual({
      artistName: 'Wilco',
      date: '2027-01-09',
    });
  });

  it('keeps both orders of an ambiguous date', () => {
    expect(parseDates('Wilco 02-07-2022')).toEqual([
      '2022-02-07',
      '2022-07-02',
    ]);
  });

  it('lets the weekday decide the order', () => {
    expect(parseLine('Wilco, Sat 02-07-2022')[0]?.date).toBe('2022-07-02');
  });

  it('drops the order that lies in the future', () => {
    expect(parseDates('Wilco 8/1/2027')).toEqual(['2027-01-08']);
  });

  it('reads no day from 31 February', () => {
    expect(parseLine('Wilco 31 Feb 2022').filter(({ date }) => date)).toEqual(
      [],
    );
  });
});

describe('properties', () => {
  const parameters = { seed: 1, numRuns: 300 };
  const fragment = fc.oneof(
    fc.constantFrom(
      ' at ',
      ' in ',
      ', ',
      ' - ',
      '@',
      '/',
      '.',
      ' ',
      '2019',
      '14',
      'May',
      'Sun',
      'the ',
      '(',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const line = fc
    .array(fragment, { maxLength: 40 })
    .map(parts => parts.join(''));

  it('returns a bounded list of non-empty queries for any text', async () => {
    await fc.assert(
      fc.property(line, text => {
        const queries = parseLine(text);
        expect(queries.length).toBeLessThanOrEqual(MAX_QUERY_COUNT);
        expect(queries.flatMap(Object.values)).not.toContain('');
      }),
      parameters,
    );
  });

  it('reads nothing past the length limit, which bounds its time', async () => {
    await fc.assert(
      fc.property(line, text => {
        const longText = `${text} `.repeat(MAX_LINE_LENGTH);
        expect(parseLine(longText)).toEqual(
          parseLine(longText.slice(0, MAX_LINE_LENGTH)),
        );
      }),
      { ...parameters, numRuns: 30 },
    );
  });

  it('reads back any past date that formatQuery writes', async () => {
    const date = fc
      .date({
        min: new Date('1960-01-01'),
        max: new Date(TODAY),
        noInvalidDate: true,
      })
      .map(instant => instant.toISOString().slice(0, 10));
    await fc.assert(
      fc.property(date, value => {
        const query = {
          artistName: 'Sum 41',
          venueName: 'Club 100',
          cityName: 'Oslo',
          date: value,
        };
        expect(parseLine(formatQuery(query))[0]).toEqual(query);
      }),
      parameters,
    );
  });
});

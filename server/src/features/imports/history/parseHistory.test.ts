import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDelimitedText } from '../../../files/parseDelimitedText.ts';
import { parseHistory } from './parseHistory.ts';

function parseLines(lines, options = {}) {
  return parseHistory(parseDelimitedText(lines.join('\n'), 100), options, 2027);
}

function parseActs(header, cells) {
  const [show] = parseLines([`Date,${header}`, `2019-07-04,${cells}`]).shows;
  return [show.artistName, ...show.supportingArtists];
}

const EXPECTED_SHOW = {
  artistName: 'Low',
  venueName: 'Paradiso',
  city: 'Amsterdam',
  date: '2019-07-04',
};

describe('columns', () => {
  test.each([
    'ARTIST,VENUE,CITY,DATE',
    'Band name,Venue Name,"City, Country",Concert date',
    'artistName,venue_name,town,eventDate',
    'Artist/Band,Where,City,When',
    'Headliner,Venue,Location,Date (local)',
    'Artiste,Salle,Ville,Date du concert',
    'Künstler,Veranstaltungsort,Ort,Konzertdatum',
    'Artista,Recinto,Ciudad,Fecha',
    'Gruppo,Luogo,Città,Data',
    'Artiest,Zaal,Stad,Datum',
    'Előadó,Helyszín,Város,Időpont',
  ])('understands the header %s', header => {
    expect(
      parseLines([header, 'Low,Paradiso,Amsterdam,2019-07-04']),
    ).toMatchObject({ shows: [EXPECTED_SHOW], skippedRows: [] });
  });

  test('reads a table without a header', () => {
    expect(
      parseLines(['2019-07-04,Low,Paradiso,Amsterdam']).shows,
    ).toMatchObject([EXPECTED_SHOW]);
  });

  test('finds the header below title rows', () => {
    const lines = [
      'My concerts',
      'Updated,2020-01-01',
      '',
      'Artist,Venue,City,Date',
      'Low,Paradiso,Amsterdam,2019-07-04',
    ];
    expect(parseLines(lines)).toMatchObject({
      shows: [{ ...EXPECTED_SHOW, lineNumber: 5 }],
      skippedRows: [],
    });
  });

  test('applies the columns that the user chose', () => {
    const columns = [
      { index: 1, field: 'artist' },
      { index: 2, field: 'date' },
    ];
    expect(
      parseLines(['Artist,Venue,Date', 'Paradiso,Low,2019-07-04'], { columns })
        .shows,
    ).toMatchObject([{ artistName: 'Low', venueName: '' }]);
  });

  test('takes the city from the venue when there is no city column', () => {
    expect(
      parseLines([
        'Artist,Venue,Date',
        'Low,"Paradiso, Amsterdam, NL",2019-07-04',
      ]).shows,
    ).toMatchObject([EXPECTED_SHOW]);
  });

  test('reads a "Note" column of numbers as ratings', () => {
    expect(
      parseLines(['Artiste,Date,Note', 'Low,2019-07-04,9']).shows,
    ).toMatchObject([{ stars: 4, review: null }]);
  });

  test('dates rows by the year heading above them', () => {
    expect(
      parseLines(['Artist,Date', '2018,', 'Low,4 Jul', '2019,', 'Wilco,5 Jul'])
        .shows,
    ).toMatchObject([{ date: '2018-07-04' }, { date: '2019-07-05' }]);
  });

  test('finds setlist links under any header', () => {
    const setlistUrl =
      'https://www.setlist.fm/setlist/low/2019/paradiso-1a2b3c4d.html';
    expect(
      parseLines(['Artist,Date,Link', `Low,2019-07-04,${setlistUrl}`]).shows,
    ).toMatchObject([{ setlistId: '1a2b3c4d', setlistUrl }]);
  });
});

describe('acts', () => {
  test.each([
    'AC/DC',
    'BigFlo & Oli',
    'Tyler, The Creator',
    'Florence + The Machine',
    '!!!',
    '311',
  ])('keeps %s as one act', name => {
    expect(parseActs('Artist', `"${name}"`)).toEqual([name]);
  });

  test('splits acts at a spaced slash', () => {
    expect(parseActs('Artist', '"Low / AC/DC / Yes, Sir"')).toEqual([
      'Low',
      'AC/DC',
      'Yes, Sir',
    ]);
  });

  test('splits openers at commas outside well-known names', () => {
    expect(
      parseActs(
        'Artist,Openers',
        'Low,"The Cure, Tyler, The Creator,10,000 Maniacs"',
      ),
    ).toEqual(['Low', 'The Cure', 'Tyler, The Creator', '10,000 Maniacs']);
  });

  test('splits a lineup at commas', () => {
    expect(parseActs('Bands', '"Low, Wilco"')).toEqual(['Low', 'Wilco']);
  });

  test('reads one act a column under blank headers', () => {
    expect(parseActs('Bands,,', 'Low,"Yes, Sir",????')).toEqual([
      'Low',
      'Yes, Sir',
    ]);
  });

  test('ignores blank-headed columns after numbered openers', () => {
    expect(
      parseActs('Artist,Opener 1,Opener 2,', 'Low,Wilco,,Unrelated'),
    ).toEqual(['Low', 'Wilco']);
  });

  test('decodes HTML entities', () => {
    expect(parseActs('Artist', 'Sigur R&oacute;s &amp; R&B &#39;99')).toEqual([
      "Sigur Rós & R&B '99",
    ]);
  });
});

describe('date order', () => {
  test('is unanswered when every date reads both ways', () => {
    expect(parseLines(['Artist,Date', 'Low,04/07/2019']).dateOrder).toEqual({
      order: null,
      example: {
        text: '04/07/2019',
        readings: [
          { order: 'day_first', date: '2019-07-04' },
          { order: 'month_first', date: '2019-04-07' },
        ],
      },
    });
  });

  test.each([
    ['another row', ['Artist,Date', 'Low,04/07/2019', 'Wilco,25/07/2019']],
    ['a year-first header', ['Artist,Date (yy-mm-dd)', 'Low,19-07-04']],
    ['the header', ['Artist,Date (dd/mm/yyyy)', 'Low,04/07/2019']],
    [
      'a two-digit year that starts another row',
      ['Artist,Date', 'Low,19-07-04', 'Wilco,98-05-01'],
    ],
  ])('is settled by %s', (_title, lines) => {
    expect(parseLines(lines).shows[0].date).toBe('2019-07-04');
  });

  test('is unanswered when rows contradict each other', () => {
    expect(
      parseLines([
        'Artist,Date',
        'Low,04/07/2019',
        'Wilco,25/07/2019',
        'Beck,07/25/2019',
      ]).dateOrder.order,
    ).toBeNull();
  });

  test('is unanswered when the rows are chronological only with the year first', () => {
    const dates = ['15-03-21', '16-07-04', '16-12-17', '18-02-09'];
    expect(
      parseLines(['Artist,Date', ...dates.map(date => `Low,${date}`)])
        .dateOrder,
    ).toMatchObject({
      order: null,
      example: {
        readings: [
          { order: 'day_first', date: '2021-03-15' },
          { order: 'year_first', date: '2015-03-21' },
        ],
      },
    });
  });

  test('is not asked for when both readings are the same', () => {
    expect(parseLines(['Artist,Date', 'Low,07/07/2019']).dateOrder).toBeNull();
  });
});

describe('Concert Archives', () => {
  const history = parseLines([
    'Start Date,End Date,Status,Concert Name,Bands Seen,Bands Not Seen,Venue,Location',
    '07/04/2019,07/06/2019,Past,Summer Tour,Low / Wilco,Beck,Paradiso,"Amsterdam, North Holland, Netherlands"',
    '08/04/2019,,Cancelled,,Beck,,Paradiso,Amsterdam',
    '09/04/2019,,Rescheduled,,Beck,,Paradiso,Amsterdam',
    '10/04/2019,,Past,,,Beck,Paradiso,Amsterdam',
  ]);

  test('imports the bands seen on the start date, month first', () => {
    expect(history.shows).toMatchObject([
      { ...EXPECTED_SHOW, supportingArtists: ['Wilco'] },
    ]);
  });

  test('reports cancelled, rescheduled and unseen shows', () => {
    expect(history.skippedRows.map(row => row.reason)).toEqual([
      'not_attended',
      'not_attended',
      'missing_artist',
    ]);
  });
});

describe('reports', () => {
  test('names the line and the value of a skipped row', () => {
    expect(
      parseLines(['Artist,Date', 'Low,2019-07-04', 'Wilco,2019-02-31'])
        .skippedRows,
    ).toEqual([
      {
        lineNumber: 3,
        reason: 'invalid_date',
        summary: 'Wilco · 2019-02-31',
        value: '2019-02-31',
      },
    ]);
  });

  test('warns when a note is cut to the review limit', () => {
    expect(
      parseLines(['Artist,Date,Notes', `Low,2019-07-04,${'🎸'.repeat(501)}`]),
    ).toMatchObject({
      shows: [{ review: `${'🎸'.repeat(499)}…` }],
      warnings: [{ lineNumber: 2, reason: 'review_truncated' }],
    });
  });

  test('warns about a rating that it cannot read', () => {
    expect(
      parseLines(['Artist,Date,Rating', 'Low,2019-07-04,great']).warnings,
    ).toMatchObject([{ reason: 'invalid_rating', value: 'great' }]);
  });

  test('imports or reports every row, whatever its cells hold', async () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'Low',
        '4/7/2019',
        '2019',
        '-/-/-',
        '#VALUE!',
        '99999',
        '&#0;',
      ),
    );
    await fc.assert(
      fc.property(
        fc.array(fc.array(cell, { minLength: 5, maxLength: 5 }), {
          maxLength: 10,
        }),
        rows => {
          const text = stringify(
            [
              ['Id', 'Artist', 'Date', 'Venue', 'Rating', 'Notes'],
              ...rows.map(cells => ['x', ...cells]),
            ],
            { quoted: true },
          );
          const { shows, skippedRows } = parseLines([text]);
          expect(shows.length + skippedRows.length).toBe(rows.length);
          expect(JSON.stringify([shows, skippedRows])).not.toMatch(
            /\\u0000|\\ud[89a-f]/,
          );
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  });
});

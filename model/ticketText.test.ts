import * as fc from 'fast-check';
import type { RecognizedLine } from './recognizedLine';
import { MAX_LINE_COUNT, parseTicketText } from './ticketText';

const TODAY = '2027-01-10';

/** Stacks the lines in one column. A leading "^" marks tall type. */
function createColumn(text: string, left = 0): RecognizedLine[] {
  return text.split(' // ').map((line, index) => {
    const height = line.startsWith('^') ? 32 : 18;
    return {
      text: line.replace('^', ''),
      frame: { left, top: index * 50, width: 300, height },
    };
  });
}

const parseColumn = (text: string) =>
  parseTicketText(createColumn(text), TODAY);

const WILCO = {
  artistName: 'Wilco',
  venueName: 'Riviera Theatre',
  date: '2019-12-14',
};
const WILCO_UPPER_CASE = {
  artistName: 'WILCO',
  venueName: 'RIVIERA THEATRE',
  date: WILCO.date,
};

describe('layouts', () => {
  it.each([
    [
      'a US ticket',
      'RT1214 GA 12 45.00 // WWW.JAMUSA.COM // ^WILCO // WINTERLUDE // ^RIVIERA THEATRE // NO CAMERAS // ^SAT DEC 14 2019 7:30 PM // 14DEC19',
    ],
    [
      'a tour name above the artist',
      'WWW.JAMUSA.COM // ODE TO JOY // ^WILCO // RAIN OR SHINE // ^RIVIERA THEATRE - CHICAGO // ^SAT DEC 14 2019 8:00PM',
    ],
    [
      'an old stub',
      '2905 // JAM // PRESENTS // ^* W I L C O * // AND SPECIAL GUEST // SHARON VAN ETTEN // RIVIERA THEATRE // CHICAGO, IL // DEC // ^14 // 2019 // SATURDAY 8:00 P.M. // ADMIT ONE',
    ],
    [
      'a poster',
      'WINTER SERIES // ^WILCO // plus Local Heroes // SAT 14TH DECEMBER // RIVIERA THEATRE // TICKETS $12 ADV',
    ],
  ])('reads %s', (_, text) => {
    expect(parseColumn(text).queries[0]).toMatchObject({
      ...WILCO_UPPER_CASE,
      date: expect.stringMatching(/-12-14$/),
    });
  });

  it.each([
    [
      'a German ticket',
      'Riviera Theatre // Marktstraße 1 // 20095 Hamburg // Nord Konzerte präsentiert: // ^Wilco // Live 2017/18 // ^Reihe 4 Platz 17 // ^EUR 61,50 // Samstag // 14.Dez.19 // 18:30 Uhr // ^RADIO EINS',
    ],
    [
      'a print date in small type',
      '^Wilco // Riviera Theatre // Sa, 14.12.2019, 20:00 Uhr // 02.08.2019 10:12',
    ],
    [
      'a UK email',
      '21:07 // ^You got the tickets // ORDER # 12-3456/UK1 // Wilco // Sat 14 Dec 2019 - 7:00 pm // Riviera Theatre, Leeds // 2x Mobile Ticket // ^Order Summary',
    ],
    [
      'a wrapped order sentence',
      'Order details for Wilco - Artist Presale at // Riviera Theatre scheduled on // 12/14/2019 6:30 PM // Total $120.00',
    ],
    [
      'a resale sentence',
      "Great news, you're seeing Wilco - Admissions at Riviera Theatre, Chicago, IL on Sat Dec 14, 2019",
    ],
    [
      'an order date before a date without a year',
      'Order Number 44556677 // September 3, 2019 // ^Wilco // Sat December 14 - 3:00 PM // Riviera Theatre',
    ],
    [
      'an order date after the event',
      '^Wilco // Riviera Theatre, 4746 N Racine Ave, Chicago, United States // December 14, 2019 8:00 PM // Order #998877 - October 2, 2019 9:14 AM',
    ],
    [
      'a booking confirmation',
      'BOOKING REFERENCE // ^88776655 // Order summary // Wilco // Saturday, 14 Dec 2019 at 19.30 // Doors open: 19.00 // Riviera Theatre // Total £44.00',
    ],
    [
      'a wallet screen',
      "9:41 // My Tickets // Wilco // Sat · Dec 14, 2019 · 8:00 PM // Riviera Theatre // SEC // ^104 // Screenshots won't get you in. // Add to Apple Wallet",
    ],
  ])('reads %s', (_, text) => {
    expect(parseColumn(text).queries[0]).toMatchObject(WILCO);
  });

  it('offers the past years in which a date without a year had its weekday', () => {
    const { queries } = parseColumn(
      'Your tickets: Alpha & Beta present: Wilco // Venue // Riviera Theatre // Date & time // Sat 14 Dec,10:00 PM GMT-4',
    );
    expect(queries.slice(0, 2)).toEqual([
      { ...WILCO, date: '2024-12-14' },
      WILCO,
    ]);
  });

  it('offers every night of a tour poster', () => {
    const { queries } = parseColumn(
      '^WILCO // JULY 7 CHICAGO // JULY 10 NEW YORK',
    );
    expect(queries.slice(0, 2).map(({ date }) => date)).toEqual([
      '2026-07-10',
      '2026-07-07',
    ]);
  });

  it('joins a name that wraps', () => {
    expect(
      parseColumn('^GODSPEED YOU! // ^BLACK EMPEROR // 14 Dec 2019').queries[0]
        ?.artistName,
    ).toBe('GODSPEED YOU! BLACK EMPEROR');
  });

  it('keeps a side column from separating the promoter and the artist', () => {
    const lines = [
      ...createColumn('^BALC // ^CENTER', 0),
      ...createColumn(
        'JAM PRESENTS // ^WILCO // RIVIERA THEATRE // DEC 14 2019',
        400,
      ),
    ];
    expect(parseTicketText(lines, TODAY).queries[0]).toEqual(WILCO_UPPER_CASE);
  });

  it('works without frames', () => {
    const lines = [
      'Jam presents',
      'Wilco',
      'Riviera Theatre',
      'December 14, 2019',
    ].map(text => ({ text }));
    expect(parseTicketText(lines, TODAY).text).toBe(
      'Wilco at Riviera Theatre, 14 Dec 2019',
    );
  });

  it.each([
    'New Order',
    'Skid Row',
    'The Doors',
    'Bloc Party',
    'Thank You Scientist',
    'Taking Back Sunday',
    'The 1975',
    'U2',
    'blink-182',
    'Ticket to Ride',
    '311',
    '!!!',
    'Level 42',
    'Thursday',
    'AC/DC',
  ])('does not take %s for noise', artistName => {
    expect(
      parseColumn(`^${artistName} // Riviera Theatre // 14 Dec 2019`).queries[0]
        ?.artistName,
    ).toBe(artistName);
  });
});

it('takes no seat number for the artist when the ticket names one', () => {
  expect(
    parseColumn('^104 // Wilco // Riviera Theatre // 14 Dec 2019').queries[0],
  ).toEqual(WILCO);
});

describe('misread characters', () => {
  it.each(['OCT l0, 2017', '0CT 1O 2O17', 'TUE 10 0ct 20l7', 'IO0CT17'])(
    'reads %j, and no date from a time',
    text => {
      const { queries } = parseColumn(`^WILCO // ${text} // DOORS 6/30 PM`);
      expect(queries.map(({ date }) => date)).toEqual(['2017-10-10']);
    },
  );

  it('keeps the year when the day is unreadable', () => {
    expect(
      parseColumn('^WILCO // OCT ?#, 2017 // DOORS 6/30 PM').queries[0],
    ).toEqual({ artistName: 'WILCO', year: 2017 });
  });

  it('takes no year from a postcode or a tour', () => {
    expect(
      parseColumn('^Wilco // World Tour 2018 // Marktstrasse 12, 1997 Porto')
        .queries,
    ).toEqual([{ artistName: 'Wilco' }]);
  });

  it('offers the corrected spelling before the printed one', () => {
    expect(
      parseColumn('^R0LLlNG 5TONES').queries.map(
        ({ artistName }) => artistName,
      ),
    ).toEqual(['ROLLING STONES', 'R0LLlNG 5TONES']);
  });
});

describe('privacy', () => {
  it.each([
    'Auftragsnummer: 2233445 // gekauft von: // ^Erika Example // Wilco // Riviera Theatre // 14. Dez 2019',
    '^Wilco // Riviera Theatre // Dec 14, 2019 // Name // ^Erika Example // erika@example.com // Visa ending in 2233',
    'Wilco // Riviera Theatre // Dec 14, 2019 // Erika Example',
    '^Hi Erika Example, // Wilco // Riviera Theatre // Dec 14, 2019 // Ordered by Erika Example',
    '^Erika Example sent you 2 tickets // Wilco // Riviera Theatre // Dec 14, 2019',
    '^Wilco // Riviera Theatre // Dec 14, 2019 // SEC 104 // Erika Example // 2233 4455 6677',
    'Erika Example // ^Wilco // Riviera Theatre // Dec 14, 2019',
    '^Wilco // Order #1234 // ^Erika Example // Riviera Theatre // Dec 14, 2019',
    '^EXAMPLE/ERIKA // Wilco // Riviera Theatre // Dec 14, 2019',
    '^Hi Erika // Wilco // Riviera Theatre // Dec 14, 2019',
    'Ticket for Erika Example // ^Wilco // Riviera Theatre // Dec 14, 2019',
  ])('leaves the buyer out of %j', text => {
    expect(JSON.stringify(parseColumn(text))).not.toMatch(/erika|2233/i);
  });

  it('searches by the place and the date for an artist who could be the buyer', () => {
    const { queries } = parseColumn(
      '^WINTERLUDE // ^Jeff Tweedy // Riviera Theatre // Dec 14, 2019',
    );
    expect(queries).toContainEqual({
      venueName: WILCO.venueName,
      date: WILCO.date,
    });
  });
});

describe('properties', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'PRESENTS',
      'Venue',
      'Name',
      'Order details for ',
      ' at ',
      ' on ',
      'OCT',
      ' 14 ',
      '2019',
      '$',
      ', ',
      ' - ',
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const size = fc.integer({ min: -5, max: 900 });
  const line = fc.record(
    {
      text: fc.array(fragment, { maxLength: 6 }).map(parts => parts.join('')),
      frame: fc.record({ left: size, top: size, width: size, height: size }),
    },
    { requiredKeys: ['text'] },
  );

  it("returns text within the server's limit for any lines", async () => {
    await fc.assert(
      fc.property(fc.array(line, { maxLength: 15 }), lines => {
        expect(parseTicketText(lines, TODAY).text.length).toBeLessThanOrEqual(
          300,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('reads nothing past the line limit, which bounds its time', async () => {
    await fc.assert(
      fc.property(fc.array(line, { minLength: 2, maxLength: 4 }), lines => {
        const manyLines = Array.from(
          { length: MAX_LINE_COUNT },
          () => lines,
        ).flat();
        expect(parseTicketText(manyLines, TODAY)).toEqual(
          parseTicketText(manyLines.slice(0, MAX_LINE_COUNT), TODAY),
        );
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});

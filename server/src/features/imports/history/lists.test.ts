import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { decodeText } from '../../../files/decodeText.ts';
import { parseDelimitedText } from '../../../files/parseDelimitedText.ts';
import { parseHistory } from './parseHistory.ts';

/** Returns each show as "acts | venue | city | date | stars", then each report's reason. */
function readList(lines, encoding = 'utf-8') {
  const bytes = iconv.encode(lines.join('\r\n'), encoding, { addBOM: true });
  const { shows, skippedRows, warnings } = parseHistory(
    parseDelimitedText(decodeText(bytes), 100),
    {},
    2027,
  );
  return [
    ...shows.map(show =>
      [
        [show.artistName, ...show.supportingArtists].join(' + '),
        show.venueName,
        show.city,
        show.date,
        show.stars ?? 'unrated',
      ].join(' | '),
    ),
    ...[...skippedRows, ...warnings].map(report => report.reason),
  ];
}

test('reads a German list from Excel', () => {
  const lines = [
    'Meine Konzerte;;;;;',
    'Datum;Band;Vorband;Location;Ort;Bewertung',
    'Sa, 14.07.18;Die Ärzte;keine;Waldbühne;Berlin;5 Sterne',
    '04.07.19 20.00 Uhr;Motörhead;Mötley Crüe;Olympiahalle;München;3,5',
  ];
  expect(readList(lines, 'windows-1252')).toEqual([
    'Die Ärzte | Waldbühne | Berlin | 2018-07-14 | 4',
    'Motörhead + Mötley Crüe | Olympiahalle | München | 2019-07-04 | 3',
  ]);
});

test('reads a Spanish list whose dates are under "Día"', () => {
  const lines = [
    'Día;Grupo;Teloneros;Sala;Ciudad;Nota',
    '14/07/2018;Héroes del Silencio;ninguno;La Riviera;Madrid;9',
    '4 y 5/06/2016;Café Tacvba;;Pelícano;A Coruña;7',
  ];
  expect(readList(lines, 'windows-1252')).toEqual([
    'Héroes del Silencio | La Riviera | Madrid | 2018-07-14 | 4',
    'Café Tacvba | Pelícano | A Coruña | 2016-06-04 | 3',
  ]);
});

test('reads an Italian list saved as Unicode text', () => {
  const lines = [
    'Quando\tChi\tDove\tLocalità\tVoto',
    'martedì 4 giugno 2019\tMåneskin\tAlcatraz\tMilano\t8/10',
  ];
  expect(readList(lines, 'utf-16le')).toEqual([
    'Måneskin | Alcatraz | Milano | 2019-06-04 | 3',
  ]);
});

test('reads a Dutch list with an attendance column', () => {
  const lines = [
    'Wanneer;Wie;Waar;Plaats;Voorprogramma;Geweest',
    'za 4 mei 2019;dEUS;AB;Brussel;n.v.t.;ja',
    '3 mrt. 2017;Kensington;Ziggo Dome;Amsterdam;;nee',
  ];
  expect(readList(lines)).toEqual([
    'dEUS | AB | Brussel | 2019-05-04 | unrated',
    'not_attended',
  ]);
});

test('reads a Notion export with relations', () => {
  const lines = [
    'Name,Attended,Date,Openers,Rating,Venue',
    'Wilco,Yes,"July 4, 2019 8:00 PM (GMT+2) → July 6, 2019",Low (https://www.notion.so/Low-1a2b?pvs=21),⭐️⭐️⭐️⭐️⭐️,Paradiso (Venues/Paradiso%201a2b3c4d5e6f47a8b9c0d1e2f3a4b5c6.md)',
    'Beck,No,"May 1, 2020",,,Melkweg',
  ];
  expect(readList(lines)).toEqual([
    'Wilco + Low | Paradiso |  | 2019-07-04 | 4',
    'not_attended',
  ]);
});

test('reads a Google Sheets list with checkboxes', () => {
  const lines = [
    'Date,Artist,Headliner,Support?,Place,Location,Cancelled',
    '6/24/2016,Muse,TRUE,FALSE,The Fillmore,"San Francisco, CA",FALSE',
    '3/22/2020,Pearl Jam,TRUE,FALSE,Forum,"Inglewood, CA",TRUE',
    ',,FALSE,FALSE,,,FALSE',
  ];
  expect(readList(lines)).toEqual([
    'Muse | The Fillmore | San Francisco | 2016-06-24 | unrated',
    'not_attended',
  ]);
});

test('reads a list of nothing but the band Yes', () => {
  expect(readList(['Tour,Artist,Date', 'Union,Yes,1991-06-28'])).toEqual([
    'Yes |  |  | 1991-06-28 | unrated',
  ]);
});

test('reads a headerless list with weekdays and ratings', () => {
  const lines = [
    'Sat,14/07/2018,Low,Paradiso,Amsterdam,8/10',
    'Sun,15/07/2018,Wilco,Melkweg,Amsterdam,9/10',
  ];
  expect(readList(lines)).toEqual([
    'Low | Paradiso | Amsterdam | 2018-07-14 | 3',
    'Wilco | Melkweg | Amsterdam | 2018-07-15 | 4',
  ]);
});

test('reports the undated first row of a headerless list', () => {
  expect(readList(['?,The Cure,Wembley', '14/07/2018,Low,Paradiso'])).toEqual([
    'Low | Paradiso |  | 2018-07-14 | unrated',
    'missing_date',
  ]);
});

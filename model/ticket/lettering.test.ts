import * as fc from 'fast-check';
import { TYPEFACES } from '../ticketDesign';
import {
  MARGIN,
  MOTIF_HEIGHT,
  PERFORATION_Y,
  TICKET_WIDTH,
} from './dimensions';
import { measureText } from './fontMetrics';
import { layOutLettering } from './lettering';

const [ANTON] = TYPEFACES;
const EMPTY_CONTENT = { title: '', venue: '', city: '', date: '', caption: '' };
const NAMES = [
  'U2',
  'Khruangbin',
  '…And You Will Know Us by the Trail of Dead',
  'Мумий Тролль',
  '宇多田ヒカル',
  'Đặng Thế Nguyễn',
];
const LONG_DETAILS = {
  venue:
    'The Theater at Madison Square Garden Presented by a Sponsor with a Long Name',
  city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
  supportingArtists: ['MUNA'],
};

function layOut(content, typeface = ANTON) {
  return layOutLettering({ ...EMPTY_CONTENT, ...content }, typeface);
}

function getTexts(content, typeface = ANTON) {
  return layOut(content, typeface).map(line => line.text);
}

/** The lines whose ink crosses a margin, the motif, the perforation or the previous line. */
function findCollisions(lines) {
  let previousBottom = MOTIF_HEIGHT;
  return lines.filter(({ text, font, fontSize, baseline }) => {
    const { width, ascent, descent } = measureText(text, font);
    const isOverlapping = baseline - ascent * fontSize < previousBottom;
    previousBottom = baseline + descent * fontSize;
    return (
      isOverlapping ||
      previousBottom > PERFORATION_Y ||
      width * fontSize > TICKET_WIDTH - 2 * MARGIN + 0.001
    );
  });
}

describe.each(TYPEFACES)('in $fontFamily', typeface => {
  it.each(NAMES)('prints every word of %s unbroken', title => {
    const expectedText = typeface.isUpperCase ? title.toUpperCase() : title;

    expect(getTexts({ title }, typeface).join(' ')).toBe(expectedText);
  });

  it.each(NAMES)('keeps %s and long details clear of each other', title => {
    expect(
      findCollisions(layOut({ title, ...LONG_DETAILS }, typeface)),
    ).toEqual([]);
  });

  it('ends a 500-character name with an ellipsis', () => {
    const texts = getTexts({ title: 'Orchestra '.repeat(50) }, typeface);

    expect(texts.at(-1)).toMatch(/…$/);
  });

  it('keeps arbitrary text inside the ticket', async () => {
    const text = fc.oneof(
      fc.string({ maxLength: 500, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 40 }),
      fc.lorem({ maxCount: 12 }),
    );

    await fc.assert(
      fc.property(text, text, text, (title, venue, city) => {
        expect(
          findCollisions(layOut({ title, venue, city }, typeface)),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

it.each([
  ['Sigur Rós', 'Anton-Regular'],
  ['Мумий Тролль', 'Unbounded-Bold'],
  ['宇多田ヒカル', 'systemBold'],
])('sets %s in %s on an Anton ticket', (title, expectedFont) => {
  expect(layOut({ title })[0].font).toBe(expectedFont);
});

it('lays out decomposed accents like precomposed ones', () => {
  const title = 'Đặng Thế Nguyễn';

  expect(layOut({ title: title.normalize('NFD') })).toEqual(layOut({ title }));
});

it('wraps a long Japanese name that has no spaces', () => {
  const title = '東京スカパラダイスオーケストラ';

  const texts = getTexts({ title });

  expect(texts.length).toBeGreaterThan(1);
  expect(texts.join('')).toBe(title);
});

it('breaks an overlong word after its hyphen', () => {
  const texts = getTexts({
    venue: 'Hanns-Martin-Schleyer-Veranstaltungshalle',
  });

  expect(texts).toEqual(['HANNS-MARTIN-SCHLEYER-', 'VERANSTALTUNGSHALLE']);
});

it('counts the supporting artists that do not fit', () => {
  const supportingArtists = ['MUNA', 'Sloppy Jane', 'Charlie Hickey', 'Claud'];

  expect(getTexts({ supportingArtists })).toEqual([
    'WITH MUNA, SLOPPY JANE +2',
  ]);
});

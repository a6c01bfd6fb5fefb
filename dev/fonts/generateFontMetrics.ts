// Writes model/ticket/fontMetrics.json from assets/fonts. Run it after a ticket font changes:
// npx tsx dev/fonts/generateFontMetrics.ts
import { readFile, writeFile } from 'node:fs/promises';
import type { Glyph } from 'fontkit';

const FONT_FAMILIES = [
  'AlfaSlabOne-Regular',
  'Anton-Regular',
  'ArchivoBlack-Regular',
  'DMSerifDisplay-Regular',
  'PlayfairDisplay-ExtraBoldItalic',
  'SpaceMono-Bold',
  'SpaceMono-Regular',
  'Unbounded-Bold',
];
const OUTPUT_PATH = 'model/ticket/fontMetrics.json';

// Latin with its European and Vietnamese letters, Cyrillic, and common punctuation.
const MEASURED_CHARACTER = /[ -~¡-¬®-žƠơƯưȘ-țЁ-џҐґẠ-ỹ–—‘’“”†•…€™]/;
const LAST_MEASURED_CODE_POINT = 0x2122;

// In hundredths of an em. Coarser steps give fewer groups and a smaller file.
const ADVANCE_STEP = 1;
const EXTENT_STEP = 4;

function groupCharacters(
  characters: string[],
  step: number,
  measureEm: (character: string) => number,
): Record<string, string> {
  const groups: Record<string, string> = {};
  for (const character of characters) {
    const hundredths = Math.max(0, measureEm(character) * 100);
    const value = Math.ceil(Math.round(hundredths) / step) * step;
    groups[value] = (groups[value] ?? '') + character;
  }
  return groups;
}

async function measureFont(fontFamily: string): Promise<object> {
  const { create } = await import('fontkit');
  const font = create(await readFile(`assets/fonts/${fontFamily}.ttf`));
  if (!('unitsPerEm' in font)) {
    throw new Error(
      `${fontFamily}.ttf must be one font, received a collection`,
    );
  }
  const { unitsPerEm } = font;
  const characters = Array.from(
    { length: LAST_MEASURED_CODE_POINT + 1 },
    (_, codePoint) => String.fromCharCode(codePoint),
  ).filter(
    character =>
      MEASURED_CHARACTER.test(character) &&
      font.hasGlyphForCodePoint(character.charCodeAt(0)),
  );
  const getGlyph = (character: string): Glyph =>
    font.glyphForCodePoint(character.charCodeAt(0));

  return {
    // The baseline's distance below the middle of a line box, in em.
    baselineOffset: Number(
      ((font.ascent + font.descent) / 2 / unitsPerEm).toFixed(3),
    ),
    advances: groupCharacters(
      characters,
      ADVANCE_STEP,
      character => getGlyph(character).advanceWidth / unitsPerEm,
    ),
    ascents: groupCharacters(
      characters,
      EXTENT_STEP,
      character => getGlyph(character).bbox.maxY / unitsPerEm,
    ),
    descents: groupCharacters(
      characters,
      EXTENT_STEP,
      character => -getGlyph(character).bbox.minY / unitsPerEm,
    ),
  };
}

async function writeFontMetrics(): Promise<void> {
  const entries = await Promise.all(
    FONT_FAMILIES.map(async family => [family, await measureFont(family)]),
  );
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  await writeFile(OUTPUT_PATH, `${json}\n`);
}

writeFontMetrics();

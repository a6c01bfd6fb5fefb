import fontTables from './fontMetrics.json';

/** The PostScript name of a bundled font that tickets use. */
export type FontFamily = keyof typeof fontTables;

/** The phone's own font, for the scripts that the bundled fonts lack. */
export type SystemFont = 'system' | 'systemBold';

export type TicketFont = FontFamily | SystemFont;

/** In em. `ascent` and `descent` are the ink's extent from the baseline. */
export interface TextMetrics {
  width: number;
  ascent: number;
  descent: number;
}

// Upper estimates for the glyphs that the phone takes from its own fonts.
const EMOJI_METRICS: TextMetrics = { width: 1.3, ascent: 0.96, descent: 0.24 };
const FULL_WIDTH_METRICS: TextMetrics = {
  width: 1,
  ascent: 0.9,
  descent: 0.16,
};
const LETTER_METRICS: TextMetrics = { width: 0.74, ascent: 1, descent: 0.28 };
const SPACE_METRICS: TextMetrics = { width: 0.3, ascent: 0, descent: 0 };
const MARK_METRICS: TextMetrics = { width: 0, ascent: 1.1, descent: 0.3 };
const SYSTEM_BASELINE_OFFSET = 0.35;

const EMOJI = /\p{Extended_Pictographic}/u;
const FULL_WIDTH_CHARACTER =
  /[\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFF60\u{20000}-\u{3FFFF}]/u;
const ZERO_WIDTH_CHARACTER = /[\p{Mn}\p{Cf}]/u;

const glyphsByFont = new Map<TicketFont, Map<string, TextMetrics>>();

export function isSystemFont(font: TicketFont): font is SystemFont {
  return font === 'system' || font === 'systemBold';
}

/** Turns `{"58": "ab"}`, in hundredths of an em, into a value per character. */
function expandGroups(groups: Record<string, string>): Map<string, number> {
  return new Map(
    Object.entries(groups).flatMap(([hundredths, characters]) =>
      Array.from(
        characters,
        character => [character, Number(hundredths) / 100] as const,
      ),
    ),
  );
}

function readGlyphs(fontFamily: FontFamily): Map<string, TextMetrics> {
  const table = fontTables[fontFamily];
  const ascents = expandGroups(table.ascents);
  const descents = expandGroups(table.descents);
  return new Map(
    Array.from(expandGroups(table.advances), ([character, width]) => [
      character,
      {
        width,
        ascent: ascents.get(character) ?? 0,
        descent: descents.get(character) ?? 0,
      },
    ]),
  );
}

function getGlyphs(font: TicketFont): Map<string, TextMetrics> {
  let glyphs = glyphsByFont.get(font);
  if (!glyphs) {
    glyphs = isSystemFont(font)
      ? new Map([[' ', SPACE_METRICS]])
      : readGlyphs(font);
    glyphsByFont.set(font, glyphs);
  }
  return glyphs;
}

function estimateGlyph(character: string): TextMetrics {
  if (ZERO_WIDTH_CHARACTER.test(character)) {
    return MARK_METRICS;
  }
  if (EMOJI.test(character)) {
    return EMOJI_METRICS;
  }
  return hasFullWidthCharacter(character) ? FULL_WIDTH_METRICS : LETTER_METRICS;
}

/** Whether the text has Chinese, Japanese or Korean characters. */
export function hasFullWidthCharacter(text: string): boolean {
  return FULL_WIDTH_CHARACTER.test(text);
}

/** Symbols and emoji do not count: the phone substitutes them one by one. */
export function hasEveryLetter(font: TicketFont, text: string): boolean {
  const glyphs = getGlyphs(font);
  return (text.match(/\p{L}/gu) ?? []).every(letter => glyphs.has(letter));
}

/** Ignores kerning, which in these fonts tightens a line. */
export function measureText(text: string, font: TicketFont): TextMetrics {
  const glyphs = getGlyphs(font);
  const metrics = { width: 0, ascent: 0, descent: 0 };
  for (const character of text) {
    const glyph = glyphs.get(character) ?? estimateGlyph(character);
    metrics.width += glyph.width;
    metrics.ascent = Math.max(metrics.ascent, glyph.ascent);
    metrics.descent = Math.max(metrics.descent, glyph.descent);
  }
  return metrics;
}

/** The baseline's distance below the middle of a line box, in em. */
export function getBaselineOffset(font: TicketFont): number {
  return isSystemFont(font)
    ? SYSTEM_BASELINE_OFFSET
    : fontTables[font].baselineOffset;
}

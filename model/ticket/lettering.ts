import type { Typeface } from '../ticketDesign';
import { MARGIN, MOTIF_HEIGHT, TICKET_WIDTH } from './dimensions';
import { fitText, type FittedText, type TextBox } from './fitText';
import { hasEveryLetter, measureText, type TicketFont } from './fontMetrics';
import { BARCODE_WIDTH } from './stubMarks';

/** What a ticket prints. An empty or missing text leaves no gap. */
export interface TicketContent {
  title: string;
  supportingArtists?: readonly string[];
  venue: string;
  city: string;
  date: string;
  /** Printed under the date. A ticket has `stars` or `status`, not both. */
  stars?: number;
  status?: string;
  /** Printed under the barcode. */
  caption: string;
}

/** One line, which starts at the left margin or ends at the right one. */
export interface TextLine {
  text: string;
  font: TicketFont;
  fontSize: number;
  baseline: number;
  align: 'left' | 'right';
}

const TEXT_WIDTH = TICKET_WIDTH - 2 * MARGIN;
const TITLE_TOP = MOTIF_HEIGHT + 11;
const BODY_BOTTOM = 196;
const DETAIL_GAP = 6;
const TITLE_GAP = 11;
const DESCENDER_GAP = 2.5;
const DATE_BASELINE = 234.5;
const STATUS_BASELINE = 254;
const CAPTION_BASELINE = 258.5;

const DETAIL_BOX: TextBox = {
  font: 'SpaceMono-Regular',
  width: TEXT_WIDTH,
  height: Infinity,
  maxLineCount: 1,
  minFontSize: 8.5,
  maxFontSize: 10,
  lineHeight: 1.15,
};
const VENUE_BOX: TextBox = {
  ...DETAIL_BOX,
  font: 'SpaceMono-Bold',
  maxLineCount: 2,
};
const SUPPORT_BOX: TextBox = { ...DETAIL_BOX, maxFontSize: 8.5 };
const STATUS_BOX: TextBox = {
  ...DETAIL_BOX,
  width: TEXT_WIDTH - BARCODE_WIDTH - 8,
  minFontSize: 7,
};
const DATE_BOX: TextBox = {
  ...STATUS_BOX,
  font: 'SpaceMono-Bold',
  maxFontSize: 13,
};
const CAPTION_BOX: TextBox = {
  ...DATE_BOX,
  width: BARCODE_WIDTH + 8,
  maxFontSize: 8,
};

/** Names as many acts as fit on one line and counts the rest: "WITH MUNA +2". */
function formatSupportLine(artists: readonly string[]): string {
  let supportLine = '';
  for (let count = 1; count <= artists.length; count += 1) {
    const remainder =
      count < artists.length ? ` +${artists.length - count}` : '';
    const text = `with ${artists.slice(0, count).join(', ')}${remainder}`;
    const { width } = measureText(text.toUpperCase(), SUPPORT_BOX.font);
    if (width * SUPPORT_BOX.minFontSize > SUPPORT_BOX.width) {
      break;
    }
    supportLine = text;
  }
  return supportLine;
}

function positionLines(
  fitted: FittedText,
  font: TicketFont,
  lastBaseline: number,
  align: TextLine['align'] = 'left',
): TextLine[] {
  return fitted.lines.map(({ text, baseline }) => ({
    text,
    font,
    fontSize: fitted.fontSize,
    baseline: lastBaseline - fitted.height + baseline,
    align,
  }));
}

/** Unbounded is the bundled bold font with the most scripts. */
function selectTitleFont(typeface: Typeface, title: string): TicketFont {
  const fonts: TicketFont[] = [typeface.fontFamily, 'Unbounded-Bold'];
  return fonts.find(font => hasEveryLetter(font, title)) ?? 'systemBold';
}

function selectDetailFont(font: TicketFont, text: string): TicketFont {
  if (hasEveryLetter(font, text)) {
    return font;
  }
  return font === 'SpaceMono-Bold' ? 'systemBold' : 'system';
}

function layOutTitle(
  title: string,
  typeface: Typeface,
  lastBaseline: number,
): TextLine[] {
  const text = (typeface.isUpperCase ? title.toUpperCase() : title).normalize(
    'NFC',
  );
  const font = selectTitleFont(typeface, text);
  const box: TextBox = {
    font,
    width: TEXT_WIDTH,
    height: lastBaseline - TITLE_TOP,
    maxLineCount: 5,
    minFontSize: 11,
    maxFontSize: typeface.maxFontSize,
    lineHeight: 0.98,
  };
  const fitted = fitText(text, box);
  // A deep descender lifts the title clear of the line below it.
  const lift = Math.max(0, fitted.descent + DESCENDER_GAP - TITLE_GAP);
  return positionLines(fitted, font, lastBaseline - lift);
}

/** Stacks the details upward from the perforation; the title gets the space left. */
function layOutBody(content: TicketContent, typeface: Typeface): TextLine[] {
  const details: [string, TextBox][] = [
    [content.city, DETAIL_BOX],
    [content.venue, VENUE_BOX],
    [formatSupportLine(content.supportingArtists ?? []), SUPPORT_BOX],
  ];
  const lines: TextLine[] = [];
  let baseline = BODY_BOTTOM;
  for (const [detail, box] of details) {
    const text = detail.toUpperCase().normalize('NFC');
    const font = selectDetailFont(box.font, text);
    const fitted = fitText(text, { ...box, font });
    if (fitted.lines.length > 0) {
      lines.unshift(...positionLines(fitted, font, baseline));
      baseline -= fitted.height + DETAIL_GAP;
    }
  }
  const titleBaseline = baseline + DETAIL_GAP - TITLE_GAP;
  return [...layOutTitle(content.title, typeface, titleBaseline), ...lines];
}

function layOutStubText(
  text: string,
  box: TextBox,
  baseline: number,
  align?: TextLine['align'],
): TextLine[] {
  return positionLines(
    fitText(text.toUpperCase(), box),
    box.font,
    baseline,
    align,
  );
}

/** Every line of a ticket in reading order, in ticket units. */
export function layOutLettering(
  content: TicketContent,
  typeface: Typeface,
): TextLine[] {
  return [
    ...layOutBody(content, typeface),
    ...layOutStubText(content.date, DATE_BOX, DATE_BASELINE),
    ...layOutStubText(content.status ?? '', STATUS_BOX, STATUS_BASELINE),
    ...layOutStubText(content.caption, CAPTION_BOX, CAPTION_BASELINE, 'right'),
  ];
}

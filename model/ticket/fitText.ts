import {
  hasFullWidthCharacter,
  measureText,
  type TicketFont,
} from './fontMetrics';

export interface TextBox {
  font: TicketFont;
  width: number;
  height: number;
  maxLineCount: number;
  minFontSize: number;
  maxFontSize: number;
  /** The least distance between baselines, in em. Accents can increase it. */
  lineHeight: number;
}

export interface FittedText {
  fontSize: number;
  /** Each `baseline` is measured from the top of the first line's ink. */
  lines: { text: string; baseline: number }[];
  /** From the top of the first line's ink to the last baseline. */
  height: number;
  /** The ink's extent below the last baseline. */
  descent: number;
}

/** A run of text that is never broken. Widths are in em. */
interface Segment {
  text: string;
  width: number;
  isAfterSpace: boolean;
}

const FONT_SIZE_STEP = 0.5;
const MIN_LINE_GAP_EM = 0.02;
// One line fewer is worth a font that is this much smaller.
const FEWER_LINES_SIZE_RATIO = 0.85;
// Chinese and Japanese have no spaces, so a run wider than this is a phrase.
const MAX_FULL_WIDTH_WORD_EM = 8;
const HYPHENATED_PART = /[^-/]*[-/]+|[^-/]+/g;
const CHARACTER_WITH_MARKS = /.(?:\u200D.|\p{M}|\p{Emoji_Modifier})*/gu;

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_WITH_MARKS) ?? [];
}

function splitWord(word: string, box: TextBox): string[] {
  const maxWidth = hasFullWidthCharacter(word)
    ? Math.min(MAX_FULL_WIDTH_WORD_EM, box.width / box.minFontSize)
    : box.width / box.minFontSize;
  const canFit = (text: string): boolean =>
    measureText(text, box.font).width <= maxWidth;
  if (canFit(word)) {
    return [word];
  }
  return (word.match(HYPHENATED_PART) ?? []).flatMap(part =>
    canFit(part) ? part : splitCharacters(part),
  );
}

function splitSegments(text: string, box: TextBox): Segment[] {
  const words = text.match(/\S+/g) ?? [];
  return words.flatMap(word =>
    splitWord(word, box).map((part, index) => ({
      text: part,
      width: measureText(part, box.font).width,
      isAfterSpace: index === 0,
    })),
  );
}

function wrapSegments(
  segments: Segment[],
  box: TextBox,
  fontSize: number,
): Segment[] {
  const spaceWidth = measureText(' ', box.font).width;
  const lines: Segment[] = [];
  for (const segment of segments) {
    const line = lines[lines.length - 1];
    const addedWidth = segment.width + (segment.isAfterSpace ? spaceWidth : 0);
    if (line && (line.width + addedWidth) * fontSize <= box.width) {
      line.text += segment.isAfterSpace ? ` ${segment.text}` : segment.text;
      line.width += addedWidth;
    } else {
      lines.push({ ...segment });
    }
  }
  return lines;
}

function stackLines(
  texts: string[],
  box: TextBox,
  fontSize: number,
): FittedText {
  let firstAscent = 0;
  let descent = 0;
  let lineHeight = box.lineHeight;
  texts.forEach((text, index) => {
    const metrics = measureText(text, box.font);
    if (index === 0) {
      firstAscent = metrics.ascent;
    } else {
      lineHeight = Math.max(
        lineHeight,
        descent + MIN_LINE_GAP_EM + metrics.ascent,
      );
    }
    descent = metrics.descent;
  });
  const lines = texts.map((text, index) => ({
    text,
    baseline: (firstAscent + index * lineHeight) * fontSize,
  }));
  const height = lines[lines.length - 1]?.baseline ?? 0;
  return { fontSize, lines, height, descent: descent * fontSize };
}

function fitAtSize(
  segments: Segment[],
  box: TextBox,
  fontSize: number,
): FittedText | null {
  const lines = wrapSegments(segments, box, fontSize);
  if (
    lines.length > box.maxLineCount ||
    lines.some(line => line.width * fontSize > box.width)
  ) {
    return null;
  }
  const fitted = stackLines(
    lines.map(line => line.text),
    box,
    fontSize,
  );
  return fitted.height <= box.height ? fitted : null;
}

function appendEllipsis(text: string, box: TextBox): string {
  const characters = splitCharacters(text);
  const getLine = (): string => `${characters.join('').trimEnd()}…`;
  while (
    characters.length > 0 &&
    measureText(getLine(), box.font).width * box.minFontSize > box.width
  ) {
    characters.pop();
  }
  return getLine();
}

function truncateSegments(segments: Segment[], box: TextBox): FittedText {
  const texts = wrapSegments(segments, box, box.minFontSize).map(
    line => line.text,
  );
  for (
    let lineCount = Math.min(box.maxLineCount, texts.length);
    ;
    lineCount -= 1
  ) {
    const lastLine = appendEllipsis(texts[lineCount - 1] ?? '', box);
    const fitted = stackLines(
      [...texts.slice(0, lineCount - 1), lastLine],
      box,
      box.minFontSize,
    );
    if (fitted.height <= box.height || lineCount <= 1) {
      return fitted;
    }
  }
}

/**
 * Sets the text as large as the box allows. A word is broken only if it is wider than the
 * box at `minFontSize`, and text that overflows at that size ends in an ellipsis.
 */
export function fitText(text: string, box: TextBox): FittedText {
  const segments = splitSegments(text, box);
  let best: FittedText | null = null;
  for (
    let fontSize = box.maxFontSize;
    fontSize >= box.minFontSize;
    fontSize -= FONT_SIZE_STEP
  ) {
    if (
      best &&
      (best.lines.length <= 1 ||
        fontSize < best.fontSize * FEWER_LINES_SIZE_RATIO)
    ) {
      break;
    }
    const fitted = fitAtSize(segments, box, fontSize);
    if (fitted && (!best || fitted.lines.length < best.lines.length)) {
      best = fitted;
    }
  }
  return best ?? truncateSegments(segments, box);
}

export const RATING_SCALES = [4, 5, 10, 20, 100] as const;
export type RatingScale = (typeof RATING_SCALES)[number];

interface Rating {
  value: number;
  /** Set when the cell names its own scale, as in "8/10" and "80%". */
  scale: number | null;
}

const MAX_STARS = 4;
const MAX_RATING_LENGTH = 40;
const STARS_PATTERN = /^(?:[★⭐🌟*☆½ ]\ufe0f?)+$/u;
const NUMBER_PATTERN =
  /^(\d+(?:[.,]\d+)?) ?(½)? ?(?:(%)|(?:\/|out of|of|sur|von|de|su|van) ?(\d+))? ?(?:stars?|sterne?|ster(?:ren)?|[eé]toiles?|estrell?as?|stell[ae]|[★⭐*])?$/iu;

/** Returns null when text is no rating. */
export function readRating(text: string): Rating | null {
  if (text.length > MAX_RATING_LENGTH) {
    return null;
  }
  const compactText = text.replace(/\ufe0f/g, '');
  if (STARS_PATTERN.test(compactText)) {
    const value =
      countMatches(compactText, /[★⭐🌟*]/gu) +
      countMatches(compactText, /½/g) / 2;
    const emptyStarCount = countMatches(compactText, /☆/g);
    return {
      value,
      scale: emptyStarCount > 0 ? Math.ceil(value) + emptyStarCount : null,
    };
  }
  const [, number, half, percent, scale] =
    NUMBER_PATTERN.exec(compactText) ?? [];
  if (number === undefined) {
    return null;
  }
  return {
    value: Number(number.replace(',', '.')) + (half ? 0.5 : 0),
    scale: percent ? 100 : Number(scale) || null,
  };
}

/** A workbook stores 85% as 0.85. Returns such a column as percentages, and any other unchanged. */
export function restorePercentages(texts: string[]): string[] {
  const values = texts.filter(Boolean).map(Number);
  const holdsShares =
    values.every(value => value <= 1) &&
    values.some(value => value % 0.5 !== 0);
  return holdsShares
    ? texts.map(text => text && `${Math.round(Number(text) * 100)}%`)
    : texts;
}

/**
 * The scale that the header names, as in "Rating (1-10)", or else the smallest
 * that holds nearly all ratings, so that one "11" does not make it 100.
 */
export function detectRatingScale(
  header: string,
  texts: string[],
): RatingScale {
  const headerNumber = Number(header.match(/\d+/g)?.at(-1));
  // "★★★" beside "9/10" is not out of 10.
  const hasStars = texts.some(text => STARS_PATTERN.test(text));
  const values = (hasStars ? texts.filter(text => !text.includes('/')) : texts)
    .flatMap(text => readRating(text) ?? [])
    .map(rating => rating.scale ?? rating.value);
  const highValueCount = values.filter(value => value > 10).length;
  const maxValue = values
    .filter(value => value <= 10 || highValueCount * 2 > values.length)
    .reduce((max, value) => Math.max(max, value), 0);
  const hasFraction = values.some(value => !Number.isInteger(value));
  return (
    RATING_SCALES.find(scale => scale === headerNumber) ??
    RATING_SCALES.find(
      scale => scale >= maxValue && !(scale === 4 && hasFraction),
    ) ??
    100
  );
}

/** Returns null for a rating of zero, and undefined when text is no rating on the scale. */
export function convertToStars(
  text: string,
  defaultScale: RatingScale,
): number | null | undefined {
  const rating = readRating(text);
  const share = rating && rating.value / (rating.scale ?? defaultScale);
  if (share === null || share > 1) {
    return undefined;
  }
  return share === 0 ? null : Math.max(1, Math.round(share * MAX_STARS));
}

export interface RatingMapping {
  stars: number;
  /** The lowest and highest of the file's ratings that become this many stars. */
  lowest: string;
  highest: string;
}

export function listRatingMappings(
  texts: string[],
  scale: RatingScale,
): RatingMapping[] {
  const sortedTexts = [...new Set(texts)].sort(
    (a, b) => (readRating(a)?.value ?? 0) - (readRating(b)?.value ?? 0),
  );
  const groups = Map.groupBy(sortedTexts, text => convertToStars(text, scale));
  return [4, 3, 2, 1].flatMap(stars => {
    const lowest = groups.get(stars)?.at(0);
    const highest = groups.get(stars)?.at(-1);
    return lowest && highest ? [{ stars, lowest, highest }] : [];
  });
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

import { normalizeName } from '../../shows/names.ts';

const LOCALES = 'en fr de de-AT es it pt nl sv da nb fi pl cs ru'.split(' ');
const MIN_ABBREVIATION_LENGTH = 3;

/** Names and abbreviations to month numbers, without those that fit two months. */
const MONTHS_BY_NAME = createMonthTable();

const WEEKDAY_NAMES = new Set(LOCALES.flatMap(listWeekdayNames));

export function isWeekdayName(text: string): boolean {
  return WEEKDAY_NAMES.has(normalizeWeekdayName(text));
}

/** word must be normalized. */
export function findMonth(word: string): number | undefined {
  return MONTHS_BY_NAME.get(word);
}

function createMonthTable(): Map<string, number> {
  const table = new Map<string, number>();
  // An earlier locale keeps a spelling that a later one uses for another month.
  for (const locale of LOCALES) {
    for (const [name, spellings] of Map.groupBy(
      listSpellings(locale),
      spelling => spelling.name,
    )) {
      const [month, otherMonth] = new Set(spellings.map(item => item.month));
      if (month && !otherMonth && !table.has(name)) {
        table.set(name, month);
      }
    }
  }
  // German spreadsheets abbreviate März in a way that Intl does not.
  return table.set('mrz', 3);
}

function listSpellings(locale: string): { name: string; month: number }[] {
  const formats = (
    [
      { month: 'long' },
      { month: 'long', day: 'numeric' },
      { month: 'short' },
    ] as const
  ).map(options => new Intl.DateTimeFormat(locale, options));
  return Array.from({ length: 12 }, (_, monthIndex) =>
    formats
      .map(format =>
        normalizeName(format.format(new Date(2001, monthIndex, 15))),
      )
      .flatMap(text => text.match(/\p{L}{3,}/gu) ?? [])
      .flatMap(name => [
        name,
        name.slice(0, MIN_ABBREVIATION_LENGTH),
        name.slice(0, MIN_ABBREVIATION_LENGTH + 1),
      ])
      .map(name => ({ name, month: monthIndex + 1 })),
  ).flat();
}

function listWeekdayNames(locale: string): string[] {
  return (['long', 'short'] as const).flatMap(weekday => {
    const format = new Intl.DateTimeFormat(locale, { weekday });
    return Array.from({ length: 7 }, (_, dayIndex) =>
      normalizeWeekdayName(format.format(new Date(2001, 0, dayIndex + 1))),
    );
  });
}

function normalizeWeekdayName(text: string): string {
  return normalizeName(text).replace(/\.$/, '');
}

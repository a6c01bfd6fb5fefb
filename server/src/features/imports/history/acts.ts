import { normalizeName } from '../../shows/names.ts';
import { readCellLine, readCellText } from './cells.ts';

/** The spaces around a slash keep "AC/DC" whole. "&", "+" and "and" never separate acts. */
const ACT_SEPARATOR_PATTERN = /\s[/|]\s|\sw\/|[;\n]/;
const COMMA_PATTERN = /,(?!\d{3}\b)/;
const MAX_COMMA_PART_COUNT = 4;
/** Far more than a show keeps, so the row is still reported as shortened. */
const MAX_CELL_PART_COUNT = 1000;

const WELL_KNOWN_ACTS_WITH_COMMAS = [
  'Black Country, New Road',
  'Blood, Sweat & Tears',
  'Crosby, Stills & Nash',
  'Crosby, Stills, Nash & Young',
  'Defiance, Ohio',
  'Does It Offend You, Yeah?',
  'Earth, Wind & Fire',
  'Emerson, Lake & Palmer',
  'Hey, Nothing',
  'Loney, Dear',
  'Nothing,Nowhere.',
  'Now, Now',
  'Oh, Sleeper',
  'Peter, Paul and Mary',
  'Slaughter Beach, Dog',
  'Tyler, The Creator',
];

export type ActSplitter = (
  cell: string | undefined,
  isCommaSeparated: boolean,
) => string[];

/**
 * Creates a function that lists the acts in a cell. A comma stays inside a
 * well-known name and inside any of singleActNames.
 */
export function createActSplitter(singleActNames: string[]): ActSplitter {
  const protectedKeys = new Set(
    [...WELL_KNOWN_ACTS_WITH_COMMAS, ...singleActNames]
      .filter(name => name.includes(','))
      .map(getCommaActKey),
  );
  return (cell, isCommaSeparated) => {
    const text = readCellText(cell);
    const parts =
      isCommaSeparated && !hasActSeparator(text)
        ? splitAtCommas(text, protectedKeys)
        : text.split(ACT_SEPARATOR_PATTERN, MAX_CELL_PART_COUNT);
    return parts.map(readCellLine).filter(name => name !== '');
  };
}

export function hasActSeparator(cell: string): boolean {
  return ACT_SEPARATOR_PATTERN.test(readCellText(cell));
}

export function removeRepeatedActs(names: string[]): string[] {
  if (names.length < 2) {
    return names;
  }
  const namesByKey = Map.groupBy(names, normalizeName);
  return [...namesByKey.values()].flatMap(spellings => spellings.slice(0, 1));
}

function splitAtCommas(text: string, protectedKeys: Set<string>): string[] {
  const parts = text.split(COMMA_PATTERN, MAX_CELL_PART_COUNT);
  const names: string[] = [];
  let index = 0;
  while (index < parts.length) {
    let partCount = Math.min(MAX_COMMA_PART_COUNT, parts.length - index);
    let name = parts.slice(index, index + partCount).join(',');
    while (partCount > 1 && !protectedKeys.has(getCommaActKey(name))) {
      partCount -= 1;
      name = parts.slice(index, index + partCount).join(',');
    }
    names.push(name);
    index += partCount;
  }
  return names;
}

function getCommaActKey(name: string): string {
  return normalizeName(name)
    .replace(/\band\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

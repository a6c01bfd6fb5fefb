import { MONTH_PATTERN, WEEKDAY_PATTERN } from '../query/calendarNames';

const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  '|': '1',
  S: '5',
  B: '8',
};
const LETTERS_BY_DIGIT: Record<string, string> = {
  0: 'o',
  1: 'i',
  5: 's',
  8: 'b',
};

const CALENDAR_NAME = new RegExp(
  `^(?:${MONTH_PATTERN}|${WEEKDAY_PATTERN})$`,
  'i',
);
const ENDS_WITH_MONTH = new RegExp(`\\b(?:${MONTH_PATTERN})\\.? $`, 'i');
const STARTS_WITH_MONTH = new RegExp(`^\\.? (?:${MONTH_PATTERN})\\b`, 'i');
const COMPACT_DATE =
  /\b([\dOIlSB]{1,2})([A-Z015]{3})([\dOIlSB]{4}|[\dOIlSB]{2})\b/g;
const WORD = /[\p{L}\d|]+/gu;

function convertToDigits(text: string): string {
  return text.replace(
    /[OoIl|SB]/g,
    letter => DIGITS_BY_LETTER[letter] ?? letter,
  );
}

function convertToLetters(text: string): string {
  return text.replace(/[0158]/g, digit => LETTERS_BY_DIGIT[digit] ?? digit);
}

function findCalendarName(word: string): string | undefined {
  const spellings = [
    word,
    convertToLetters(word),
    convertToLetters(word.replace(/[1I]/g, 'l')),
    convertToLetters(word.replace(/l/g, 'i')),
  ];
  return /\p{L}/u.test(word) && word.length > 2
    ? spellings.find(spelling => CALENDAR_NAME.test(spelling))
    : undefined;
}

/** Corrects confused characters in months, weekdays and numbers: "0CT l0, 2O17". */
export function repairDateText(text: string): string {
  return text
    .replace(COMPACT_DATE, (match, day: string, month: string, year: string) =>
      findCalendarName(month) ? `${day} ${month} ${year}` : match,
    )
    .replace(WORD, word => findCalendarName(word) ?? word)
    .replace(WORD, (word, index: number, line: string) => {
      const isBesideMonth =
        ENDS_WITH_MONTH.test(line.slice(0, index)) ||
        STARTS_WITH_MONTH.test(line.slice(index + word.length));
      const isNumber =
        /^[\dOoIl|SB]{1,4}$/.test(word) &&
        (/\d/.test(word) || (isBesideMonth && word !== '|' && word !== 'So'));
      return isNumber ? convertToDigits(word) : word;
    });
}

/** Corrects confused characters inside words ("R0LLING", "RADlOHEAD"), and leaves "U2" and "deadmau5". */
export function repairWords(text: string): string {
  return text.replace(WORD, word => {
    const letters = word.replace(/[^\p{L}]/gu, '');
    if (letters.length < 3) {
      return word;
    }
    const isUpperCase =
      !/\p{Ll}/u.test(letters.replace(/l/g, '')) &&
      /\p{Lu}.*\p{Lu}/u.test(letters);
    const repaired = word.replace(
      /(?<!\d)(?:[015](?=\p{L})|0$)/gu,
      convertToLetters,
    );
    return isUpperCase
      ? repaired
          .replace(/[l|]/g, 'I')
          .replace(/(?<=\p{L}{4})5$/u, 'S')
          .toUpperCase()
      : repaired;
  });
}

/** Joins "K I S S" and removes the ornaments around a name. */
export function cleanLineText(text: string): string {
  const trimmed = text
    .replace(/\p{Cc}/gu, ' ')
    .replace(/^[\s*★☆•=~_<>«»-]+|[\s*★☆•=~_<>«»]+$/g, '');
  const isLetterSpaced = /^\p{L}(?: {1,3}\p{L}){2,}$/u.test(trimmed);
  return (isLetterSpaced ? trimmed.replace(/ (?! )/g, '') : trimmed).replace(
    /\s+/g,
    ' ',
  );
}

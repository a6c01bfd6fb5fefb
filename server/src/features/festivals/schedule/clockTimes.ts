export interface ClockRange {
  /** Minutes after midnight. Schedules in Japan write 25:00 for 01:00. */
  startMinutes: number;
  endMinutes: number | null;
}

interface ClockTime {
  hour: number;
  minute: number;
  meridiem: string | undefined;
}

const MERIDIEM = String.raw`[ap]\.?m\.?`;
const CLOCK_TIME = new RegExp(
  String.raw`^(\d{1,2})(?:[:.h]?(\d{2})(?::\d{2}(?:\.\d+)?)?)?\s*(?:(${MERIDIEM})|h|uhr)?$`,
);
const RANGE_SEPARATOR = String.raw`\s*(?:[-–—~]|\bto\b)\s*`;
const OPEN_END = /^(|late|close|end|\?+)$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00 pm'],
  ['midnight', '12:00 am'],
]);

const MARKED_TIME = String.raw`\d{1,2}(?:[:.h]\d{2}(?::\d{2})?(?:\s*${MERIDIEM})?|\s*${MERIDIEM})`;
/** A time or range that is recognizable after a name, unlike "1975" or the "5 - 9pm" of "Maroon 5 - 9pm". */
export const MARKED_RANGE_PATTERN = String.raw`(?:${MARKED_TIME}${RANGE_SEPARATOR}|\d{1,2}[-–])?${MARKED_TIME}`;
/** Also admits a bare hour before a spaced dash, as in "6 - 7pm". */
export const CLOCK_RANGE_PATTERN = String.raw`(?:(?:${MARKED_TIME}|\d{1,2})${RANGE_SEPARATOR})?${MARKED_TIME}`;

export function isUnknownValue(text: string): boolean {
  return /^(|tb[acd]|n\/a|all day|[-–—?]+)$/i.test(text);
}

/** Reads "20:30", "8pm", "20h30" or "8:30 - 9:30 PM". Returns null for anything else. */
export function parseClockRange(text: string): ClockRange | null {
  const [startText = '', endText = '', ...rest] = text
    .toLowerCase()
    .split(new RegExp(RANGE_SEPARATOR));
  const start = parseClockTime(startText);
  if (!start || rest.length > 0) {
    return null;
  }
  if (OPEN_END.test(endText)) {
    return { startMinutes: getMinutes(start), endMinutes: null };
  }
  const end = parseClockTime(endText);
  return (
    end && {
      startMinutes: getMinutes(inheritMeridiem(start, end)),
      endMinutes: getMinutes(end),
    }
  );
}

/** True when `text` can only be read one way: "20:30", "08:30" or "8:30 pm", but not "8:30". */
export function hasExplicitHalfDay(text: string): boolean {
  return /[ap]\.?m|noon|midnight|(^|[-–—~\s])(0|1[3-9]|2\d)/i.test(text);
}

function parseClockTime(text: string): ClockTime | null {
  const match = CLOCK_TIME.exec(NAMED_TIMES.get(text) ?? text);
  if (!match) {
    return null;
  }
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const meridiem = match[3]?.[0];
  const isValid = minute < 60 && hour <= (meridiem ? 12 : 29);
  return isValid ? { hour, minute, meridiem } : null;
}

/** "8 - 9 pm" starts at 8 pm, and "11 - 1 am" at 11 pm. */
function inheritMeridiem(start: ClockTime, end: ClockTime): ClockTime {
  if (start.meridiem || !end.meridiem || start.hour > 12) {
    return start;
  }
  const sameHalf = { ...start, meridiem: end.meridiem };
  return getMinutes(sameHalf) <= getMinutes(end)
    ? sameHalf
    : { ...start, meridiem: end.meridiem === 'a' ? 'p' : 'a' };
}

function getMinutes({ hour, minute, meridiem }: ClockTime): number {
  const hour24 = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return hour24 * 60 + minute;
}

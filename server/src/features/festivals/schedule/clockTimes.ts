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
  String.raw`^(\d{1,2})(?:[:.h]?(\d{2})(?::\d{2}(?:\.\d+)?)?)?\s*(?:(${MERIDIEM}|[ap])|h|hrs?|uhr|uur)?$`,
);
const RANGE_SEPARATOR = String.raw`(?:\s*[-–—~]\s*|\s+(?:to|till?|until|bis|tot|à)\s+)`;
const OPEN_END = /^(|late|close|end|\?+)$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00 pm'],
  ['midnight', '12:00 am'],
]);

const TIME_UNIT = String.raw`(?:\s*${MERIDIEM}|\s*uhr|\s*uur|h)`;
const MARKED_TIME = String.raw`\d{1,2}(?:[:.h]\d{2}(?::\d{2})?(?:${TIME_UNIT}|[ap]|\s*hrs|\sh(?=\s|$))?|${TIME_UNIT})`;
const RANGE_END = String.raw`(?:${RANGE_SEPARATOR}${MARKED_TIME}|[-–](?:midnight|noon|late|close)|${RANGE_SEPARATOR}(?:midnight|noon|late|close)(?=$|[):]| [-–—|]))`;
/** A time or range that is recognizable after a name, unlike "1975" or the "5 - 9pm" of "Maroon 5 - 9pm". */
export const MARKED_RANGE_PATTERN = String.raw`(?:\d{1,2}[-–])?${MARKED_TIME}${RANGE_END}?`;
/** Also admits a bare hour before a spaced dash, as in "6 - 7pm", and "Noon: ". */
export const CLOCK_RANGE_PATTERN = String.raw`(?:(?:\d{1,2}${RANGE_SEPARATOR})?${MARKED_TIME}${RANGE_END}?|(?:midnight|noon)(?=: | [-–—|] ))`;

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
      endMinutes: getEndMinutes(start, end),
    }
  );
}

/** True for "8:30" and "11:00", but not for "20:30", "08:30", "12:30" or "8:30 pm". */
export function isHalfDayAmbiguous(text: string): boolean {
  return (
    /^([1-9]|1[01])\b/.test(text) &&
    !/\d\s*([ap]|h|u[hu]r)|noon|midnight/i.test(text)
  );
}

/** True when `text` has am, pm or an hour without a leading zero. */
export function suggestsTwelveHourClock(text: string): boolean {
  return /^\d\b|\d\s*[ap]/i.test(text);
}

/** True when `text` has an hour that only the 24-hour clock writes. */
export function isTwentyFourHourClock(text: string): boolean {
  return (
    /(^|[-–—~\s])(0|1[3-9]|2\d)|\d\s*(h|u[hu]r)/i.test(text) &&
    !/\d\s*[ap]/i.test(text)
  );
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

/** "8 pm - 9" ends at 9 pm, and "11 pm - 1" at 1 am. */
function getEndMinutes(start: ClockTime, end: ClockTime): number {
  if (end.meridiem || !start.meridiem || end.hour > 12) {
    return getMinutes(end);
  }
  const sameHalf = getMinutes({ ...end, meridiem: start.meridiem });
  return sameHalf > getMinutes(start)
    ? sameHalf
    : getMinutes({ ...end, meridiem: start.meridiem === 'a' ? 'p' : 'a' });
}

function getMinutes({ hour, minute, meridiem }: ClockTime): number {
  const hour24 = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return hour24 * 60 + minute;
}

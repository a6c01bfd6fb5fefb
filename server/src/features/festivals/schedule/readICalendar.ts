import { DateTime, IANAZone } from 'luxon';
import ical, {
  type DateWithTimeZone,
  type ParameterValue,
  type VEvent,
} from 'node-ical';
import { cleanName } from './cleanName.ts';
import { ScheduleError } from './ScheduleError.ts';
import type { ScheduleRow, ScheduleSource, SkipReason } from './types.ts';

interface Component {
  type: string;
  line: number;
  lines: string[];
}

/** A definition is parsed with each event. Longer ones are the histories of IANA zones, which need none. */
const MAX_TIME_ZONE_LENGTH = 2000;
/** Marks a floating time, which node-ical would otherwise read in the server's zone. */
const FLOATING_TIME =
  /^(DT(?:START|END))(?:;VALUE=DATE-TIME)?:(\d{8}T\d{6})$/gm;

const TIME_ZONE_PARAMETER = /;TZID=("[^"\n]*"|[^:;\n]*)/g;
const WINDOWS_OR_OFFSET_ZONE = /Standard Time|UTC|GMT/;

/**
 * Events are parsed one at a time: node-ical reports no line numbers, and it
 * merges events that share a UID, which some festival sites give to all.
 */
export function readICalendar(
  text: string,
  maxEventCount: number,
): ScheduleSource {
  const components = splitComponents(text);
  if (components.length > maxEventCount) {
    throw new ScheduleError(
      'schedule_too_large',
      `a calendar has at most ${maxEventCount} events, received ${components.length}`,
    );
  }
  const timeZoneTexts = indexTimeZones(components);
  const source: ScheduleSource = {
    name: /^X-WR-CALNAME[^:]*:(.+)$/m.exec(text)?.[1],
    timeZone: findCalendarTimeZone(text),
    rows: [],
    skippedRows: [],
  };
  for (const { type, line, lines } of components) {
    if (type !== 'VEVENT') {
      continue;
    }
    const eventText = lines
      .join('\n')
      .replace(TIME_ZONE_PARAMETER, (_parameter, id: string) =>
        resolveTimeZoneParameter(id.replaceAll('"', ''), timeZoneTexts),
      );
    const isFloating = eventText.search(FLOATING_TIME) >= 0;
    const timeZoneId = /;TZID=(?:"([^"\n]*)"|([^:;\n]*))/.exec(eventText);
    const timeZoneText =
      timeZoneTexts.get(timeZoneId?.[1] ?? timeZoneId?.[2] ?? '') ?? '';
    const event = parseEvent(
      `${timeZoneText}\n${eventText.replace(FLOATING_TIME, '$1:$2Z')}`,
    );
    const reason = getSkipReason(event);
    if (reason) {
      source.skippedRows.push({ line, reason, text: getText(event?.summary) });
    } else if (event) {
      source.rows.push(buildRow(event, line, isFloating));
    }
  }
  return source;
}

/** The zone of the events, or else of the calendar. UTC says nothing about where the festival is. */
function findCalendarTimeZone(text: string): string | undefined {
  const ids = [
    /^DTSTART[^:\n]*;TZID="?([^:;"\n]+)/m.exec(text)?.[1],
    /^X-WR-TIMEZONE[^:]*:(.+)$/m.exec(text)?.[1],
  ];
  return ids
    .map(id => findIanaZone(id?.trim() ?? ''))
    .find(zone => zone && !zone.startsWith('Etc/'));
}

/** Some calendars prefix the name, as in "/mozilla.org/20050126_1/Europe/Berlin". */
function findIanaZone(id: string): string | undefined {
  const parts = id.split('/');
  return [parts.slice(-3).join('/'), parts.slice(-2).join('/')].find(
    zone => zone.includes('/') && IANAZone.isValidZone(zone),
  );
}

/** node-ical reads an unknown zone as the server's. Without its parameter the time floats in the festival's. */
function resolveTimeZoneParameter(
  id: string,
  timeZoneTexts: Map<string, string>,
): string {
  const ianaZone = findIanaZone(id);
  if (ianaZone) {
    return `;TZID=${ianaZone}`;
  }
  const isKnown = timeZoneTexts.has(id) || WINDOWS_OR_OFFSET_ZONE.test(id);
  return isKnown ? `;TZID="${id}"` : '';
}

function splitComponents(text: string): Component[] {
  const components: Component[] = [];
  let current: Component | null = null;
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    const marker = line.trimEnd();
    const type = /^BEGIN:(VEVENT|VTIMEZONE)$/.exec(marker)?.[1];
    if (type) {
      current = { type, line: index + 1, lines: [] };
      components.push(current);
    }
    // Only text can end in a space that matters, where a line is folded.
    current?.lines.push(
      /^(BEGIN|END|DT|STATUS|DURATION)/.test(line) ? marker : line,
    );
    if (marker === `END:${current?.type}`) {
      current = null;
    }
  }
  if (current) {
    throw new ScheduleError(
      'schedule_unreadable',
      'the file ends inside this component',
      {
        line: current.line,
        value: `BEGIN:${current.type}`,
      },
    );
  }
  return components;
}

/** Maps a TZID to its definition, which node-ical needs for a custom zone such as Outlook writes. */
function indexTimeZones(components: Component[]): Map<string, string> {
  const texts = components
    .filter(component => component.type === 'VTIMEZONE')
    .map(component => component.lines.join('\n'))
    .filter(text => text.length <= MAX_TIME_ZONE_LENGTH);
  return new Map(
    texts.map(text => [
      /^TZID:(.*)$/m.exec(text)?.[1]?.replaceAll('\\', '').trim() ?? '',
      text,
    ]),
  );
}

function parseEvent(componentText: string): VEvent | undefined {
  try {
    const calendar = ical.sync.parseICS(
      `BEGIN:VCALENDAR\n${componentText}\nEND:VCALENDAR`,
    );
    return Object.values(calendar).find(
      (component): component is VEvent => component?.type === 'VEVENT',
    );
  } catch {
    // node-ical throws on a malformed date; the caller reports the event.
    return undefined;
  }
}

function getSkipReason(event: VEvent | undefined): SkipReason | null {
  if (!(event?.start instanceof Date)) {
    return 'invalid_date';
  }
  if (getText(event.status) === 'CANCELLED') {
    return 'cancelled';
  }
  return event.rrule ? 'recurring' : null;
}

function buildRow(
  event: VEvent,
  line: number,
  isFloating: boolean,
): ScheduleRow {
  const stage = getText(event.location);
  const isAllDay = event.datetype === 'date';
  return {
    line,
    artistName: removeStageSuffix(getText(event.summary), stage),
    stage,
    // node-ical builds an all-day date at midnight in the server's zone.
    date: isAllDay ? DateTime.fromJSDate(event.start).toISODate() : '',
    start: isAllDay ? '' : formatTimestamp(event.start, isFloating),
    end: isAllDay ? '' : formatTimestamp(event.end, isFloating),
  };
}

function formatTimestamp(
  date: DateWithTimeZone | undefined,
  isFloating: boolean,
): string {
  if (!(date instanceof Date)) {
    return '';
  }
  return date.toISOString().slice(0, 16) + (isFloating ? '' : 'Z');
}

/** "Band at Main Stage" repeats the location; "Panic! at the Disco" does not. */
function removeStageSuffix(summary: string, stage: string): string {
  const suffix = [' at ', ' @ ', ' - ', ' – ', ' | ']
    .map(separator => separator + stage)
    .concat(` (${stage})`)
    .find(candidate => summary.endsWith(candidate));
  return stage && suffix ? summary.slice(0, -suffix.length) : summary;
}

function getText(value: ParameterValue | undefined): string {
  const text = typeof value === 'object' ? value.val : value;
  return typeof text === 'string' ? cleanName(text) : '';
}

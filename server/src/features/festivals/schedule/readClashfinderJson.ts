import { z } from 'zod';
import { ScheduleError } from './ScheduleError.ts';
import type { ScheduleSource } from './types.ts';

const textSchema = z.coerce
  .string()
  .nullish()
  .transform(text => text ?? '');
const clashfinderSchema = z.object({
  name: z.string().optional(),
  timezone: z.string().optional(),
  locations: z.array(
    z.object({
      name: textSchema,
      events: z
        .array(
          z.object({
            sourceLine: z.number(),
            name: textSchema,
            start: textSchema,
            end: textSchema,
            mbId: z.guid().optional().catch(undefined),
          }),
        )
        .default([]),
    }),
  ),
});

export function readClashfinderJson(text: string): ScheduleSource {
  const result = clashfinderSchema.safeParse(parseJsonWithLines(text));
  if (!result.success) {
    throw new ScheduleError(
      'schedule_unreadable',
      'JSON must be a Clashfinder export with locations[].events[]',
    );
  }
  const { name, timezone, locations } = result.data;
  const rows = locations.flatMap(location =>
    location.events.map(event => ({
      line: event.sourceLine,
      artistName: event.name,
      artistMbid: event.mbId,
      stage: location.name,
      date: '',
      start: event.start,
      end: event.end,
    })),
  );
  return { name, timeZone: timezone, rows, skippedRows: [] };
}

/** Parses JSON and adds to each object the `sourceLine` on which it opens. */
function parseJsonWithLines(text: string): unknown {
  // The reviver visits objects in the order in which they close.
  const lines = listObjectLines(text).values();
  try {
    return JSON.parse(text, (_key, value: unknown) =>
      value && typeof value === 'object' && !Array.isArray(value)
        ? { ...value, sourceLine: lines.next().value }
        : value,
    );
  } catch (error) {
    throw new ScheduleError(
      'schedule_unreadable',
      `invalid JSON: ${String(error)}`,
    );
  }
}

function listObjectLines(text: string): number[] {
  const openLines: number[] = [];
  const closedLines: number[] = [];
  let line = 1;
  let isInString = false;
  for (const [token] of text.matchAll(/\\.|["{}\n]/g)) {
    if (token === '"') {
      isInString = !isInString;
    } else if (token === '\n') {
      line += 1;
    } else if (token === '{' && !isInString) {
      openLines.push(line);
    } else if (token === '}' && !isInString) {
      closedLines.push(openLines.pop() ?? line);
    }
  }
  return closedLines;
}

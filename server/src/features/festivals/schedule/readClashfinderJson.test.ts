import { expect, it } from 'vitest';
import { parseScheduleFile } from './parseSchedule.ts';
import { describeSets } from '../../../../test/schedules.ts';

const EXPORT = `{
  "name": "Fieldwork 2026", "timezone": "Europe/London", "auth": {"result": "pass"},
  "locations": [{"name": "Barn", "events": [
    {"name": "Salt &amp; {Static}", "start": "2026-05-23 01:00", "end": "2026-05-23 02:00"},
    {"name": "No \\"Start\\""}
  ]}]
}`;

const parseText = text =>
  parseScheduleFile({ name: 'a.json', bytes: Buffer.from(text) }, {});

it('reads calendar dates in the zone of the file and decodes entities', () => {
  expect(describeSets(parseText(EXPORT))).toEqual([
    '2026-05-22 | 01:00-02:00 | Barn | Salt & {Static}',
  ]);
});

it('reports the line of an event without a start', () => {
  expect(parseText(EXPORT).skippedRows).toEqual([
    { line: 5, reason: 'missing_date', text: 'No "Start"' },
  ]);
});

it('refuses JSON of another shape', () => {
  expect(() => parseText('{"sets": []}')).toThrow('locations[].events[]');
});

it('refuses truncated JSON', () => {
  expect(() => parseText(EXPORT.slice(0, 200))).toThrow('invalid JSON');
});

import type { z } from 'zod';
import {
  parsePastedSchedule,
  parseScheduleFile,
} from './schedule/parseSchedule.ts';
import type { Schedule, ScheduleOptions } from './schedule/types.ts';
import type { previewSchema } from './schemas.ts';
import { toSetDraft } from './setDrafts.ts';

type Preview = z.output<typeof previewSchema>;

export function previewPastedSchedule(
  text: string,
  options: ScheduleOptions,
): Preview {
  return toPreview(parsePastedSchedule(text, options));
}

export function previewScheduleFile(
  file: { name: string; bytes: Buffer },
  options: ScheduleOptions,
): Preview {
  return toPreview(parseScheduleFile(file, options));
}

export function toPreview(schedule: Schedule): Preview {
  const { name, timeZone, startDate, endDate, undatedSetCount, skippedRows } =
    schedule;
  const sets = schedule.sets.map(set => toSetDraft(set, timeZone));
  return {
    name,
    timeZone,
    startDate,
    endDate,
    sets,
    undatedSetCount,
    skippedRows,
  };
}

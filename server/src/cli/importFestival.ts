import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseDatabaseConfig } from '../config.ts';
import { createPool, runInTransaction } from '../db/database.ts';
import {
  type ImportResult,
  importSchedule,
  type ScheduleImport,
} from '../features/festivals/importSchedule.ts';
import { parseScheduleFile } from '../features/festivals/schedule/parseSchedule.ts';
import { ScheduleError } from '../features/festivals/schedule/ScheduleError.ts';
import type { Schedule } from '../features/festivals/schedule/types.ts';
import { scheduleOptionsSchema } from '../features/festivals/schemas.ts';
import { toSetDraft } from '../features/festivals/setDrafts.ts';
import { idSchema, nameSchema, optionalNameSchema } from '../http/schemas.ts';
import { createLogger } from '../logger.ts';
import { runCommand } from './runCommand.ts';

const USAGE = `Usage: npm run import-festival -- FILE --name NAME --city CITY --time-zone ZONE

Imports Clashfinder JSON or CSV, iCalendar, or CSV with a header. Importing again updates in place.

  --name NAME         The festival's name, unless the file has it
  --city CITY
  --venue NAME        The grounds, printed on tickets
  --time-zone ZONE    An IANA zone such as Europe/London, unless the file has it
  --start-date DATE   The first day (YYYY-MM-DD), for files without years or dates
  --end-date DATE     The last day; sets outside the two are skipped
  --date-kind KIND    calendar or festival-days: what the date of a set after midnight means
  --date-order ORDER  day-first or month-first, for dates such as 03/07/2026
  --edition-id ID     Updates this edition, after its name, city or dates have changed
  --dry-run           Prints the sets, and the changes if DATABASE_URL is set; writes nothing`;

const OPTION_HINTS: Record<string, string> = {
  time_zone_required: '--time-zone ZONE',
  start_date_required: '--start-date YYYY-MM-DD',
  date_kind_required: '--date-kind calendar or --date-kind festival-days',
  date_order_required: '--date-order day-first or --date-order month-first',
  schedule_too_long:
    '--start-date and --end-date to skip the rows outside them',
};

const { shape } = scheduleOptionsSchema;
const valuesSchema = z.object({
  name: nameSchema.optional(),
  city: z.string('is required').pipe(optionalNameSchema),
  venue: optionalNameSchema.optional(),
  'time-zone': shape.timeZone,
  'start-date': shape.startDate,
  'end-date': shape.endDate,
  'date-kind': shape.dateKind,
  'date-order': shape.dateOrder,
  'edition-id': idSchema.optional(),
});
type Values = z.output<typeof valuesSchema>;

await runCommand(async () => {
  const { values: rawValues, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ...Object.fromEntries(
        Object.keys(valuesSchema.shape).map(name => [name, { type: 'string' }]),
      ),
      'dry-run': { type: 'boolean', default: false },
      help: { type: 'boolean' },
    },
  });
  if (rawValues.help) {
    console.log(USAGE);
    return;
  }
  if (!positionals[0] || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const values = parseValues(rawValues);
  const schedule = await readSchedule(positionals[0], values);
  const name = values.name ?? schedule.name;
  if (!name) {
    throw new Error('--name is required, because the file has no name');
  }
  const isDryRun = rawValues['dry-run'];
  printSchedule(name, schedule, isDryRun);

  const { timeZone, startDate, endDate, sets } = schedule;
  const edition = {
    name,
    city: values.city,
    venueName: values.venue,
    timeZone,
    startDate,
    endDate,
  };
  if (!isDryRun || process.env.DATABASE_URL) {
    printResult(
      await saveSchedule(
        { editionId: values['edition-id'], edition, sets },
        isDryRun,
      ),
    );
  }
  if (isDryRun) {
    console.log('Dry run: nothing was written.');
  }
});

function parseValues(rawValues: unknown): Values {
  const { data, error } = valuesSchema.safeParse(rawValues);
  if (error) {
    throw new Error(
      error.issues
        .map(issue => `--${issue.path.join()}: ${issue.message}`)
        .join('\n'),
    );
  }
  return data;
}

async function readSchedule(
  filePath: string,
  values: Values,
): Promise<Schedule> {
  const file = {
    name: path.basename(filePath),
    bytes: await readFile(filePath),
  };
  try {
    return parseScheduleFile(file, {
      timeZone: values['time-zone'],
      startDate: values['start-date'],
      endDate: values['end-date'],
      dateKind: values['date-kind'],
      dateOrder: values['date-order'],
    });
  } catch (error) {
    if (error instanceof ScheduleError && OPTION_HINTS[error.code]) {
      error.message += `. Pass ${OPTION_HINTS[error.code]}.`;
    }
    throw error;
  }
}

async function saveSchedule(
  input: ScheduleImport,
  isDryRun: boolean,
): Promise<ImportResult> {
  const pool = createPool(
    parseDatabaseConfig(process.env),
    createLogger('warn'),
  );
  try {
    return await runInTransaction(pool, async db => {
      await db.$client.query('savepoint before_import');
      const result = await importSchedule(db, input);
      if (isDryRun) {
        await db.$client.query('rollback to savepoint before_import');
      }
      return result;
    });
  } finally {
    await pool.end();
  }
}

function printSchedule(
  name: string,
  schedule: Schedule,
  hasSetList: boolean,
): void {
  for (const set of hasSetList ? schedule.sets : []) {
    const { date, startTime, endTime, stage, artistName } = toSetDraft(
      set,
      schedule.timeZone,
    );
    console.log([date, startTime, endTime, stage, artistName].join('\t'));
  }
  for (const { line, reason, text } of schedule.skippedRows) {
    console.log(`Skipped line ${line} (${reason}): ${text}`);
  }
  const stageCount = new Set(schedule.sets.flatMap(set => set.stage ?? []))
    .size;
  console.log(
    `${name}, ${schedule.startDate} to ${schedule.endDate}, ${schedule.timeZone}`,
  );
  console.log(
    `${schedule.sets.length} sets, ${stageCount} stages, ${schedule.skippedRows.length} skipped rows`,
  );
  if (schedule.dateKind) {
    console.log(`Date kind: ${schedule.dateKind}`);
  }
  if (schedule.undatedSetCount > 0) {
    console.log(
      `${schedule.undatedSetCount} sets have no day and are listed on the first day`,
    );
  }
}

function printResult(result: ImportResult): void {
  console.log(
    `${result.isNewEdition ? 'New' : 'Existing'} edition ${result.editionId}: ` +
      `${result.addedCount} sets added, ${result.changedCount} changed, ` +
      `${result.cancelledCount} cancelled; ${result.updatedTicketCount} tickets updated`,
  );
}

import type { z } from 'zod';
import { parseDatabaseConfig } from '../config.ts';
import { createPool, type Database, runInTransaction } from '../db/database.ts';
import {
  listOpenReports,
  removeShow,
  resetProfile,
  resolveReport,
  restoreUser,
  suspendUser,
} from '../features/moderation/operator.ts';
import { handleSchema } from '../features/users/schemas.ts';
import { idSchema } from '../http/schemas.ts';
import { createLogger } from '../logger.ts';
import { runCommand } from './runCommand.ts';

const USAGE = `Usage: npm run moderate -- COMMAND

  reports               List the open reports
  resolve REPORT_ID     Close a report
  remove-show SHOW_ID   Delete a show and close its reports
  reset-profile HANDLE  Remove the avatar and replace the handle
  suspend HANDLE        Sign the user out and hide them from everyone
  restore HANDLE        End a suspension`;

type Action = (db: Database, argument: string) => Promise<void>;

const ACTIONS = new Map<
  string,
  [argumentSchema: z.ZodType<string>, action: Action]
>([
  ['resolve', [idSchema, resolveReport]],
  ['remove-show', [idSchema, removeShow]],
  ['reset-profile', [handleSchema, resetProfile]],
  ['suspend', [handleSchema, suspendUser]],
  ['restore', [handleSchema, restoreUser]],
]);

function parseCommand([name = '', text]: string[]): (
  db: Database,
) => Promise<string> {
  if (name === 'reports') {
    // JSON escapes the control characters that users' text could send to the terminal.
    return async db => JSON.stringify(await listOpenReports(db), null, 2);
  }
  const [argumentSchema, action] = ACTIONS.get(name) ?? [];
  const argument = argumentSchema?.safeParse(text?.replace(/^@/, '')).data;
  if (!action || !argument) {
    throw new Error(USAGE);
  }
  return async db => {
    await action(db, argument);
    return 'Done.';
  };
}

await runCommand(async () => {
  const command = parseCommand(process.argv.slice(2));
  const pool = createPool(
    parseDatabaseConfig(process.env),
    createLogger('warn'),
  );
  console.log(await runInTransaction(pool, command));
  await pool.end();
});

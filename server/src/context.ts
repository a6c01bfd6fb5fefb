import type pg from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './db/database.ts';
import { createBoss } from './jobs/boss.ts';
import { createMailer, type Mailer } from './mail/mailer.ts';

/** The process-wide resources that routes and jobs receive. */
export interface AppContext {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  /** Runs each statement on its own, outside any transaction. */
  db: Database;
  boss: PgBoss;
  mailer: Mailer;
}

export async function openContext(
  config: Config,
  logger: Logger,
): Promise<AppContext> {
  const boss = createBoss(config.DATABASE_URL, logger);
  await boss.start();
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    pool,
    db: createDatabase(pool),
    boss,
    mailer: createMailer(config),
  };
}

/** Waits for running jobs, then closes every connection. */
export async function closeContext({ boss, pool }: AppContext): Promise<void> {
  await boss.stop();
  await pool.end();
}

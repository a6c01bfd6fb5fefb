import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

export function createBoss(connectionString: string, logger: Logger): PgBoss {
  const boss = new PgBoss({
    connectionString,
    max: 3,
    migrate: false,
    useListenNotify: true,
  });
  boss.on('error', err => logger.error({ err }, 'job queue failed'));
  return boss;
}

import { sql } from 'drizzle-orm';
import {
  fromDrizzle,
  type PgBoss,
  type Queue,
  type SendOptions,
} from 'pg-boss';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/database.ts';

export interface Job<Data extends object = object> {
  name: string;
  /** Runs on this schedule (UTC), on one instance at a time. */
  cron?: string;
  /** Retry and expiry settings. */
  queueOptions?: Omit<Queue, 'name' | 'policy' | 'partition'>;
  /** Jobs that one instance runs at once; defaults to 1. */
  concurrency?: number;
  /** Rejecting retries the job, so it must be safe to run twice. */
  handle(context: AppContext, data: Data): Promise<void>;
}

/** The job exists only if the transaction of `db` commits. Keep user data out of `data`. */
export async function enqueueJob<Data extends object>(
  { boss }: AppContext,
  db: Database,
  job: Job<Data>,
  data: Data,
  options?: SendOptions,
): Promise<void> {
  await boss.send(job.name, data, { ...options, db: fromDrizzle(db, sql) });
}

export async function createQueues(boss: PgBoss, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    const options = { notify: true, ...job.queueOptions };
    await boss.createQueue(job.name, options);
    // createQueue leaves the options of an existing queue unchanged.
    await boss.updateQueue(job.name, options);
  }
}

export async function startWorkers(
  context: AppContext,
  jobs: Job[],
): Promise<void> {
  for (const job of jobs) {
    const options = {
      localConcurrency: job.concurrency ?? 1,
      // A delayed or retried job sends no NOTIFY when it becomes due.
      notifyPollingIntervalSeconds: 2,
      burstWhenBatchFull: true,
    };
    await context.boss.work<object>(job.name, options, async batch => {
      for (const { data } of batch) {
        await runJob(context, job, data);
      }
    });
    if (job.cron) {
      await context.boss.schedule(job.name, job.cron, {});
    }
  }
}

async function runJob(
  context: AppContext,
  job: Job,
  data: object,
): Promise<void> {
  try {
    await job.handle(context, data);
  } catch (err) {
    context.logger.error({ err, job: job.name }, 'job failed');
    // pg-boss stores the error, and the original can contain user data.
    throw new Error(`Job ${job.name} failed; the server log has the cause`);
  }
}

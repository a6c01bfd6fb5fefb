import path from 'node:path';
import { Tinypool } from 'tinypool';
import { ApiError } from '../http/errors.ts';
import type { TaskOutcome, TaskRequest, Tasks } from './worker.ts';

/** The extension is .ts in src/ and .js in dist/. */
const WORKER_PATH = path.join(
  import.meta.dirname,
  `worker${path.extname(import.meta.filename)}`,
);
const MAX_WORKER_COUNT = 2;
const MAX_HEAP_MEGABYTES = 768;
const IDLE_TIMEOUT_MS = 60_000;
/** Includes the wait for a free worker. */
const TASK_TIMEOUT_MS = 120_000;
/** tinypool's error for a worker's exit has no code. */
const WORKER_EXIT_MESSAGE = 'Worker exited unexpectedly';

type TaskValue<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

/**
 * Parses users' files off the event loop, because a large one takes seconds.
 * The workers are processes: a thread that passes its heap limit inside a
 * native call, such as JSON.parse, aborts the whole server. An idle
 * worker does not keep the server alive.
 */
export class WorkerPool {
  readonly #maxHeapMegabytes: number;
  #workers?: Tinypool;

  constructor(maxHeapMegabytes: number) {
    this.#maxHeapMegabytes = maxHeapMegabytes;
  }

  /** Loads a worker now, so that the first file does not wait for one. */
  start(): void {
    this.#getWorkers();
  }

  /** Calls a function of worker.ts in a worker, and rethrows its ApiError here. */
  async runTask<Name extends keyof Tasks>(
    taskName: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<TaskValue<Name>> {
    const request: TaskRequest = { taskName, args };
    const outcome: TaskOutcome<TaskValue<Name>> = await this.#getWorkers()
      .run(request, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) })
      .catch(error => this.#throwWorkerError(error));
    if ('refusal' in outcome) {
      const { status, code, message, details } = outcome.refusal;
      throw new ApiError(status, code, message, details);
    }
    return outcome.value;
  }

  #getWorkers(): Tinypool {
    this.#workers ??= new Tinypool({
      runtime: 'child_process',
      filename: WORKER_PATH,
      name: 'executeTask',
      // The default, JSON, would turn a Buffer into an array of numbers.
      serialization: 'advanced',
      execArgv: [`--max-old-space-size=${this.#maxHeapMegabytes}`],
      minThreads: 1,
      maxThreads: MAX_WORKER_COUNT,
      idleTimeout: IDLE_TIMEOUT_MS,
    })
      // An idle worker that exits fails no task, and the pool replaces it.
      .on('error', error => process.emitWarning(error));
    return this.#workers;
  }

  #throwWorkerError(error: Error): never {
    if (error.message === WORKER_EXIT_MESSAGE) {
      throw new ApiError(
        413,
        'file_too_complex',
        `reading the file must take at most ${this.#maxHeapMegabytes} MB of memory`,
      );
    }
    throw error;
  }
}

export const workerPool = new WorkerPool(MAX_HEAP_MEGABYTES);

import path from 'node:path';
import { Tinypool } from 'tinypool';
import { ApiError } from '../../http/errors.ts';
import type { ParsedSource } from './readFile.ts';
import type { ReadResult, ReadTask } from './readFileWorker.ts';

/** The extension is .ts in src/ and .js in dist/. */
const WORKER_PATH = path.join(
  import.meta.dirname,
  `readFileWorker${path.extname(import.meta.filename)}`,
);
const MAX_WORKER_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
/** Includes the wait for a free worker. */
const TASK_TIMEOUT_MS = 120_000;
/** tinypool's error for a worker's exit has no code. */
const WORKER_EXIT_MESSAGE = 'Worker exited unexpectedly';

/**
 * Reads import files off the event loop, because a large one takes seconds.
 * The workers are processes: a thread that passes its heap limit inside a
 * native call, such as JSON.parse, aborts the whole server. An idle
 * worker does not keep the server alive.
 */
export class FileReaderPool {
  readonly #maxHeapMegabytes: number;
  #workers?: Tinypool;

  constructor(maxHeapMegabytes: number) {
    this.#maxHeapMegabytes = maxHeapMegabytes;
  }

  /** Loads a worker now, so that the first file does not wait for one. */
  start(): void {
    this.#getWorkers();
  }

  async readFile(task: ReadTask): Promise<ParsedSource> {
    const result: ReadResult = await this.#getWorkers()
      .run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) })
      .catch(error => this.#throwWorkerError(error));
    if ('refusal' in result) {
      const { status, code, message, details } = result.refusal;
      throw new ApiError(status, code, message, details);
    }
    return result.source;
  }

  #getWorkers(): Tinypool {
    this.#workers ??= new Tinypool({
      runtime: 'child_process',
      filename: WORKER_PATH,
      name: 'runReadTask',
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

import path from 'node:path';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/errors.ts';
import type { ParsedSource } from './readFile.ts';
import type { ReadResult, ReadTask } from './readFileWorker.ts';

/** The extension is .ts in src/ and .js in dist/. */
const WORKER_PATH = path.join(
  import.meta.dirname,
  `readFileWorker${path.extname(import.meta.filename)}`,
);
const MAX_THREAD_COUNT = 2;
/** Keeps a thread loaded from a file's preview to its confirmation. */
const IDLE_TIMEOUT_MS = 600_000;

/**
 * Reads import files in worker threads, because a large one takes seconds.
 * Threads start on demand, and an idle one does not keep the process alive.
 */
export class FileReaderPool {
  readonly #maxHeapMegabytes: number;
  readonly #threads: Piscina<ReadTask, ReadResult>;

  constructor(maxHeapMegabytes: number) {
    this.#maxHeapMegabytes = maxHeapMegabytes;
    this.#threads = new Piscina({
      filename: WORKER_PATH,
      name: 'runReadTask',
      minThreads: 0,
      maxThreads: MAX_THREAD_COUNT,
      idleTimeout: IDLE_TIMEOUT_MS,
      // A thread that blocks between tasks would not close the last task's file.
      atomics: 'disabled',
      resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
    });
  }

  async readFile(task: ReadTask): Promise<ParsedSource> {
    const result = await this.#threads
      .run(task)
      .catch(error => this.#throwThreadError(error));
    if ('refusal' in result) {
      const { status, code, message, details } = result.refusal;
      throw new ApiError(status, code, message, details);
    }
    return result.source;
  }

  #throwThreadError(error: NodeJS.ErrnoException): never {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new ApiError(
        413,
        'file_too_complex',
        `reading the file must take at most ${this.#maxHeapMegabytes} MB of memory`,
      );
    }
    throw error;
  }
}

import {
  previewPastedSchedule,
  previewScheduleFile,
} from '../features/festivals/preview.ts';
import { readImportFile } from '../features/imports/readFile.ts';
import { ApiError } from '../http/errors.ts';

const TASKS = { previewPastedSchedule, previewScheduleFile, readImportFile };

export type Tasks = typeof TASKS;

export interface TaskRequest {
  taskName: keyof Tasks;
  args: unknown[];
}

/** An ApiError loses its class and fields between processes, so it is returned as data. */
export type TaskOutcome<Value> =
  | { value: Value }
  | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> };

/** The entry point of a WorkerPool's process. */
export async function executeTask({
  taskName,
  args,
}: TaskRequest): Promise<TaskOutcome<unknown>> {
  try {
    return { value: await Reflect.apply(TASKS[taskName], undefined, args) };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { status, code, message, details } = error;
    return { refusal: { status, code, message, details } };
  }
}

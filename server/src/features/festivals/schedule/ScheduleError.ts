import { ApiError } from '../../../http/errors.ts';

export type ScheduleErrorCode =
  | 'schedule_unreadable'
  | 'schedule_empty'
  | 'schedule_too_large'
  | 'schedule_too_long'
  | 'time_zone_required'
  | 'start_date_required'
  | 'date_order_required'
  | 'date_kind_required'
  | 'meridiem_required';

/** The schedule as a whole cannot be read; a single bad row is skipped instead. */
export class ScheduleError extends ApiError {
  constructor(
    code: ScheduleErrorCode,
    problem: string,
    position?: { line: number; value: string },
  ) {
    const prefix = position
      ? `line ${position.line}, "${position.value}": `
      : '';
    super(422, code, prefix + problem, position);
  }
}

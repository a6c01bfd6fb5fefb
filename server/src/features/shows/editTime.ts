import type { Request } from 'express';
import { ValidationError } from '../../http/errors.ts';

/** The app's request timeout. A smaller offset cannot be told from network latency. */
const CLOCK_TOLERANCE_MS = 15_000;

interface Edit {
  updatedAt: string;
  baseUpdatedAt?: string | null;
}

/**
 * Returns when the edit was made by the server's clock, in epoch milliseconds:
 * never in the future, and never before the version that it was made on.
 */
export function getEditTime(
  request: Request,
  { updatedAt, baseUpdatedAt }: Edit,
): number {
  const now = Date.now();
  const correctedTime = Date.parse(updatedAt) + getClockOffset(request, now);
  const baseTime = baseUpdatedAt ? Date.parse(baseUpdatedAt) : 0;
  return Math.min(now, Math.max(correctedTime, baseTime, 0));
}

function getClockOffset(request: Request, now: number): number {
  const header = request.get('X-Client-Time');
  if (!header) {
    return 0;
  }
  const offset =
    now - (/^\d+$/.test(header) ? Number(header) : Date.parse(header));
  if (Number.isNaN(offset)) {
    throw new ValidationError(
      'X-Client-Time',
      'must be an ISO instant or epoch milliseconds',
    );
  }
  return Math.abs(offset) > CLOCK_TOLERANCE_MS ? offset : 0;
}

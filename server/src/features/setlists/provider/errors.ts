import { ApiError } from '../../../http/errors.ts';

export class ProviderUnavailableError extends ApiError {
  /** Set when the quota or a cooldown says how long the refusal lasts. */
  readonly retryAfterSeconds?: number;

  constructor(reason: string, retryAfterSeconds?: number) {
    super(
      503,
      'setlists_unavailable',
      `setlist.fm is unavailable: ${reason}`,
      retryAfterSeconds ? { retryAfterSeconds } : undefined,
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string().describe('Stable and snake_case.'),
      message: z.string().describe('Technical English, not for display.'),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** An expected refusal. `details.retryAfterSeconds` also sets `Retry-After`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details?: Record<string, unknown>;

  constructor(
    status: number,
    code: string,
    message: string,
    details?: Record<string, unknown>,
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Answers a missing resource and a forbidden one alike. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} not found`);
  }
}

export class ValidationError extends ApiError {
  constructor(field: string, problem: string) {
    super(400, 'invalid_request', `${field}: ${problem}`, { field });
  }
}

export const sendError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  _next,
) => {
  const { status, code, message, details } = toApiError(error);
  if (!(error instanceof ApiError) && status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details?.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response
    .status(status)
    .type('json')
    .json({ error: { code, message, details } });
};

/** Express and its body parsers mark the client's mistakes with a 4xx status. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) {
    return new ApiError(500, 'internal_error', 'Internal server error');
  }
  if (clientError.limit) {
    return new ApiError(
      413,
      'body_too_large',
      `body must be at most ${clientError.limit / 2 ** 20} MB`,
      {
        maxBytes: clientError.limit,
      },
    );
  }
  return new ApiError(
    clientError.status,
    'invalid_request',
    `Malformed request: ${clientError.message}`,
  );
}

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.ts';

/** Logs the route's pattern and never the URL or headers, which hold codes and tokens. */
export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ locals, statusCode }: Response) => ({
        route: locals.routePath,
        statusCode,
      }),
    },
  });
}

import { promisify } from 'node:util';
import express, { type Request, type Response, type Router } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import { type Database, runInTransaction } from '../db/database.ts';
import { authenticateRequest } from '../features/auth/sessions.ts';
import { ApiError, ValidationError } from './errors.ts';
import { runIdempotently } from './idempotency.ts';
import { consumeRateLimit, getClientAddress } from './rateLimit.ts';
import {
  getBodyContentType,
  getSuccessStatus,
  isTransactional,
  type Route,
} from './route.ts';
import { readUpload } from './upload.ts';

const readJson = promisify(express.json({ limit: '1mb' }));
const readForm = promisify(express.urlencoded({ limit: '1mb' }));

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) =>
      handleRequest(context, route, request, response),
    );
  }
  return router;
}

async function handleRequest(
  context: AppContext,
  route: Route,
  request: Request,
  response: Response,
): Promise<void> {
  response.locals.routePath = route.path;
  const session =
    route.authorization === 'user'
      ? await authenticateRequest(context.db, request)
      : undefined;
  if (route.rateLimit) {
    await consumeRateLimit(
      context,
      route.rateLimit,
      session?.userId ?? getClientAddress(request),
    );
  }

  // The body is read last, so that a refused caller cannot make the server buffer it.
  const file =
    route.upload && !route.upload.isStreamed
      ? await readUpload(request, response, route.upload)
      : undefined;
  if (route.body && !route.upload) {
    await readBody(route, request, response);
  }
  const input = {
    userId: session?.userId,
    sessionId: session?.id,
    params: parseInput(route.params, request.params, 'params'),
    query: route.query && parseInput(route.query, request.query, 'query'),
    body: parseInput(route.body, request.body ?? {}, 'body'),
    file,
    context,
    request,
    response,
  };

  const handle = async (db: Database): Promise<unknown> =>
    route.handle({ ...input, db });
  const result = isTransactional(route)
    ? await runInTransaction(context.pool, db =>
        session
          ? runIdempotently(db, session.userId, request, () => handle(db))
          : handle(db),
      )
    : await handle(context.db);

  if (route.response) {
    response.status(getSuccessStatus(route)).json(result);
  } else if (!route.contentType) {
    response.status(getSuccessStatus(route)).end();
  }
}

async function readBody(
  route: Route,
  request: Request,
  response: Response,
): Promise<void> {
  const contentType = getBodyContentType(route);
  // The parsers skip any other type, and the route would then run with its defaults.
  if (request.get('Content-Type') && request.is(contentType) === false) {
    throw new ApiError(
      415,
      'invalid_request',
      `Content-Type must be ${contentType}`,
      { field: 'Content-Type' },
    );
  }
  await (route.isForm ? readForm : readJson)(request, response);
}

function parseInput(
  schema: z.ZodType | undefined,
  value: unknown,
  location: string,
): unknown {
  const result = schema?.safeParse(value);
  const issue = result?.error?.issues[0];
  if (issue) {
    throw new ValidationError(issue.path.join('.') || location, issue.message);
  }
  return result?.data;
}

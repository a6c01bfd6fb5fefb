import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/database.ts';
import type { RateLimit } from './rateLimit.ts';
import type { UploadedFile, UploadOptions } from './upload.ts';

type Authorization = 'public' | 'user';
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteContract<Auth, Params, Query, Body, Upload, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/shows/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  /** Also the app's cache tags: a GET provides them, a write invalidates them. */
  tags: string[];
  authorization: Auth;
  /** Counted per user, or per IP address on a public route. */
  rateLimit?: RateLimit;
  params?: Params;
  query?: Query;
  /** JSON; with `upload` or `isForm`, the form's text fields. */
  body?: Body;
  /** Accepts multipart/form-data with one file in the field `file`. */
  upload?: Upload;
  /** Accepts an HTML form instead of JSON. */
  isForm?: boolean;
  /** Defaults to 200, or to 204 without `response` and `contentType`. */
  status?: number;
  /** The JSON that `handle` returns. */
  response?: Result;
  /** Set when `handle` writes a file or a page to `response` itself. */
  contentType?: string;
  /**
   * Every method but GET runs in one transaction and honors Idempotency-Key.
   * Set to false when the handler waits for anything but the database.
   */
  isTransactional?: boolean;
}

export interface RouteInput<Auth, Params, Query, Body, Upload> {
  userId: Auth extends 'user' ? string : undefined;
  sessionId: Auth extends 'user' ? string : undefined;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  file: Upload extends { isStreamed: true }
    ? undefined
    : Upload extends UploadOptions
      ? UploadedFile
      : undefined;
  /** The request's transaction, if it has one. */
  db: Database;
  context: AppContext;
  request: Request;
  response: Response;
}

type AnyRouteInput = RouteInput<
  Authorization,
  z.ZodType,
  z.ZodType,
  z.ZodType,
  UploadOptions | undefined
>;

export interface Route extends RouteContract<
  Authorization,
  z.ZodObject,
  z.ZodObject,
  z.ZodType,
  UploadOptions,
  z.ZodType
> {
  handle(input: AnyRouteInput): unknown;
}

type MaybePromise<Value> = Value | Promise<Value>;

/** One declaration gives validation, the handler's types and the OpenAPI operation. */
export function defineRoute<
  Auth extends Authorization,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Upload extends UploadOptions | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>(
  route: RouteContract<Auth, Params, Query, Body, Upload, Result> & {
    handle(
      input: RouteInput<Auth, Params, Query, Body, Upload>,
    ): MaybePromise<Result extends z.ZodType ? z.output<Result> : void>;
  },
): Route {
  return route as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.contentType ? 200 : 204);
}

export function isTransactional(route: Route): boolean {
  return route.isTransactional ?? route.method !== 'get';
}

/** For a route with `body` and without `upload`. */
export function getBodyContentType({ isForm }: Route): string {
  return isForm ? 'application/x-www-form-urlencoded' : 'application/json';
}

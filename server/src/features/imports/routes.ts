import type { RateLimit } from '../../http/rateLimit.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { MAX_EXPORT_ZIP_BYTES } from './limits.ts';
import { previewImport, previewUpload } from './preview.ts';
import {
  assertState,
  getImport,
  listImports,
  toImportResponse,
} from './records.ts';
import {
  importListSchema,
  importOptionsSchema,
  importPreviewSchema,
  importSchema,
  setlistFmImportSchema,
  undoResultSchema,
} from './schemas.ts';
import { confirmImport, discardImport, undoImport } from './service.ts';
import { startSetlistFmImport } from './setlistFm.ts';

/** Previewing and confirming both parse the whole file. */
const PARSE_RATE_LIMIT: RateLimit = {
  name: 'import_parse',
  requestCount: 120,
  windowSeconds: 600,
};

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/imports/preview',
    operationId: 'uploadImportFile',
    summary:
      'Reads a CSV, TSV or .xlsx file (10 MB) or an export zip (2 GB) into a draft, and saves no show',
    tags: ['ImportPreview'],
    authorization: 'user',
    rateLimit: { name: 'import_upload', requestCount: 30, windowSeconds: 3600 },
    upload: { maxBytes: MAX_EXPORT_ZIP_BYTES, isStreamed: true },
    response: importPreviewSchema,
    isTransactional: false,
    handle: ({ context, userId, request, response }) =>
      previewUpload(context, userId, request, response),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/setlistfm',
    operationId: 'startSetlistFmImport',
    summary: "Starts fetching a setlist.fm user's attended shows into a draft",
    tags: ['Imports'],
    authorization: 'user',
    rateLimit: {
      name: 'import_setlistfm',
      requestCount: 10,
      windowSeconds: 86_400,
    },
    body: setlistFmImportSchema,
    status: 202,
    response: importSchema,
    handle: async ({ context, db, userId, body }) =>
      toImportResponse(
        await startSetlistFmImport(context, db, userId, body.userName),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/imports',
    operationId: 'listImports',
    summary: 'Lists past and running imports, newest first',
    tags: ['Imports'],
    authorization: 'user',
    response: importListSchema,
    handle: async ({ db, userId }) => ({
      imports: (await listImports(db, userId)).map(toImportResponse),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/imports/{id}',
    operationId: 'getImport',
    summary: "Returns an import's state and progress",
    tags: ['Imports'],
    authorization: 'user',
    params: idParamsSchema,
    response: importSchema,
    handle: async ({ db, userId, params }) =>
      toImportResponse(await getImport(db, userId, params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/{id}/preview',
    operationId: 'previewImport',
    summary: 'Previews a draft with other options',
    tags: ['ImportPreview'],
    authorization: 'user',
    rateLimit: PARSE_RATE_LIMIT,
    params: idParamsSchema,
    body: importOptionsSchema,
    response: importPreviewSchema,
    isTransactional: false,
    async handle({ context, db, userId, params, body }) {
      const record = await getImport(db, userId, params.id);
      assertState(record, 'draft');
      return previewImport(context, record, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/imports/{id}/confirm',
    operationId: 'confirmImport',
    summary:
      "Saves a draft's shows atomically; an export with photos stays `saving` until a job has stored them",
    tags: ['Imports'],
    authorization: 'user',
    rateLimit: PARSE_RATE_LIMIT,
    params: idParamsSchema,
    body: importOptionsSchema,
    response: importSchema,
    isTransactional: false,
    handle: async ({ context, userId, params, body }) =>
      toImportResponse(await confirmImport(context, userId, params.id, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/{id}/undo',
    operationId: 'undoImport',
    summary:
      "Deletes an import's shows, except those edited, pinned or tagged since",
    tags: ['Imports'],
    authorization: 'user',
    params: idParamsSchema,
    response: undoResultSchema,
    handle: ({ db, userId, params }) => undoImport(db, userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/imports/{id}',
    operationId: 'discardImport',
    summary: 'Discards an import that is not confirmed',
    tags: ['Imports'],
    authorization: 'user',
    params: idParamsSchema,
    isTransactional: false,
    handle: ({ context, userId, params }) =>
      discardImport(context, userId, params.id),
  }),
];

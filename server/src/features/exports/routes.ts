import { defineRoute, type Route } from '../../http/route.ts';
import { writeExport } from './service.ts';

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account/export',
    operationId: 'exportAccount',
    summary:
      'Streams a zip of the account: shows.csv, houselights.json and the photos',
    tags: ['Account'],
    authorization: 'user',
    rateLimit: { name: 'export', requestCount: 10, windowSeconds: 3600 },
    contentType: 'application/zip',
    async handle({ context, userId, response }) {
      response.attachment('houselights-export.zip');
      await writeExport(context, userId, response).catch(ignoreCancellation);
    },
  }),
];

/** A client that cancels its download is no server error. */
function ignoreCancellation(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

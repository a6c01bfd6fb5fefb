import { defineRoute, type Route } from '../../http/route.ts';
import { workerPool } from '../../workers/WorkerPool.ts';
import { MAX_FILE_BYTES } from '../imports/limits.ts';
import { findLineUp } from './findLineUp.ts';
import { toPreview } from './preview.ts';
import {
  editionInputSchema,
  pastedScheduleSchema,
  previewSchema,
  scheduleOptionsSchema,
  timeZoneListSchema,
} from './schemas.ts';

const common = {
  authorization: 'user' as const,
  method: 'post' as const,
  tags: ['FestivalPreviews'],
  rateLimit: {
    name: 'festival-preview',
    requestCount: 60,
    windowSeconds: 3600,
  },
  response: previewSchema,
  isTransactional: false,
};

/** These routes store nothing: the app shows the result and then adds its sets. */
export const previewRoutes: Route[] = [
  defineRoute({
    ...common,
    path: '/festival-previews/text',
    operationId: 'previewPastedSchedule',
    summary: 'Read a pasted line-up',
    body: pastedScheduleSchema,
    handle: ({ body: { text, ...options } }) =>
      workerPool.runTask('previewPastedSchedule', text, options),
  }),
  defineRoute({
    ...common,
    path: '/festival-previews/file',
    operationId: 'previewScheduleFile',
    summary: 'Read a Clashfinder, iCalendar or CSV file',
    upload: { maxBytes: MAX_FILE_BYTES },
    body: scheduleOptionsSchema,
    handle: ({ file, body }) =>
      workerPool.runTask(
        'previewScheduleFile',
        { name: file.name, bytes: file.buffer },
        body,
      ),
  }),
  defineRoute({
    ...common,
    path: '/festival-previews/setlists',
    operationId: 'previewSetlistLineUp',
    summary: 'Build the line-up of a past festival from setlist.fm',
    body: editionInputSchema,
    handle: async ({ context, userId, body }) =>
      toPreview(
        await findLineUp({ context, userId, priority: 'background' }, body),
      ),
  }),
  defineRoute({
    authorization: 'user',
    method: 'get',
    path: '/time-zones',
    operationId: 'listTimeZones',
    summary: 'List the IANA time zones, which the phone cannot enumerate',
    tags: ['TimeZones'],
    response: timeZoneListSchema,
    handle: () => ({ timeZones: Intl.supportedValuesOf('timeZone') }),
  }),
];

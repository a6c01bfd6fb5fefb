import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { NotFoundError, sendError } from './http/errors.ts';
import { createFontHandlers } from './http/fonts.ts';
import { createRequestLog } from './http/requestLog.ts';
import type { Route } from './http/route.ts';
import { createRouter } from './http/router.ts';

/** A page of 20 items stays below this; a first sync or a schedule exceeds it. */
const COMPRESSION_THRESHOLD = '32kb';

export function createApp(context: AppContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLog(context.logger));
  // Pages load nothing from other origins, and must also work over local HTTP.
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  app.use(compression({ threshold: COMPRESSION_THRESHOLD, level: 1 }));
  app.use('/fonts', createFontHandlers());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createRouter(context, routes));
  app.use(() => {
    throw new NotFoundError('Route');
  });
  app.use(sendError);
  return app;
}

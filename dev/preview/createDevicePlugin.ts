import path from 'node:path';
import express from 'express';
import type { Connect, Plugin } from 'vite';
import { PACKAGES_DIRECTORY } from '../paths';
import {
  AIRPLANE_MODE_COOKIE,
  API_PATH,
  INBOX_PATH,
  OCR_PATHS,
} from './constants';

function servePackageFiles(directory: string): express.Handler {
  return express.static(path.join(PACKAGES_DIRECTORY, directory));
}

/** Serves what the stand-ins need from outside the page: airplane mode and the OCR engine's files. */
export function createDevicePlugin(inboxUrl: string): Plugin {
  const app = express();

  // Closing the connection makes the request fail as it does without a network.
  app.use(API_PATH, (request, _response, next) => {
    if (request.headers.cookie?.includes(`${AIRPLANE_MODE_COOKIE}=true`)) {
      request.socket.destroy();
    } else {
      next();
    }
  });
  app.get(INBOX_PATH, (_request, response) => response.redirect(inboxUrl));
  app.use(OCR_PATHS.worker, servePackageFiles('tesseract.js/dist'));
  app.use(OCR_PATHS.core, servePackageFiles('tesseract.js-core'));
  app.use(
    OCR_PATHS.language,
    servePackageFiles('@tesseract.js-data/eng/4.0.0_best_int'),
  );

  function addMiddleware(server: { middlewares: Connect.Server }): void {
    server.middlewares.use(app);
  }

  return {
    name: 'houselights-device',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

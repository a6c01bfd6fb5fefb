import { createRequire } from 'node:module';
import path from 'node:path';
import express, { type RequestHandler } from 'express';

const FONT_PACKAGES = ['anton', 'inter', 'space-mono'];

const require = createRequire(import.meta.url);

/** Serves the app's typefaces to the pages, whose visitors then contact no other host. */
export function createFontHandlers(): RequestHandler[] {
  return FONT_PACKAGES.map(name => {
    const manifestPath = require.resolve(`@fontsource/${name}/package.json`);
    return express.static(path.join(path.dirname(manifestPath), 'files'), {
      maxAge: '30 days',
    });
  });
}

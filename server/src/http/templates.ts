import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Response } from 'express';
import Handlebars from 'handlebars';

const TEMPLATES_DIRECTORY = path.join(import.meta.dirname, '../../templates');

/** Compiles `templates/<name>.hbs`. Values are HTML-escaped unless the name ends in `.txt`. */
export function loadTemplate<Data>(name: string): (data: Data) => string {
  const source = readFileSync(
    path.join(TEMPLATES_DIRECTORY, `${name}.hbs`),
    'utf8',
  );
  return Handlebars.compile<Data>(source, { noEscape: name.endsWith('.txt') });
}

const renderLayout = loadTemplate<{ title: string; content: string }>(
  'pages/layout',
);

/** Sends `content`, the output of a template, inside the shared page layout. */
export function sendPage(
  response: Response,
  title: string,
  content: string,
): void {
  response.type('html').send(renderLayout({ title, content }));
}

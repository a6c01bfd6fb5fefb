import { stripVTControlCharacters } from 'node:util';
import { decodeHTMLStrict } from 'entities';

const FORMATTING_TAG = /<\/?(?:a|b|br|em|i|p|span|strong)(?:\s[^<>]*)?\/?>/gi;

/** Removes what scraping a festival's site leaves in a name. */
export function cleanName(text: string): string {
  return decodeHTMLStrict(stripVTControlCharacters(text))
    .replace(FORMATTING_TAG, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .toWellFormed()
    .trim();
}

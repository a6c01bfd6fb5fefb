import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { decodeText } from './decodeText.ts';

const TEXT =
  'artist,review\nBjörk,it was the best of the shows that I have seen in the year and the end of the night was the one\n';

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['utf-16be', true],
  ['windows-1252', false],
])('decodes %s with byte order mark %s', (encoding, addBOM) => {
  expect(decodeText(iconv.encode(TEXT, encoding, { addBOM }))).toBe(TEXT);
});

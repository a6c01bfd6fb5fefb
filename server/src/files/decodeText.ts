import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/**
 * Decodes a text file and drops its byte order mark. chardet alone ranks
 * ISO-8859-1 above UTF-8 for English text with fewer than four accents.
 */
export function decodeText(bytes: Buffer): string {
  const encoding = isUtf8(bytes) ? null : chardet.detect(bytes);
  return iconv.decode(bytes, encoding ?? 'utf-8');
}

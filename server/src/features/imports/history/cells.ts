import { decodeHTMLStrict } from 'entities';

/** What people and spreadsheets write in a cell that has no value. */
const PLACEHOLDER_PATTERN =
  /^(?:[?\-–—_]+|0|n\/a|tb[acd]|none|null|unknown|#n\/a|#(?:value|ref|name|div\/0|num|null|error|spill)[!?])$/i;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\u200b\ufeff]/gu;
const PLAIN_TEXT_PATTERN = /^[ -%'-~]*$/;

/** Returns a cell's text with its line breaks, or '' for a placeholder. */
export function readCellText(cell: string | undefined = ''): string {
  const text = (PLAIN_TEXT_PATTERN.test(cell) ? cell : decodeCell(cell)).trim();
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns a cell's text on one line, or '' for a placeholder. */
export function readCellLine(cell: string | undefined): string {
  return readCellText(cell).replace(/\s+/g, ' ');
}

function decodeCell(cell: string): string {
  return decodeHTMLStrict(cell)
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .toWellFormed()
    .normalize('NFC');
}

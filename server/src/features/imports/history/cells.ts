import { decodeHTMLStrict } from 'entities';

/** What people and spreadsheets write in a cell that has no value. */
const PLACEHOLDER_PATTERN =
  /^(?:[?\-–—_]+|0|n\/a|n\.a\.|n\.v\.t\.?|k\.a\.|tb[acd]|none|no (?:support|openers?)|keine|geen|aucune?|ningun[oa]|nessun[oa]|null|unknown|#n\/a|#(?:value|ref|name|div\/0|num|null|error|spill)[!?])$/i;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\u200b\ufeff]/gu;
/** Notion writes a relation as "Paradiso (https://www.notion.so/…)", or with the path of its exported page. */
const NOTION_LINK_PATTERN =
  / \((?:https:\/\/www\.notion\.so\/[^\s()]*|[^\s()]*[0-9a-f]{32}\.(?:md|csv|html))\)/g;
const CHECKED_PATTERN =
  /^(?:true|yes|y|x|[✓✔✅☑]\ufe0f?|ja|oui|s[iíì]|sim|wahr|waar|vrai|vero|verdadero)$/iu;
const UNCHECKED_PATTERN =
  /^(?:false|no|n|[✗❌☐]|nein|nee|nej|non|não|falsch|onwaar|faux|falso)$/iu;
const PLAIN_TEXT_PATTERN = /^[ -%'-~]*$/;

/** Returns a cell's text with its line breaks, or '' for a placeholder. */
export function readCellText(cell: string | undefined = ''): string {
  const text = (PLAIN_TEXT_PATTERN.test(cell) ? cell : decodeCell(cell))
    .replace(NOTION_LINK_PATTERN, '')
    .trim();
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns a cell's text on one line, or '' for a placeholder. */
export function readCellLine(cell: string | undefined): string {
  return readCellText(cell).replace(/\s+/g, ' ');
}

/** Returns undefined when text is no value of a checkbox or a yes-or-no column. */
export function readCheckbox(text: string): boolean | undefined {
  if (CHECKED_PATTERN.test(text)) {
    return true;
  }
  return UNCHECKED_PATTERN.test(text) ? false : undefined;
}

function decodeCell(cell: string): string {
  return decodeHTMLStrict(cell)
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .toWellFormed()
    .normalize('NFC');
}

import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDelimitedText } from './parseDelimitedText.ts';
import { RowLimitError, UnclosedQuoteError } from './table.ts';

function parseCells(text) {
  return parseDelimitedText(text, 100).map(row => row.cells);
}

test('reads back any table in any delimiter and line ending', async () => {
  const cell = fc
    .string({ unit: fc.constantFrom(...'aé ,;|\t"\n') })
    .map(text => `x${text}x`);
  await fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell, cell), { maxLength: 8 }),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (rows, delimiter, lineEnding) => {
        const table = [['artist', 'venue', 'date'], ...rows];
        const text = stringify(table, {
          delimiter,
          record_delimiter: lineEnding,
          quoted_match: /\n/,
        });
        expect(parseCells(text)).toEqual(table);
      },
    ),
    { seed: 7 },
  );
});

test('numbers rows by their first line, past empty rows and multi-line cells', () => {
  const rows = parseDelimitedText('a,b\n\n,\n"c\r\nd",e\nf,g', 100);
  expect(rows.map(row => row.lineNumber)).toEqual([1, 4, 6]);
});

test('detects the delimiter below a title that contains another one', () => {
  expect(parseCells('Gigs, 2001 to now\na;b\nc, d;e')[2]).toEqual([
    'c, d',
    'e',
  ]);
});

test('keeps quotes inside an unquoted cell', () => {
  expect(parseCells('a\tb\n"Weird Al" Yankovic\t12" club')[1]).toEqual([
    '"Weird Al" Yankovic',
    '12" club',
  ]);
});

test('reports the line of an unclosed quote', () => {
  expect(() => parseCells('a,b\nc,d\n"e,f\ng,h')).toThrow(
    new UnclosedQuoteError(3),
  );
});

test('throws RowLimitError above maxRowCount', () => {
  expect(() => parseDelimitedText('a,b\n'.repeat(3), 2)).toThrow(RowLimitError);
});

test('does not count trailing empty rows toward maxRowCount', () => {
  expect(parseDelimitedText(`a,b\n${',\n'.repeat(50)}`, 2)).toHaveLength(1);
});

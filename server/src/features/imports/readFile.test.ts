import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createZip, importFile, uploadFile } from '../../../test/imports.ts';
import { createImage, createShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const user = await server.createUser();

const MEGABYTE = 2 ** 20;

function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'mm/dd/yyyy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}

function createCsv(rowCount) {
  return [
    'Artist,Date',
    ...Array.from(
      { length: rowCount },
      (_, index) => `Act ${index},2019-07-04`,
    ),
  ].join('\n');
}

describe('a workbook', () => {
  test('gives date and number cells as they are displayed', async () => {
    const workbook = await createWorkbook({
      Shows: [
        ['Artist', 'Date'],
        [311, new Date('2019-07-04')],
      ],
    });
    const { body } = await uploadFile(user, workbook, 'shows.xlsx').expect(200);
    expect(body).toMatchObject({
      shows: [{ artistName: '311', date: '2019-07-04', lineNumber: 2 }],
      dateOrder: null,
    });
  });

  test('opens on the first sheet with known headers and names the others', async () => {
    const workbook = await createWorkbook({
      Totals: [['Spent', 120]],
      Shows: [
        ['Artist', 'Date'],
        ['Low', '2019'],
      ],
    });
    const { body } = await uploadFile(user, workbook, 'shows.xlsx').expect(200);
    expect(body).toMatchObject({
      shows: [{ artistName: 'Low' }],
      sheets: { names: ['Totals', 'Shows'], index: 1 },
    });
  });

  test('opens on the sheet with dates rather than on a summary with known headers', async () => {
    const workbook = await createWorkbook({
      Stats: [
        ['Artist', 'Count', 'Venue'],
        ['Low', 3, 'Metro'],
        ['Updated', '2020-01-01'],
      ],
      Shows: [
        [new Date('2019-07-04'), 'Low', 'Metro'],
        [new Date('2019-07-05'), 'Low', 'Vic'],
      ],
    });
    const { body } = await uploadFile(user, workbook, 'shows.xlsx').expect(200);
    expect(body.sheets.index).toBe(1);
  });

  test("takes a missing year from the sheet's name", async () => {
    const workbook = await createWorkbook({
      'Gigs 2018': [
        ['Artist', 'Date'],
        ['Low', '4 Jul'],
      ],
    });
    const { body } = await uploadFile(user, workbook, 'shows.xlsx').expect(200);
    expect(body.shows).toMatchObject([{ date: '2018-07-04' }]);
  });
});

describe('a refused file', () => {
  test.each([
    ['is empty', () => '', 422, 'empty_file'],
    ['has only a header', () => 'Artist,Date', 422, 'empty_file'],
    [
      'has an unclosed quote',
      () => 'Artist,Date\n"Low,2019',
      422,
      'unclosed_quote',
    ],
    ['is an image', () => createImage().toBuffer(), 415, 'unsupported_file'],
    [
      'is some other zip',
      () => createZip({ 'notes.txt': 'Low' }),
      415,
      'unsupported_file',
    ],
    [
      'is a truncated zip',
      async () => (await createZip({ 'notes.txt': 'Low' })).subarray(0, 40),
      422,
      'corrupt_file',
    ],
    [
      'is a workbook without sheets',
      () => createZip({ 'xl/workbook.xml': '<' }),
      422,
      'corrupt_file',
    ],
    ['has 20,001 rows', () => createCsv(20_001), 413, 'too_many_rows'],
    [
      'is one byte past 10 MB',
      () => 'a'.repeat(10 * MEGABYTE + 1),
      413,
      'file_too_large',
    ],
    [
      'is far past 10 MB',
      () => 'a'.repeat(11 * MEGABYTE),
      413,
      'file_too_large',
    ],
    [
      'is a workbook that inflates past 64 MB',
      () => createZip({ 'xl/workbook.xml': ' '.repeat(65 * MEGABYTE) }),
      413,
      'expansion_too_large',
    ],
    [
      'is a workbook with a value in its last cell',
      () =>
        createZip({
          'xl/workbook.xml': '',
          'xl/worksheets/sheet1.xml':
            '<row r="1048576"><c r="XFD1048576"/></row>',
        }),
      413,
      'expansion_too_large',
    ],
    [
      'is an export that inflates past 64 MB',
      () => createZip({ 'houselights.json': ' '.repeat(65 * MEGABYTE) }),
      413,
      'expansion_too_large',
    ],
    [
      'is an export of a later version',
      () =>
        createZip({
          'houselights.json':
            '{"format":"houselights-export","version":2,"shows":[]}',
        }),
      422,
      'export_too_new',
    ],
  ])('that %s names the cause', async (_title, createContent, status, code) => {
    const { body } = await uploadFile(user, await createContent()).expect(
      status,
    );
    expect(body.error.code).toBe(code);
  });

  test('that understates the size of an entry is corrupt', async () => {
    const zip = await createZip({ 'houselights.json': ' '.repeat(MEGABYTE) });
    const uncompressedSizeOffset = zip.indexOf('PK\x01\x02', 0, 'latin1') + 24;
    zip.writeUInt32LE(10, uncompressedSizeOffset);
    const { body } = await uploadFile(user, zip).expect(422);
    expect(body.error.code).toBe('corrupt_file');
  });

  test('that would take the account past 20,000 shows names that limit', async () => {
    const owner = await server.createUser();
    await createShow(owner);
    const { body } = await uploadFile(owner, createCsv(20_000)).expect(422);
    expect(body.error).toMatchObject({
      code: 'show_limit_reached',
      details: { maxShowCount: 20_000 },
    });
  });
});

test('imports a file of exactly 20,000 rows', async () => {
  expect(
    await importFile(await server.createUser(), createCsv(20_000)),
  ).toMatchObject({ importedCount: 20_000 });
});

test('drops a stray NUL from a text file', async () => {
  const { body } = await uploadFile(user, 'Artist,Date\nL\0ow,2019').expect(
    200,
  );
  expect(body.shows).toMatchObject([{ artistName: 'Low' }]);
});

test.each([
  ['Konzerte%20f%C3%BCr%20mich.csv', 'Konzerte für mich.csv'],
  ['100% live.csv', '100% live.csv'],
])('reads the uploaded file name %s as %s', async (fileName, expected) => {
  const { body } = await uploadFile(user, createCsv(1), fileName).expect(200);
  expect(body.name).toBe(expected);
});

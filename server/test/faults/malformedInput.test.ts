import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { startFakeProvider } from '../fakeProvider.ts';
import { startMailSink } from '../mailSink.ts';
import { startTestServer } from '../testServer.ts';
import {
  type Field,
  listFields,
  listOperations,
  type Operation,
} from './support/openApi.ts';
import {
  createAccount,
  JSON_TYPE,
  MULTIPART_TYPE,
  sendRequest,
  startRequest,
} from './support/requests.ts';
import { startServerProcess } from './support/serverProcess.ts';
import { listExtremeValues, listInvalidValues } from './support/values.ts';

vi.setConfig({ testTimeout: 180_000 });

const MEGABYTE = 2 ** 20;

const server = await startTestServer();
const instance = await startServerProcess(server, {
  ...(await startFakeProvider()).environment,
  SMTP_URL: (await startMailSink()).url,
});
afterAll(() => instance.kill());

// Prints the cause of a 500, which the response does not reveal.
afterEach(() => {
  const logLines = instance.logLines.splice(0);
  expect(logLines.filter(line => line.includes('request failed'))).toEqual([]);
});

const operations = listOperations();
const operationsWithFields = operations.filter(
  operation => listFields(operation).length > 0,
);
const listOperationsOfType = (contentType: string) =>
  operations.filter(operation => operation.contentType === contentType);

const listDateNames = (operation: Operation) =>
  listFields(operation)
    .filter(({ schema }) => schema.format === 'date')
    .map(({ path }) => path.at(-1));

async function connectAccount(operation: Operation) {
  const account = await createAccount(server, operation);
  return { ...account, user: instance.connectUser(account.user) };
}

function listMutations(
  operation: Operation,
  listValues: (field: Field, isJson: boolean) => unknown[],
) {
  return listFields(operation).flatMap(field => {
    const isJson =
      field.location === 'body' && operation.contentType === JSON_TYPE;
    const name = field.path.join('.');
    return listValues(field, isJson).map(value => ({
      field,
      value,
      name,
      label: `${name} = ${inspect(value, { maxStringLength: 40, maxArrayLength: 3 })}`,
    }));
  });
}

describe.each(operationsWithFields)('$method $path', operation => {
  it('names the field whose value the schema forbids', async () => {
    const account = await connectAccount(operation);

    for (const mutation of listMutations(operation, listInvalidValues)) {
      const { status, body } = await sendRequest(account, operation, mutation);

      expect.soft(status, mutation.label).toBe(400);
      expect
        .soft(body.error?.details?.field, mutation.label)
        .toContain(mutation.name);
    }
  });

  it('answers an extreme value without a server error', async () => {
    const account = await connectAccount(operation);

    for (const mutation of listMutations(operation, listExtremeValues)) {
      const { status } = await sendRequest(account, operation, mutation);

      expect.soft(status, mutation.label).toBeLessThan(500);
    }
  });
});

it.each(operations.filter(operation => listDateNames(operation).length > 0))(
  '$method $path answers without a server error when all dates are extreme',
  async operation => {
    const account = await connectAccount(operation);
    const dateNames = listDateNames(operation);

    for (const date of ['1000-01-01', '2999-12-31', '9999-12-31']) {
      const findExample = (name: string) =>
        dateNames.includes(name) ? date : account.findExample(name);

      const { status } = await sendRequest(
        { ...account, findExample },
        operation,
      );

      expect.soft(status, date).toBeLessThan(500);
    }
  },
);

describe.each(listOperationsOfType(JSON_TYPE))('$method $path', operation => {
  it('refuses a body that is not a JSON object', async () => {
    const account = await connectAccount(operation);
    const deepArray = '['.repeat(100_000) + ']'.repeat(100_000);

    for (const text of ['{"a":', 'null', '[]', '"a"', '\0', deepArray]) {
      await startRequest(account, operation)
        .type('json')
        .send(text)
        .expect(400);
    }
  });

  it('refuses a body of another content type', async () => {
    const account = await connectAccount(operation);

    await startRequest(account, operation).type('text').send('{}').expect(415);
  });

  it('names the limit for a body over 1 MB, compressed or not', async () => {
    const account = await connectAccount(operation);
    const text = JSON.stringify({ padding: 'a'.repeat(MEGABYTE) });

    for (const [encoding, bytes] of [
      ['identity', Buffer.from(text)],
      ['gzip', gzipSync(text)],
    ] as const) {
      await startRequest(account, operation)
        .type('json')
        .set('Content-Encoding', encoding)
        .serialize(() => bytes as unknown as string)
        .send({})
        .expect(413, /at most 1 MB/);
    }
  });

  it.each(
    listFields(operation).filter(({ schema }) => schema.type === 'array'),
  )('refuses 300,000 invalid items in $path', async field => {
    const account = await connectAccount(operation);
    const value = Array(300_000).fill({});

    const { body } = await sendRequest(account, operation, { field, value });

    expect(body.error.details.field).toContain(field.path.join('.'));
  });
});

describe.each(listOperationsOfType(MULTIPART_TYPE))(
  '$method $path',
  operation => {
    const header =
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

    it.each([
      ['has no parts', '--x--'],
      ['is truncated', `${header}Artist`],
      ['has two files', `${header}a\r\n${header}b\r\n--x--`],
      ['has a malformed part', '--x\r\n\0\r\n\r\n--x--'],
    ])('names the field when the form %s', async (_description, text) => {
      const { status, body } = await startRequest(
        await connectAccount(operation),
        operation,
      )
        .set('Content-Type', `${MULTIPART_TYPE}; boundary=x`)
        .send(text);

      expect([status, body.error.details]).toEqual([400, { field: 'file' }]);
    });

    it('answers an arbitrary file without a server error', async () => {
      const account = await connectAccount(operation);
      const signature = fc.constantFrom(
        '',
        '\xff\xd8\xff',
        '\xff\xfe',
        'PK\x03\x04',
        'BEGIN:VCALENDAR\nBEGIN:VEVENT\n',
        '{"locations":',
        'Artist,Date\n',
      );

      await fc.assert(
        fc.asyncProperty(
          signature,
          fc.uint8Array({ maxLength: 200 }),
          fc.constantFrom('jpg', 'csv', 'xlsx', 'zip', 'ics', 'json'),
          async (prefix, bytes, extension) => {
            const file = Buffer.concat([Buffer.from(prefix, 'latin1'), bytes]);

            const { status } = await startRequest(account, operation).attach(
              'file',
              file,
              `🎸.${extension}`,
            );

            expect(status).toBeLessThan(500);
          },
        ),
        { seed: 1, numRuns: 60 },
      );
    });
  },
);

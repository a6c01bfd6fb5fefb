import { AxiosError } from 'axios';
import { toApiError } from './errors';

function createResponseError(status, data) {
  return new AxiosError('failed', undefined, undefined, null, { status, data });
}

it.each([
  ['ERR_NETWORK', 'offline'],
  ['ECONNABORTED', 'timeout'],
])('maps %s to %s', (code, kind) => {
  expect(toApiError(new AxiosError('failed', code))).toEqual({ kind });
});

it.each([
  [400, 'refused'],
  [429, 'unavailable'],
  [502, 'unavailable'],
])('maps status %d with an HTML body to %s', (status, kind) => {
  expect(toApiError(createResponseError(status, '<html>'))).toEqual({
    kind,
    status,
  });
});

it("keeps the server's code and details", () => {
  const error = {
    code: 'invalid_code',
    message: 'wrong',
    details: { attemptsLeft: 4 },
  };

  expect(toApiError(createResponseError(400, { error }))).toMatchObject({
    code: 'invalid_code',
    details: { attemptsLeft: 4 },
  });
});

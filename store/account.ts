import { sendRequest, type ApiRequest } from '../api/sendRequest';
import type { AppThunk, RootState } from './types';

/**
 * One sign-in. Work that spans an await holds on to its Account, so that it
 * cannot reach whoever signs in next.
 */
export interface Account {
  userId: string;
  token: string;
}

export class SessionEndedError extends Error {
  constructor() {
    super('the session that started this operation has ended');
  }
}

export function selectToken(state: RootState): string | null {
  return state.session.token;
}

export function getAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** Throws when nobody is signed in. */
export function requireAccount(state: RootState): Account {
  const { session, token } = state.session;
  if (session.status !== 'signedIn' || token === null) {
    throw new SessionEndedError();
  }
  return { userId: session.user.id, token };
}

/** Runs task in the write queue, unless the session has ended by then. */
export function writeAsAccount<Result>(
  account: Account,
  task: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (_, getState, { enqueueWrite }) =>
    enqueueWrite(() => {
      if (selectToken(getState()) !== account.token) {
        throw new SessionEndedError();
      }
      return task();
    });
}

/** Sends request with the token of account, whoever is signed in now. */
export function sendAsAccount<ResponseBody>(
  account: Account,
  request: ApiRequest,
): AppThunk<Promise<ResponseBody>> {
  return (_dispatch, _getState, { httpClient }) =>
    sendRequest(httpClient, {
      ...request,
      headers: {
        ...request.headers,
        Authorization: getAuthorization(account.token),
      },
    });
}

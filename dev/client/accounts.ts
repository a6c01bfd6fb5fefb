import { getMailCode, listMails, waitForMail } from '../mail/inbox';
import type { StackAddresses } from '../stack/startStack';
import { ApiClient } from './ApiClient';

export interface User {
  id: string;
  handle: string;
  email: string;
}

export interface Account {
  user: User;
  token: string;
  api: ApiClient;
}

type Addresses = Pick<StackAddresses, 'apiUrl' | 'inboxUrl'>;

/** Asks the server for a sign-in code and reads it from the inbox. */
export async function requestCode(
  { apiUrl, inboxUrl }: Addresses,
  email: string,
): Promise<string> {
  const previousMails = await listMails(inboxUrl, email);
  await new ApiClient(apiUrl).request('POST', '/auth/signup', { email });
  return getMailCode(await waitForMail(inboxUrl, email, previousMails.length));
}

/** Signs in with the mailed code, which creates the account if email is new. */
export async function signIn(
  stack: Addresses,
  email: string,
): Promise<Account> {
  const code = await requestCode(stack, email);
  const { token, user } = await new ApiClient(stack.apiUrl).request<
    Omit<Account, 'api'>
  >('POST', '/auth/confirm', { email, code });
  return { user, token, api: new ApiClient(stack.apiUrl, token) };
}

export async function setHandle(
  account: Account,
  handle: string,
): Promise<Account> {
  await account.api.request('PATCH', '/account', { handle });
  return { ...account, user: { ...account.user, handle } };
}

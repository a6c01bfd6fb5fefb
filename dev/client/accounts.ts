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

/** Signs in with the mailed code, which creates the account if email is new. */
export async function signIn(
  { apiUrl, inboxUrl }: Pick<StackAddresses, 'apiUrl' | 'inboxUrl'>,
  email: string,
): Promise<Account> {
  const anonymousApi = new ApiClient(apiUrl);
  const previousMails = await listMails(inboxUrl, email);
  await anonymousApi.request('POST', '/auth/signup', { email });
  const mail = await waitForMail(inboxUrl, email, previousMails.length);
  const { token, user } = await anonymousApi.request<Omit<Account, 'api'>>(
    'POST',
    '/auth/confirm',
    { email, code: getMailCode(mail) },
  );
  return { user, token, api: new ApiClient(apiUrl, token) };
}

export async function setHandle(
  account: Account,
  handle: string,
): Promise<Account> {
  await account.api.request('PATCH', '/account', { handle });
  return { ...account, user: { ...account.user, handle } };
}

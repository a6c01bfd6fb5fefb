import { setHandle, type Account } from '../client/accounts';
import type { StackAddresses } from '../stack/startStack';
import { seedFestivals } from './festivals';
import { seedFriends } from './friends';
import { seedShows } from './shows';

export const SAMPLE_EMAIL = 'frontrow@example.com';
const SAMPLE_HANDLE = 'frontrow';

/** Fills a new account with a diary, festivals and friends, and resolves it with its new handle. */
export async function seedSampleData(
  stack: StackAddresses,
  newAccount: Account,
): Promise<Account> {
  const account = await setHandle(newAccount, SAMPLE_HANDLE);
  const shows = await seedShows(account);
  await seedFestivals({ stack, account, shows });
  await seedFriends({ stack, account, shows });
  return account;
}

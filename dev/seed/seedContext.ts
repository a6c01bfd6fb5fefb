import type { Show } from '../../api/generated';
import type { Account } from '../client/accounts';
import type { StackAddresses } from '../stack/startStack';

export interface SeedContext {
  stack: StackAddresses;
  /** The sample account, @frontrow. */
  account: Account;
  /** Its shows outside festivals, oldest first. */
  shows: Show[];
}

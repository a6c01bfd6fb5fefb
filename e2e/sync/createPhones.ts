import { randomUUID } from 'node:crypto';
import { signIn } from '../../dev/client/accounts';
import { drawConcertPhoto } from '../../dev/seed/drawConcertPhoto';
import { SimulatedPhone, type Addresses } from './SimulatedPhone';

/** Creates an account, and phones that are signed in to it and synced. */
export async function createPhones(addresses: Addresses, phoneCount: number) {
  const email = `sync-${randomUUID()}@example.com`;
  const account = await signIn(addresses, email);
  const jpeg = await drawConcertPhoto(200, 1);
  const phones: SimulatedPhone[] = [];
  while (phones.length < phoneCount) {
    const phone = new SimulatedPhone(addresses, email, jpeg);
    await phone.launch();
    await phone.signIn();
    await phone.sync();
    phones.push(phone);
  }
  return { account, phones };
}

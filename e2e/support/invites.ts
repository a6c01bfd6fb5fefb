import type { Page } from '@playwright/test';
import { Client } from 'pg';
import type { Invite } from '../../api/generated';
import type { Account } from '../../dev/client/accounts';
import { createShow, type ShowInput } from '../../dev/client/shows';
import type { StackAddresses } from '../../dev/stack/startStack';
import { pressButton } from './controls';

/** Logs a show and resolves an invite to it. */
export async function createInvite(inviter: Account, fields?: ShowInput) {
  const { id: showId } = await createShow(inviter, fields);
  const invite = await inviter.api.request<Invite>('POST', '/invites', {
    showId,
  });
  return { ...invite, showId };
}

/** No request can age an invite, so this edits the run's database. */
export async function expireInvite(stack: StackAddresses, showId: string) {
  const client = new Client(stack.databaseUrl);
  await client.connect();
  await client.query(
    'update invites set expires_at = now() where show_id = $1',
    [showId],
  );
  await client.end();
}

/** Opens the Invite screen for a show, from Friends. */
export async function chooseInviteShow(page: Page, artistName: string) {
  await pressButton(page, 'Invite by text');
  await page.getByRole('button', { name: artistName }).click();
}

export async function pasteInviteLink(page: Page, text: string) {
  await page.getByRole('button', { name: 'Paste the link' }).click();
  await page.getByRole('textbox', { name: 'Invite link' }).fill(text);
  await pressButton(page, 'Use this invite');
}

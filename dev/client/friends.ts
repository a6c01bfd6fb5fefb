import type { Notification, Show } from '../../api/generated';
import type { Account } from './accounts';

export async function followUser(
  follower: Account,
  followee: Account,
): Promise<void> {
  await follower.api.request('PUT', `/follows/${followee.user.id}`);
}

export async function requireFollowApproval({ api }: Account): Promise<void> {
  await api.request('PATCH', '/account', { requiresFollowApproval: true });
}

export async function editShow(
  { api }: Account,
  showId: string,
  changes: Partial<Show>,
): Promise<void> {
  await api.request('PATCH', `/shows/${showId}`, {
    ...changes,
    updatedAt: new Date().toISOString(),
  });
}

/** Resolves the first page of the account's notifications. */
export async function listNotifications({
  api,
}: Account): Promise<Notification[]> {
  const { items } = await api.request<{ items: Notification[] }>(
    'GET',
    '/notifications',
  );
  return items;
}

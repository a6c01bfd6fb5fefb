import type { Notification } from '../src/features/notifications/schemas.ts';
import type { TestServer, TestUser } from './testServer.ts';

export async function followUser(
  follower: TestUser,
  followee: TestUser,
): Promise<void> {
  await follower.api.put(`/follows/${followee.id}`).expect(200);
}

export async function createFriends(
  server: TestServer,
): Promise<{ owner: TestUser; follower: TestUser }> {
  const [owner, follower] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await followUser(follower, owner);
  return { owner, follower };
}

/** The `items` of a list route. */
export async function getItems<Item>(
  user: TestUser,
  path: string,
): Promise<Item[]> {
  const response = await user.api.get(path).expect(200);
  return response.body.items;
}

export async function getNotifications(
  user: TestUser,
  type: Notification['type'],
): Promise<Notification[]> {
  const notifications = await getItems<Notification>(user, '/notifications');
  return notifications.filter(notification => notification.type === type);
}

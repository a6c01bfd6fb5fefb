import type { Notification, UserSummary } from '../../api/generated';
import { buildShow } from './buildShow';

export const TEST_ACTOR: UserSummary = {
  id: 'actor-id',
  handle: 'railrider',
  avatarKey: null,
  avatarUrl: null,
  outgoingFollow: 'none',
  incomingFollow: 'accepted',
};

export function buildNotification(
  fields: Partial<Notification> = {},
): Notification {
  return {
    id: 'notification-id',
    type: 'shared_show',
    refId: 'show-id',
    read: false,
    createdAt: '2026-02-11T22:00:00.000Z',
    actor: TEST_ACTOR,
    show: buildShow({ artistName: 'Wilco', venueName: 'Metro' }),
    group: null,
    ...fields,
  };
}

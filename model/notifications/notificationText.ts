import type { Notification } from '../../api/generated';
import { formatCount } from '../../formatters/counts';
import { joinParts } from '../../formatters/names';

export interface NotificationText {
  /** The heading of a system notification. */
  title: string;
  /** Who acted. With predicate it makes a sentence. */
  subject: string;
  predicate: string;
}

export function isFollowRequest({ type, actor }: Notification): boolean {
  return type === 'new_follower' && actor.incomingFollow === 'requested';
}

function formatSubject({ actor, group }: Notification): string {
  const otherCount = (group?.actorCount ?? 1) - 1;
  return otherCount > 0
    ? `@${actor.handle} and ${formatCount(otherCount, 'other')}`
    : `@${actor.handle}`;
}

/** Formats "Wilco at Metro", "3 sets at Lakeshore" or "3 shows". */
function formatShows({ show, group }: Notification): string {
  if (group === null || group.showCount === 1) {
    return joinParts([show?.artistName, show?.venueName], ' at ');
  }
  return show?.festival && show.festivalEditionId === group.id
    ? `${formatCount(group.showCount, 'set')} at ${show.festival.name}`
    : formatCount(group.showCount, 'show');
}

export function formatNotification(
  notification: Notification,
): NotificationText {
  const subject = formatSubject(notification);
  const shows = formatShows(notification);
  const isPlural = (notification.group?.actorCount ?? 1) > 1;
  switch (notification.type) {
    case 'shared_show':
      return {
        title: isPlural ? 'You were all there' : 'You were both there',
        subject,
        predicate: `also saw ${shows}.`,
      };
    case 'suggestion':
      return {
        title: 'Were you there?',
        subject,
        predicate: `${isPlural ? 'say' : 'says'} you saw ${shows}.`,
      };
    case 'invite_claimed':
      return {
        title: 'Invite accepted',
        subject,
        predicate: `accepted your invite for ${shows}.`,
      };
    case 'new_follower':
      return isFollowRequest(notification)
        ? {
            title: 'Follow request',
            subject,
            predicate: 'asked to follow you.',
          }
        : {
            title: 'New follower',
            subject,
            predicate: 'started following you.',
          };
  }
}

/**
 * A system notification replaces the one with the same id. A festival's first
 * notification has no group yet, so its edition stands in for the group's id.
 */
export function getDisplayId({ id, type, group, show }: Notification): string {
  const editionId = type === 'invite_claimed' ? null : show?.festivalEditionId;
  return `${type}:${group?.id ?? editionId ?? id}`;
}

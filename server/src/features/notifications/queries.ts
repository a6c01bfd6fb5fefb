import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import {
  createPage,
  decodeTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../../http/paging.ts';
import { canViewNotification } from '../access/rules.ts';
import { selectPreviewColumns } from '../shows/columns.ts';
import type { ShowPreview } from '../shows/schemas.ts';
import { selectUserSummary } from '../users/summary.ts';
import type { Notification } from './schemas.ts';

/** Whether the alias `member` is displayed as one with the alias `item`. */
const IS_GROUP_MEMBER = sql`member.group_id = item.group_id and member.user_id = item.user_id and member.type = item.type`;

/** Whether `item` is displayed: the newest visible notification stands for its group. */
function isDisplayed(viewerId: string): SQL {
  return sql`${canViewNotification(viewerId, 'item')} and (item.group_id is null or not exists (
    select from notifications member
    where ${IS_GROUP_MEMBER} and (member.created_at, member.id) > (item.created_at, item.id)
      and ${canViewNotification(viewerId, 'member')}))`;
}

/** A subquery of the viewer's `ids` and the ids of the older members of their groups. */
export function selectRepresentedIds(viewerId: string, ids: string[]): SQL {
  return sql`(
    select coalesce(member.id, item.id) as id from notifications item
    left join notifications member on ${IS_GROUP_MEMBER} and member.created_at <= item.created_at
    where item.id = any(${sql.param(ids)}) and item.user_id = ${viewerId})`;
}

/** Up to PAGE_SIZE + 1 displayed notifications, newest first, for which `condition` on `item` holds. */
export async function findNotifications(
  db: Database,
  viewerId: string,
  condition: SQL,
): Promise<Notification[]> {
  const rows = await queryRows<ShowPreview & Omit<Notification, 'show'>>(
    db,
    sql`select item.id, item.type, item.ref_id as "refId", item.read, item.created_at as "createdAt",
          ${selectUserSummary(viewerId, 'users')} as actor, ${selectPreviewColumns('shows')},
          case when item.group_id is not null then (
            select json_build_object(
              'id', item.group_id, 'showCount', count(distinct ref_id), 'actorCount', count(distinct actor_id))
            from notifications member where ${IS_GROUP_MEMBER} and ${canViewNotification(viewerId, 'member')}
            having count(*) > 1
          ) end as "group"
        from (
          select * from notifications item where ${condition} and ${isDisplayed(viewerId)}
          order by created_at desc, id desc limit ${sql.raw(String(PAGE_SIZE + 1))}
        ) item
        join users on users.id = item.actor_id left join shows on shows.id = item.show_id
        order by item.created_at desc, item.id desc`,
  );
  return rows.map(
    ({ id, type, refId, read, createdAt, actor, group, ...show }) => ({
      id,
      type,
      refId,
      read,
      createdAt,
      actor,
      group,
      show: type === 'new_follower' ? null : show,
    }),
  );
}

export async function listNotifications(
  db: Database,
  viewerId: string,
  cursor?: string,
): Promise<Page<Notification>> {
  const [time, id] = decodeTimeCursor(cursor);
  const notifications = await findNotifications(
    db,
    viewerId,
    sql`(item.created_at, item.id) < (${time}, ${id})`,
  );
  return createPage(notifications, notification => [
    notification.createdAt,
    notification.id,
  ]);
}

export function countUnread(
  db: Database,
  viewerId: string,
): Promise<{ unreadCount: number }> {
  return queryRow(
    db,
    sql`select count(*)::int as "unreadCount" from notifications item where not read and ${isDisplayed(viewerId)}`,
  );
}

export async function markRead(
  db: Database,
  viewerId: string,
  ids?: string[],
): Promise<void> {
  const isSelected = ids
    ? sql`id in ${selectRepresentedIds(viewerId, ids)}`
    : canViewNotification(viewerId, 'notifications');
  await queryRows(
    db,
    sql`update notifications set read = true where not read and ${isSelected}`,
  );
}

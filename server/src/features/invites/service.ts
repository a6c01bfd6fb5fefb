import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { isBlocked, isNotSuspended, isPublished } from '../access/rules.ts';
import { hashToken } from '../auth/sessions.ts';
import { selectCounterpartId } from '../mates/matching.ts';
import { selectPreviewColumns } from '../shows/columns.ts';
import { findOwnShow } from '../shows/queries.ts';
import { touchShows } from '../shows/revision.ts';
import type { ShowPreview } from '../shows/schemas.ts';
import { lockUsers } from '../users/locks.ts';
import { getVisibleUser } from '../users/summary.ts';
import type { ClaimedInvite, Invite, InvitePreview } from './schemas.ts';

/** 16 bytes are 22 characters in base64url. */
const TOKEN_BYTE_COUNT = 16;

interface UsableInvite extends InvitePreview {
  inviterId: string;
  showId: string;
  isClaimed: boolean;
}

export function getInviteUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/invite/${token}`;
}

export async function createInvite(
  db: Database,
  publicUrl: string,
  inviterId: string,
  showId: string,
): Promise<Invite> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const [invite] = await queryRows<{ expiresAt: string }>(
    db,
    sql`insert into invites (token_hash, inviter_id, show_id, expires_at)
        select ${hashToken(token)}, user_id, id, now() + interval '30 days' from shows
        where id = ${showId} and user_id = ${inviterId} and ${isPublished('shows')}
        returning expires_at as "expiresAt"`,
  );
  if (!invite) {
    throw (await findOwnShow(db, inviterId, showId))
      ? new ApiError(
          422,
          'show_not_published',
          `Show ${showId} is private or upcoming`,
        )
      : new NotFoundError('Show');
  }
  return { ...invite, token, url: getInviteUrl(publicUrl, token) };
}

export async function getInvitePreview(
  db: Database,
  token: string,
): Promise<InvitePreview> {
  const { inviterHandle, show } = await getUsableInvite(db, token, null);
  return { inviterHandle, show };
}

/** Claiming again returns the same result and changes nothing. */
export async function claimInvite(
  db: Database,
  userId: string,
  token: string,
): Promise<ClaimedInvite> {
  const { inviterId } = await getUsableInvite(db, token, userId);
  await lockUsers(db, userId, inviterId);
  // Read again under the lock: another claim or a block may have come first.
  const { showId, show, isClaimed } = await getUsableInvite(db, token, userId);
  if (!isClaimed) {
    await queryRows(
      db,
      sql`with claimed as (
            update invites set state = 'claimed', claimed_by = ${userId} where token_hash = ${hashToken(token)}
          ), notified as (
            insert into notifications (type, user_id, actor_id, ref_id, show_id)
            values ('invite_claimed', ${inviterId}, ${userId}, ${showId}, ${showId}) on conflict do nothing
          )
          insert into show_mates (show_id, mate_user_id, state) values (${showId}, ${userId}, 'accepted')
          on conflict (show_id, mate_user_id) do update set state = 'accepted', is_removed = false, created_at = now()`,
    );
    await touchShows(db, [showId]);
  }
  const { ownShowId } = await queryRow<{ ownShowId: string | null }>(
    db,
    sql`select ${selectCounterpartId('shows', userId)} as "ownShowId" from shows where id = ${showId}`,
  );
  return {
    inviter: await getVisibleUser(db, userId, inviterId),
    showId,
    show,
    ownShowId,
  };
}

type InviteRow = ShowPreview &
  Omit<UsableInvite, 'show'> & {
    claimedBy: string | null;
    isExpired: boolean;
    isShowAvailable: boolean;
  };

/** Throws the reason why `viewerId`, who is null when signed out, cannot use the invite. */
async function getUsableInvite(
  db: Database,
  token: string,
  viewerId: string | null,
): Promise<UsableInvite> {
  const [row] = await queryRows<InviteRow>(
    db,
    sql`select inviter_id as "inviterId", handle as "inviterHandle", show_id as "showId", claimed_by as "claimedBy",
          state = 'claimed' as "isClaimed",
          state = 'expired' or inviter_id is null or (state = 'open' and expires_at <= now()) as "isExpired",
          ${isPublished('shows')} and ${isNotSuspended(sql`inviter_id`)} as "isShowAvailable",
          ${selectPreviewColumns('shows')}
        from invites left join users on users.id = inviter_id left join shows on shows.id = show_id
        where token_hash = ${hashToken(token)} and not ${isBlocked(sql`${viewerId}`, sql`inviter_id`)}`,
  );
  if (!row) {
    throw new NotFoundError('Invite');
  }
  const {
    inviterId,
    inviterHandle,
    showId,
    claimedBy,
    isClaimed,
    isExpired,
    isShowAvailable,
    ...show
  } = row;
  if (isExpired) {
    throw new ApiError(410, 'invite_expired', 'The invite has expired');
  }
  if (inviterId === viewerId) {
    throw new ApiError(422, 'invite_own', "The invite is the caller's own");
  }
  if (isClaimed && (!viewerId || claimedBy !== viewerId)) {
    throw new ApiError(409, 'invite_claimed', 'The invite was already claimed');
  }
  if (!isShowAvailable) {
    throw new ApiError(
      410,
      'invite_show_unavailable',
      "The invite's show is no longer available",
    );
  }
  return { inviterId, inviterHandle, showId, isClaimed, show };
}

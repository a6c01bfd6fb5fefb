import type { Database } from '../../db/database.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { addUnlistedSet } from '../festivals/unlistedSet.ts';
import {
  notifySharedShows,
  withdrawSharedShows,
} from '../mates/sharedShows.ts';
import { notifyTaggedUsers, replaceTags } from '../mates/tags.ts';
import { assertOwnsPhoto } from '../media/queries.ts';
import { deleteShows } from './deletion.ts';
import { resolveEvent } from './events.ts';
import { hasEventChanged, mergeChanges } from './merge.ts';
import { announceShows } from './publication.ts';
import { findOwnShow, getShowIdStatus } from './queries.ts';
import { incrementRevision } from './revision.ts';
import {
  MAX_SHOW_COUNT,
  type NewShow,
  type Show,
  type ShowChanges,
} from './schemas.ts';
import { insertShow, updateShow } from './writes.ts';

interface ShowWrite {
  userId: string;
  showId: string;
  /** From `getEditTime`. */
  editTime: number;
}

const SHOW_DEFAULTS = {
  artistMbid: null,
  datePrecision: 'day',
  setlistId: null,
  setlistUrl: null,
  festivalEditionId: null,
  festivalSetId: null,
  supportingArtists: [],
  stars: null,
  review: null,
  photoKey: null,
  visibility: 'followers',
} satisfies Partial<Show>;

export async function createShow(
  db: Database,
  write: ShowWrite,
  newShow: NewShow,
): Promise<Show> {
  const { userId, showId, editTime } = write;
  const revision = await incrementRevision(db, userId);
  const { isStored, isDeleted, showCount } = await getShowIdStatus(
    db,
    userId,
    showId,
  );
  if (isStored || isDeleted) {
    // A repeated create is an edit of every field that it carries.
    return editShow(db, write, newShow);
  }
  if (showCount >= MAX_SHOW_COUNT) {
    throw new ApiError(
      422,
      'show_limit_reached',
      `An account holds at most ${MAX_SHOW_COUNT} shows`,
    );
  }

  await addUnlistedSet(db, userId, newShow);
  const createdAt = new Date(editTime).toISOString();
  const show = await resolveEvent(db, {
    ...SHOW_DEFAULTS,
    ...newShow,
    id: showId,
    userId,
    revision,
    fieldEditTimes: {},
    createdAt,
    updatedAt: createdAt,
  });
  if (show.photoKey) {
    await assertOwnsPhoto(db, userId, show.photoKey);
  }
  const created = await insertShow(db, show);
  if (show.taggedUserIds?.length) {
    created.taggedUserIds = await replaceTags(db, write, show.taggedUserIds);
    await notifyTaggedUsers(db, [showId]);
  }
  if (created.publishedAt) {
    await notifySharedShows(db, userId, [showId]);
  }
  return created;
}

export async function editShow(
  db: Database,
  write: ShowWrite,
  changes: ShowChanges,
): Promise<Show> {
  const { userId, showId, editTime } = write;
  const revision = await incrementRevision(db, userId);
  const stored = await findOwnShow(db, userId, showId);
  if (!stored) {
    const { isDeleted } = await getShowIdStatus(db, userId, showId);
    throw isDeleted
      ? new ApiError(404, 'show_deleted', `Show ${showId} was deleted`)
      : new NotFoundError('Show');
  }

  const merged = mergeChanges(stored, changes, editTime);
  const isEventChanged = hasEventChanged(stored, merged);
  const show = isEventChanged ? await resolveEvent(db, merged) : merged;
  if (show.photoKey && show.photoKey !== stored.photoKey) {
    await assertOwnsPhoto(db, userId, show.photoKey);
  }
  const updated = await updateShow(db, { ...show, revision });

  if (show.taggedUserIds !== stored.taggedUserIds) {
    updated.taggedUserIds = await replaceTags(db, write, show.taggedUserIds);
    await notifyTaggedUsers(db, [showId]);
  }
  if (isEventChanged) {
    await withdrawSharedShows(db, showId);
  }
  const isPublicationChanged =
    updated.visibility !== stored.visibility ||
    updated.publishedAt !== stored.publishedAt;
  if (isEventChanged || isPublicationChanged) {
    await announceShows(db, userId, [showId]);
  }
  return updated;
}

/** Succeeds again for a show that is already deleted. */
export async function deleteShow(
  db: Database,
  userId: string,
  showId: string,
): Promise<void> {
  const deletedIds = await deleteShows(db, userId, [showId]);
  if (
    deletedIds.length === 0 &&
    !(await getShowIdStatus(db, userId, showId)).isDeleted
  ) {
    throw new NotFoundError('Show');
  }
}

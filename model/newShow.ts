import {
  getMatchState,
  getShowFields,
  toDiaryShow,
  type DiaryShow,
  type FestivalFields,
  type ShowFields,
} from './show';
import { createPhotoEdit } from './showChanges';
import {
  editRecord,
  UNSENT,
  type CreateOptions,
  type ShowRecord,
  type StampFactory,
} from './showRecord';

export interface NewShow
  extends ShowFields, Partial<FestivalFields>, CreateOptions {
  designSeed: number;
}

/** Returns the record of a show that the server does not have yet. */
export function createNewRecord(
  newShow: NewShow,
  {
    id,
    userId,
    localPhotoName,
  }: Pick<DiaryShow, 'id' | 'userId' | 'localPhotoName'>,
  createStamp: StampFactory,
): ShowRecord {
  const stamp = createStamp();
  const show = toDiaryShow({
    ...getShowFields(newShow),
    id,
    userId,
    designSeed: newShow.designSeed,
    festivalEditionId: newShow.festivalEditionId ?? null,
    festivalSetId: newShow.festivalSetId ?? null,
    festival: newShow.festival ?? null,
    matchState: getMatchState(newShow),
    photoKey: null,
    publishedAt: null,
    createdAt: stamp.updatedAt,
    updatedAt: stamp.updatedAt,
  });
  const options = {
    suggestedShowId: newShow.suggestedShowId,
    unlistedSet: newShow.unlistedSet,
  };
  const photoEdits = localPhotoName ? [createPhotoEdit(localPhotoName)] : [];
  return editRecord(
    {
      base: show,
      mutations: [{ type: 'create', options, ...stamp, ...UNSENT }],
    },
    photoEdits,
    createStamp,
  );
}

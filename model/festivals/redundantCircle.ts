import type { DiaryShow } from '../show';
import type { ShowRecord } from '../showRecord';

/** True when an unsent ticket only circles the set of `existing` again, so that a merge would keep nothing of it. */
export function isRedundantCircle(
  { base, mutations }: ShowRecord,
  existing: DiaryShow | undefined,
): boolean {
  const hasUserContent =
    base.stars !== null ||
    base.review !== null ||
    (base.photoKey ?? base.localPhotoName) !== null ||
    base.kind === 'surprise' ||
    base.visibility === 'private' ||
    base.taggedUserIds.length + base.supportingArtists.length > 0;
  return (
    base.festivalSetId !== null &&
    base.festivalSetId === existing?.festivalSetId &&
    mutations.every(mutation => mutation.type === 'create') &&
    !hasUserContent
  );
}

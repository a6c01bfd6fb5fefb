import { MAX_TAG_COUNT } from './friends/mates';
import { countCodePoints, MAX_REVIEW_LENGTH, type ShowFields } from './show';

// The server refuses a show that exceeds one of these.
export const MAX_NAME_LENGTH = 500;
export const MAX_SUPPORTING_ARTIST_COUNT = 200;

export type ShowProblem =
  | 'missingArtist'
  | 'missingDate'
  | 'futureDate'
  | 'longReview'
  | 'tooManySupportingArtists'
  | 'tooManyTags';

/** Lists what prevents saving fields. With a null latestDate, any date is valid. */
export function findShowProblems(
  fields: ShowFields,
  latestDate: string | null,
): ShowProblem[] {
  const problems: ShowProblem[] = [];
  if (fields.artistName.trim() === '') {
    problems.push('missingArtist');
  }
  if (fields.date === '') {
    problems.push('missingDate');
  } else if (latestDate !== null && fields.date > latestDate) {
    problems.push('futureDate');
  }
  if (countCodePoints(fields.review ?? '') > MAX_REVIEW_LENGTH) {
    problems.push('longReview');
  }
  if (fields.supportingArtists.length > MAX_SUPPORTING_ARTIST_COUNT) {
    problems.push('tooManySupportingArtists');
  }
  if (fields.taggedUserIds.length > MAX_TAG_COUNT) {
    problems.push('tooManyTags');
  }
  return problems;
}

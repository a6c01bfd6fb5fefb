import { countCodePoints, MAX_REVIEW_LENGTH, type ShowFields } from './show';

export const MAX_NAME_LENGTH = 500;

export type ShowProblem =
  'missingArtist' | 'missingDate' | 'futureDate' | 'longReview';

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
  return problems;
}

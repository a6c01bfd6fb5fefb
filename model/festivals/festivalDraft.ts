import dayjs from 'dayjs';
import { countCodePoints } from '../show';

export type LineUpSource = 'text' | 'file' | 'setlists';

export interface FestivalDraft {
  name: string;
  city: string;
  venueName: string;
  /** YYYY-MM-DD, or empty. */
  startDate: string;
  endDate: string;
  /** Null until the user chooses one. */
  timeZone: string | null;
  source: LineUpSource;
  text: string;
  file: { uri: string; name: string; mimeType: string } | null;
  dateKind?: 'calendar' | 'festival-days';
  dateOrder?: 'day-first' | 'month-first';
}

export type FestivalDraftErrors = Partial<Record<keyof FestivalDraft, string>>;

const MAX_NAME_LENGTH = 500;
const MAX_DAY_COUNT = 92;

export const EMPTY_FESTIVAL_DRAFT: FestivalDraft = {
  name: '',
  city: '',
  venueName: '',
  startDate: '',
  endDate: '',
  timeZone: null,
  source: 'text',
  text: '',
  file: null,
};

export function getNameError(name: string): string | undefined {
  return countCodePoints(name.trim()) > MAX_NAME_LENGTH
    ? `Keep this to ${MAX_NAME_LENGTH} characters.`
    : undefined;
}

/** A file usually carries its own dates, so only the other sources require them. */
export function validateFestivalDraft(
  draft: FestivalDraft,
): FestivalDraftErrors {
  const { source, startDate, endDate } = draft;
  const dayCount =
    startDate && endDate ? dayjs(endDate).diff(startDate, 'day') + 1 : 1;
  const errors: FestivalDraftErrors = {
    name: draft.name.trim()
      ? getNameError(draft.name)
      : 'Enter the festival’s name.',
    city: getNameError(draft.city),
    venueName: getNameError(draft.venueName),
  };
  if (source === 'setlists' && !draft.venueName.trim()) {
    errors.venueName = 'Enter the venue as setlist.fm lists it.';
  }
  if (source === 'file' && !draft.file) {
    errors.file = 'Choose a schedule file.';
  }
  if (source !== 'file' && !startDate) {
    errors.startDate = 'Choose the first day.';
  }
  if (source !== 'file' && !endDate) {
    errors.endDate = 'Choose the last day.';
  }
  if (dayCount < 1) {
    errors.endDate = 'The last day can’t be before the first.';
  } else if (dayCount > MAX_DAY_COUNT) {
    errors.endDate = `A festival can last up to ${MAX_DAY_COUNT} days.`;
  }
  return errors;
}

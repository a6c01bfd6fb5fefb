import { hash } from 'node:crypto';
import { getNameKey, normalizeName } from '../shows/names.ts';
import {
  createShowReport,
  type DraftShow,
  type ParsedRows,
  type RestoredFields,
} from './draftShow.ts';
import { ShowIndex, type IndexedShow } from './showIndex.ts';

/** The columns of a saved show that planning compares. */
export interface ExistingShow extends IndexedShow {
  artistName: string;
  venueName: string;
  supportingArtists: string[];
  designSeed: number;
  createdAt: string;
}

export interface PlannedShow extends IndexedShow {
  draft: DraftShow;
  importFingerprint: string;
  kind: RestoredFields['kind'];
  designSeed: number;
}

export interface ImportPlan {
  shows: PlannedShow[];
  skippedRows: ParsedRows['skippedRows'];
}

/** Decides which drafts become shows, and with which kind and look. */
export function planImport(
  importId: string,
  drafts: DraftShow[],
  existingShows: ExistingShow[],
  latestDate: string,
): ImportPlan {
  const savedIndex = indexExistingShows(existingShows);
  const plannedIndex = new ShowIndex();
  const occurrenceCounts = new Map<string, number>();
  const plan: ImportPlan = { shows: [], skippedRows: [] };

  for (const draft of drafts) {
    const show = createPlannedShow(importId, draft, occurrenceCounts);
    if (plannedIndex.hasSetlistOfOtherEvent(show)) {
      // A link that was pasted into the wrong row must not cost that row.
      show.setlistId = null;
    }
    if (draft.date > latestDate && !show.festivalSetId) {
      plan.skippedRows.push(createShowReport(draft, 'future_date'));
    } else if (
      savedIndex.hasDuplicate(show) ||
      (!draft.restored && savedIndex.hasOpener(show))
    ) {
      plan.skippedRows.push(createShowReport(draft, 'already_logged'));
    } else if (plannedIndex.hasDuplicate(show)) {
      plan.skippedRows.push(createShowReport(draft, 'repeated_row'));
    } else {
      plannedIndex.addShow(show);
      plan.shows.push(show);
    }
  }
  assignKinds(plan.shows, existingShows);
  return plan;
}

function indexExistingShows(existingShows: ExistingShow[]): ShowIndex {
  const index = new ShowIndex();
  for (const show of existingShows) {
    index.addShow(show);
    index.addFingerprint(getRestoreFingerprint(show));
    for (const name of show.supportingArtists) {
      index.addOpener({ ...show, nameKey: getNameKey(name, show.venueName) });
    }
  }
  return index;
}

function createPlannedShow(
  importId: string,
  draft: DraftShow,
  occurrenceCounts: Map<string, number>,
): PlannedShow {
  const { restored, date, datePrecision, setlistId } = draft;
  const nameKey = getNameKey(draft.artistName, draft.venueName);
  let importFingerprint = restored
    ? getRestoreFingerprint(restored)
    : `${nameKey} ${date} ${datePrecision} ${setlistId ?? ''}`;
  if (!restored && datePrecision !== 'day') {
    // Two rows that both say "2019" are two shows.
    const count = (occurrenceCounts.get(importFingerprint) ?? 0) + 1;
    occurrenceCounts.set(importFingerprint, count);
    importFingerprint += ` ${count}`;
  }
  return {
    draft,
    nameKey,
    date,
    datePrecision,
    setlistId,
    festivalSetId: restored?.festivalSetId ?? null,
    importFingerprint,
    kind: restored?.kind ?? 'repeat',
    designSeed: restored?.designSeed ?? createDesignSeed(importId, draft),
  };
}

/** Random through importId, yet the same in every preview of the row and in the archive. */
function createDesignSeed(
  importId: string,
  { lineNumber, setlistId }: DraftShow,
): number {
  return parseInt(
    hash('sha256', `${importId} ${lineNumber ?? setlistId}`).slice(0, 8),
    16,
  );
}

/** These two fields never change, and a restore keeps them. */
function getRestoreFingerprint({
  designSeed,
  createdAt,
}: Pick<ExistingShow, 'designSeed' | 'createdAt'>): string {
  return `${designSeed} ${Date.parse(createdAt)}`;
}

/** The earliest night with an act is its first; having opened for someone counts. Saved shows keep their kind. */
function assignKinds(
  plannedShows: PlannedShow[],
  existingShows: ExistingShow[],
): void {
  const earliestNights = new Map<
    string,
    { date: string; headlinedShow?: PlannedShow }
  >();
  const recordAct = (
    name: string,
    date: string,
    headlinedShow?: PlannedShow,
  ): void => {
    const key = normalizeName(name);
    const earliestNight = earliestNights.get(key);
    if (!earliestNight || date < earliestNight.date) {
      earliestNights.set(key, { date, headlinedShow });
    }
  };
  for (const { artistName, supportingArtists, date } of existingShows) {
    [artistName, ...supportingArtists].forEach(name => recordAct(name, date));
  }
  plannedShows.forEach(show =>
    recordAct(show.draft.artistName, show.date, show),
  );
  for (const { draft } of plannedShows) {
    draft.supportingArtists.forEach(name => recordAct(name, draft.date));
  }
  for (const { headlinedShow } of earliestNights.values()) {
    if (headlinedShow && !headlinedShow.draft.restored) {
      headlinedShow.kind = 'first';
    }
  }
}

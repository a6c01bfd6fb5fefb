import type { ShowDate } from './history/dates.ts';

export interface IndexedShow extends ShowDate {
  nameKey: string;
  setlistId: string | null;
  festivalSetId: string | null;
  importFingerprint: string | null;
}

/** The duplicate rule of PUT /shows as hash lookups, for thousands of shows at once. */
export class ShowIndex {
  readonly #fingerprints = new Set<string | null>();
  readonly #eventKeysBySetlistId = new Map<string | null, string>();
  readonly #festivalSetIds = new Set<string | null>();
  readonly #eventKeys = new Set<string>();
  readonly #manualEventKeys = new Set<string>();
  readonly #openerEventKeys = new Set<string>();

  addShow(show: IndexedShow): void {
    const eventKey = getEventKey(show);
    if (show.importFingerprint) {
      this.addFingerprint(show.importFingerprint);
    }
    if (show.setlistId) {
      this.#eventKeysBySetlistId.set(show.setlistId, eventKey);
    }
    if (show.festivalSetId) {
      this.#festivalSetIds.add(show.festivalSetId);
    }
    if (show.datePrecision === 'day') {
      this.#eventKeys.add(eventKey);
      if (isManual(show)) {
        this.#manualEventKeys.add(eventKey);
      }
    }
  }

  addFingerprint(fingerprint: string): void {
    this.#fingerprints.add(fingerprint);
  }

  /** Records a supporting artist's set, with that artist's nameKey. */
  addOpener(show: IndexedShow): void {
    if (show.datePrecision === 'day') {
      this.#openerEventKeys.add(getEventKey(show));
    }
  }

  hasDuplicate(show: IndexedShow): boolean {
    const eventKeys = isManual(show) ? this.#eventKeys : this.#manualEventKeys;
    return (
      this.#fingerprints.has(show.importFingerprint) ||
      this.#eventKeysBySetlistId.has(show.setlistId) ||
      this.#festivalSetIds.has(show.festivalSetId) ||
      eventKeys.has(getEventKey(show))
    );
  }

  hasOpener(show: IndexedShow): boolean {
    return this.#openerEventKeys.has(getEventKey(show));
  }

  hasSetlistOfOtherEvent(show: IndexedShow): boolean {
    const eventKey = this.#eventKeysBySetlistId.get(show.setlistId);
    return eventKey !== undefined && eventKey !== getEventKey(show);
  }
}

function getEventKey({ nameKey, date, datePrecision }: IndexedShow): string {
  return `${nameKey} ${date} ${datePrecision}`;
}

function isManual(show: IndexedShow): boolean {
  return !show.setlistId && !show.festivalSetId;
}

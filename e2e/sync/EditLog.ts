import type { AxiosResponse } from 'axios';
import type { Show } from '../../model/show';

/** Fields to which the simulation writes a value that no other edit has. */
export const TRACKED_FIELDS = [
  'venueName',
  'review',
  'supportingArtists',
  'photo',
] as const;
export type TrackedField = (typeof TRACKED_FIELDS)[number];

export interface LoggedEdit {
  showId: string;
  field: TrackedField;
  value: string | null;
  /** What the phone showed when the user made the edit. */
  replacedValue?: string | null;
  startTime: number;
  endTime: number;
  /** False when the app was killed before it reported the save, so either outcome is correct. */
  isConfirmed: boolean;
}

/** Records what users saved and what the server accepted, and finds contradictions. */
export class EditLog {
  readonly edits: LoggedEdit[] = [];
  readonly deletedIds = new Set<string>();
  readonly possiblyDeletedIds = new Set<string>();
  private readonly photoUrisByKey = new Map<string, string>();
  private readonly idempotencyKeysByWrite = new Map<string, Set<string>>();
  /** The server cannot tell a request's latency from a wrong clock, so stamps are that imprecise. */
  private readonly latenciesByShow = new Map<string, number>();

  getValue(show: Show, field: TrackedField): string | null {
    if (field === 'photo') {
      return this.photoUrisByKey.get(show.photoKey ?? '') ?? null;
    }
    return field === 'supportingArtists'
      ? (show.supportingArtists[0] ?? null)
      : show[field];
  }

  recordResponse({ config, data }: AxiosResponse, durationMs: number) {
    if (config.data instanceof FormData) {
      this.photoUrisByKey.set(
        JSON.parse(data).photoKey,
        (config.data.get('file') as File).name,
      );
    }
    const showId = config.url?.match(/^\/shows\/(.+)/)?.[1];
    if (showId === undefined || config.method === 'delete') {
      return;
    }
    this.latenciesByShow.set(
      showId,
      Math.max(durationMs, this.latenciesByShow.get(showId) ?? 0),
    );
    const { venueName, review, supportingArtists, photoKey } = JSON.parse(
      config.data,
    );
    const value = venueName ?? review ?? supportingArtists?.[0] ?? photoKey;
    if (value) {
      const keys = this.idempotencyKeysByWrite.get(value) ?? new Set();
      this.idempotencyKeysByWrite.set(
        value,
        keys.add(String(config.headers.get('Idempotency-Key'))),
      );
    }
  }

  /** Returns one sentence for each change that was lost or applied twice. */
  findViolations(serverShows: Show[]): string[] {
    const showsById = new Map(serverShows.map(show => [show.id, show]));
    const editsByShow = Map.groupBy(this.edits, edit => edit.showId);
    const violations = [...this.idempotencyKeysByWrite]
      .filter(([, keys]) => keys.size > 1)
      .map(([value]) => `"${value}" was applied twice`);

    for (const [showId, edits] of editsByShow) {
      const show = showsById.get(showId);
      if (show === undefined) {
        if (
          edits.some(edit => edit.isConfirmed) &&
          !this.possiblyDeletedIds.has(showId)
        ) {
          violations.push(`show ${showId} was lost`);
        }
      } else if (this.deletedIds.has(showId)) {
        violations.push(`show ${showId} survived its deletion`);
      } else {
        violations.push(
          ...TRACKED_FIELDS.flatMap(field =>
            this.findLostEdits(show, field, edits),
          ),
        );
      }
    }
    const unknownShows = serverShows.filter(show => !editsByShow.has(show.id));
    return [
      ...violations,
      ...unknownShows.map(show => `nobody created show ${show.id}`),
    ];
  }

  private findLostEdits(
    show: Show,
    field: TrackedField,
    showEdits: LoggedEdit[],
  ): string[] {
    const finalValue = this.getValue(show, field);
    const edits = showEdits.filter(edit => edit.field === field);
    const winner = edits.find(edit => edit.value === finalValue);
    if (winner === undefined) {
      return [
        `${field} of show ${show.id} is "${finalValue}", which nobody wrote`,
      ];
    }
    const latestStamp =
      winner.endTime + (this.latenciesByShow.get(show.id) ?? 0);
    return edits
      .filter(
        edit =>
          edit.isConfirmed &&
          (edit.startTime > latestStamp || edit.replacedValue === finalValue),
      )
      .map(
        edit =>
          `${field} "${edit.value}" of show ${show.id} lost to the earlier "${finalValue}"`,
      );
  }
}

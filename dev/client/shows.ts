import { randomInt, randomUUID } from 'node:crypto';
import type { Show } from '../../api/generated';
import type { Account } from './accounts';

export type ShowInput = Partial<Show>;

const DEFAULT_SHOW = {
  artistName: 'Big Thief',
  venueName: 'Ryman Auditorium',
  city: 'Nashville',
  date: '2024-04-12',
  kind: 'first',
} satisfies ShowInput;

/** Logs a show. Fields that are not given have defaults. */
export async function createShow(
  { api }: Account,
  { id = randomUUID(), ...fields }: ShowInput = {},
): Promise<Show> {
  return api.request<Show>('PUT', `/shows/${id}`, {
    ...DEFAULT_SHOW,
    designSeed: randomInt(2 ** 32),
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

/** Resolves every show that the server holds for the account. */
export async function listShows({ api }: Account): Promise<Show[]> {
  const shows: Show[] = [];
  let query = '';
  for (;;) {
    const page = await api.request<{
      shows: Show[];
      cursor: string;
      hasMore: boolean;
    }>('GET', `/shows${query}`);
    shows.push(...page.shows);
    if (!page.hasMore) {
      return shows;
    }
    query = `?cursor=${encodeURIComponent(page.cursor)}`;
  }
}

/** Uploads a JPEG and resolves its photoKey. */
export async function uploadPhoto(
  { api }: Account,
  jpeg: Buffer,
): Promise<string> {
  const body = new FormData();
  body.append(
    'file',
    new File([new Uint8Array(jpeg)], 'photo.jpg', { type: 'image/jpeg' }),
  );
  const { photoKey } = await api.request<{ photoKey: string }>(
    'POST',
    '/media',
    body,
  );
  return photoKey;
}

/** Fills the favorite four from its first slot. */
export async function setFavorites(
  { api }: Account,
  showIds: string[],
): Promise<void> {
  await api.request('PUT', '/favorites', {
    showIds: Array.from(
      { length: 4 },
      (_, slotIndex) => showIds[slotIndex] ?? null,
    ),
    updatedAt: new Date().toISOString(),
  });
}

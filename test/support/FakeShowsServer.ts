import type { Favorites, Show } from '../../api/generated';
import { findDuplicate } from '../../model/duplicates';
import { toDiaryShow } from '../../model/show';
import { buildServerShow } from './buildShow';
import {
  createErrorResponse,
  type TestRequest,
  type TestResponse,
} from './createTestStore';

/**
 * The sync routes for one account, in memory. Writes apply in order of arrival;
 * e2e/sync covers the real server's ordering by time.
 */
export class FakeShowsServer {
  readonly shows = new Map<string, Show>();
  readonly photoKeys = new Set<string>();
  favorites: Favorites | null = null;
  private readonly deletedIds = new Set<string>();
  private readonly outcomes = new Map<unknown, TestResponse>();
  private revision = 0;

  readonly handleRequest = (request: TestRequest): TestResponse => {
    const key = request.headers['Idempotency-Key'];
    const response = this.outcomes.get(key) ?? this.routeRequest(request);
    if (key !== undefined && response.status === undefined) {
      this.outcomes.set(key, response);
    }
    return response;
  };

  /** Also stands for a write by another phone. */
  saveShow(show: Show): void {
    this.revision += 1;
    this.shows.set(show.id, show);
  }

  deleteShow(id: string): void {
    this.revision += 1;
    this.shows.delete(id);
    this.deletedIds.add(id);
  }

  private routeRequest({ method, url, body }: TestRequest): TestResponse {
    const id = url.replace('/shows/', '');
    if (url === '/shows') {
      return { body: this.getPage() };
    }
    if (url === '/media') {
      const photoKey = `photo-${(this.revision += 1)}`;
      this.photoKeys.add(photoKey);
      return { body: { photoKey } };
    }
    if (url === '/favorites') {
      this.revision += 1;
      this.favorites = body as Favorites;
      return { body };
    }
    if (method === 'DELETE') {
      this.deleteShow(id);
      return {};
    }
    return this.writeShow(id, body);
  }

  private getPage(): object {
    return {
      shows: [...this.shows.values()],
      deletedIds: [...this.deletedIds],
      favorites: this.favorites,
      cursor: String(this.revision),
      hasMore: false,
    };
  }

  private writeShow(id: string, body: Partial<Show>): TestResponse {
    if (this.deletedIds.has(id)) {
      return createErrorResponse(404, 'show_deleted');
    }
    if (body.photoKey && !this.photoKeys.has(body.photoKey)) {
      return createErrorResponse(422, 'photo_not_found');
    }
    const show = buildServerShow({ ...this.shows.get(id), ...body, id });
    const duplicate = findDuplicate(
      [...this.shows.values()].map(other => toDiaryShow(other)),
      show,
      id,
    );
    if (duplicate) {
      return createErrorResponse(409, 'duplicate_show', {
        existingShowId: duplicate.id,
      });
    }
    this.saveShow(show);
    return { body: show };
  }
}

import type { ApiRequest } from '../../api/sendRequest';
import type { FavoritesMutation } from '../../model/favorites';
import { getShowFields } from '../../model/show';
import {
  getVisibleShow,
  type MutationStamp,
  type ShowMutation,
  type ShowRecord,
  type UpdateMutation,
} from '../../model/showRecord';

function getHeaders({ idempotencyKey }: MutationStamp): Record<string, string> {
  return { 'Idempotency-Key': idempotencyKey };
}

function getChangedValues({ field, changes }: UpdateMutation): object {
  return field === 'photo' ? { photoKey: changes.photoKey } : changes;
}

export function getMutationRequest(
  record: ShowRecord,
  mutation: ShowMutation,
): ApiRequest {
  const { base } = record;
  const { updatedAt } = mutation;
  const target = { url: `/shows/${base.id}`, headers: getHeaders(mutation) };
  // A retry must not publish a show that the user has made private since the first attempt.
  const privacy =
    getVisibleShow(record)?.visibility === 'private'
      ? { visibility: 'private' }
      : {};

  switch (mutation.type) {
    case 'create':
      return {
        ...target,
        method: 'PUT',
        body: {
          ...getShowFields(base),
          ...mutation.options,
          ...privacy,
          designSeed: base.designSeed,
          festivalEditionId: base.festivalEditionId,
          festivalSetId: base.festivalSetId,
          updatedAt,
        },
      };
    case 'update':
      return {
        ...target,
        method: 'PATCH',
        body: {
          ...getChangedValues(mutation),
          ...(mutation.field === 'visibility' ? privacy : {}),
          updatedAt,
          baseUpdatedAt: mutation.baseUpdatedAt,
        },
      };
    case 'delete':
      return { ...target, method: 'DELETE' };
  }
}

export function getFavoritesRequest(mutation: FavoritesMutation): ApiRequest {
  const { showIds, updatedAt, baseUpdatedAt } = mutation;
  return {
    method: 'PUT',
    url: '/favorites',
    headers: getHeaders(mutation),
    body: { showIds, updatedAt, baseUpdatedAt },
  };
}

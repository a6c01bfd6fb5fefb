import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
} from '../../http/schemas.ts';
import {
  removeEdition,
  removeSet,
  saveEdition,
  shareEdition,
} from './ownEditions.ts';
import { previewRoutes } from './previewRoutes.ts';
import {
  getEdition,
  listDays,
  listEditions,
  listFriends,
  listSets,
} from './queries.ts';
import {
  editionInputSchema,
  editionListSchema,
  editionSchema,
  friendListSchema,
  scheduleSchema,
  setDraftListSchema,
} from './schemas.ts';
import { addSets } from './userSets.ts';

const common = { authorization: 'user' as const, tags: ['Festivals'] };
const WRITE_RATE_LIMIT = {
  name: 'festival-write',
  requestCount: 60,
  windowSeconds: 3600,
};

export const festivalRoutes: Route[] = [
  defineRoute({
    ...common,
    method: 'get',
    path: '/festivals',
    operationId: 'listFestivals',
    summary:
      'List the editions that the user can see, or search them by name, city or artist',
    query: z.object({ query: createTextSchema(300).optional() }),
    response: editionListSchema,
    handle: async ({ db, userId, query }) => ({
      editions: await listEditions(db, userId, query.query ?? ''),
    }),
  }),
  defineRoute({
    ...common,
    method: 'get',
    path: '/festivals/{id}/sets',
    operationId: 'getFestivalSchedule',
    summary: "Get an edition's whole schedule",
    params: idParamsSchema,
    response: scheduleSchema,
    async handle({ db, userId, params }) {
      const edition = await getEdition(db, userId, params.id);
      const sets = await listSets(db, userId, edition);
      return { edition, days: listDays(edition, sets), sets };
    },
  }),
  defineRoute({
    ...common,
    tags: ['Festivals', 'Friends'],
    method: 'get',
    path: '/festivals/{id}/friends',
    operationId: 'listFestivalFriends',
    summary: 'List the followed users who saw sets of an edition',
    params: idParamsSchema,
    response: friendListSchema,
    async handle({ db, userId, params }) {
      const edition = await getEdition(db, userId, params.id);
      return { friends: await listFriends(db, userId, edition.id) };
    },
  }),
  defineRoute({
    ...common,
    method: 'put',
    path: '/festivals/{id}',
    operationId: 'saveFestival',
    summary: 'Add an edition, or correct an own one',
    rateLimit: WRITE_RATE_LIMIT,
    params: idParamsSchema,
    body: editionInputSchema,
    response: editionSchema,
    handle: ({ db, userId, params, body }) =>
      saveEdition(db, userId, params.id, body),
  }),
  defineRoute({
    ...common,
    method: 'patch',
    path: '/festivals/{id}',
    operationId: 'shareFestival',
    summary: 'Show an own edition to followers before it has ended, or stop',
    params: idParamsSchema,
    body: z.object({ isShared: z.boolean() }),
    response: editionSchema,
    handle: ({ db, userId, params, body }) =>
      shareEdition(db, userId, params.id, body.isShared),
  }),
  defineRoute({
    ...common,
    method: 'delete',
    path: '/festivals/{id}',
    operationId: 'removeFestival',
    summary:
      'Remove an own edition and the own tickets; it stays for others who have tickets',
    params: idParamsSchema,
    handle: ({ db, userId, params }) => removeEdition(db, userId, params.id),
  }),
  defineRoute({
    ...common,
    method: 'post',
    path: '/festivals/{id}/sets',
    operationId: 'addFestivalSets',
    summary: 'Add sets to an edition, except those that it already has',
    rateLimit: WRITE_RATE_LIMIT,
    params: idParamsSchema,
    body: setDraftListSchema,
    response: z.object({ addedCount: z.int() }),
    handle: async ({ db, userId, params, body }) => ({
      addedCount: await addSets(db, userId, params.id, body.sets),
    }),
  }),
  defineRoute({
    ...common,
    method: 'delete',
    path: '/festivals/{id}/sets/{setId}',
    operationId: 'removeFestivalSet',
    summary: 'Remove a set from an own edition, or cancel one that has tickets',
    params: idParamsSchema.extend({ setId: idSchema }),
    handle: ({ db, userId, params }) =>
      removeSet(db, userId, params.id, params.setId),
  }),
  ...previewRoutes,
];

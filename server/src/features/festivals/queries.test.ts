import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  addEdition,
  circleSet,
  getSets,
  importRows,
} from '../../../test/festivals.ts';
import { patchShow } from '../../../test/shows.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { festivalEditions } from '../../db/schema/festivals.ts';
import { listEditions } from './queries.ts';

const server = await startTestServer();

async function listEditionIds(user, query = '') {
  const editions = await listEditions(server.context.db, user.id, query);
  return editions.map(({ id }) => id);
}

/** The edition has no author, so only its ticket can make it visible. */
async function createTicketOfAuthorlessEdition() {
  const owner = await server.createUser();
  const editionId = await addEdition(owner, 2020);
  const ticket = await circleSet(owner, (await getSets(owner, editionId))[0]);
  await server.context.db
    .update(festivalEditions)
    .set({ authorId: null })
    .where(eq(festivalEditions.id, editionId));
  return { owner, editionId, ticket };
}

describe('listEditions', () => {
  it('includes the edition of an own ticket', async () => {
    const { owner, editionId } = await createTicketOfAuthorlessEdition();
    expect(await listEditionIds(owner)).toContain(editionId);
  });

  it("includes the edition of a followed user's ticket", async () => {
    const { owner, editionId } = await createTicketOfAuthorlessEdition();
    const follower = await server.createUser();
    await follower.api.put(`/follows/${owner.id}`).expect(200);
    expect(await listEditionIds(follower)).toContain(editionId);
  });

  it('includes the edition of a ticket that tags the viewer', async () => {
    const { owner, editionId, ticket } =
      await createTicketOfAuthorlessEdition();
    const mate = await server.createUser();
    await owner.api.put(`/follows/${mate.id}`).expect(200);
    await patchShow(owner, ticket.id, { taggedUserIds: [mate.id] }).expect(200);
    expect(await listEditionIds(mate)).toContain(editionId);
  });

  it.each(['%', '_', '\\'])('matches %s literally', async character => {
    const [match] = await Promise.all(
      [`Low${character}Tide`, 'Low Tide'].map((artistName, index) =>
        importRows(server, `Harbor ${character.charCodeAt(0)} ${index}`, [
          `${artistName},Pier,2020-05-22 20:00`,
        ]),
      ),
    );
    const user = await server.createUser();
    expect(await listEditionIds(user, `low${character}`)).toEqual([
      match.editionId,
    ]);
  });
});

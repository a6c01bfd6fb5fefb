import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { getItems, getNotifications } from '../../../test/friends.ts';
import { createShow, patchShow } from '../../../test/shows.ts';
import { startTestServer, type TestUser } from '../../../test/testServer.ts';
import { invites } from '../../db/schema/social.ts';
import type { NewShow } from '../shows/schemas.ts';

const server = await startTestServer({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
});

async function createInvite(overrides?: Partial<NewShow>) {
  const [inviter, guest] = [
    await server.createUser(),
    await server.createUser(),
  ];
  const show = await createShow(inviter, overrides);
  const { body } = await inviter.api
    .post('/invites')
    .send({ showId: show.id })
    .expect(201);
  const claim = (user: TestUser) =>
    user.api.post(`/invites/${body.token}/claim`);
  const getRefusalCode = async (user: TestUser) =>
    (await claim(user)).body.error?.code;
  return {
    inviter,
    guest,
    show,
    token: body.token,
    url: body.url,
    claim,
    getRefusalCode,
  };
}

it('creates a link with a token of 22 characters', async () => {
  expect((await createInvite()).url).toMatch(
    /^https:\/\/houselights\.test\/invite\/[\w-]{22}$/,
  );
});

it('refuses to invite to a private show', async () => {
  const user = await server.createUser();
  const { id } = await createShow(user, { visibility: 'private' });

  expect(
    (await user.api.post('/invites').send({ showId: id })).body.error.code,
  ).toBe('show_not_published');
});

it("refuses to invite to another user's show", async () => {
  const { guest, show } = await createInvite();

  await guest.api.post('/invites').send({ showId: show.id }).expect(404);
});

it('puts a claimed show in the suggestions, as accepted', async () => {
  const { guest, show, claim } = await createInvite();

  await claim(guest).expect(200);

  expect(await getItems(guest, '/suggestions')).toMatchObject([
    { showId: show.id, state: 'accepted' },
  ]);
});

it('notifies the inviter once, however often the guest claims', async () => {
  const { inviter, guest, claim } = await createInvite();

  await claim(guest).expect(200);
  await claim(guest).expect(200);

  expect(await getNotifications(inviter, 'invite_claimed')).toMatchObject([
    { actor: { id: guest.id } },
  ]);
});

it('makes the two show mates without a follow', async () => {
  const { inviter, guest, claim } = await createInvite();

  await claim(guest);

  expect(await getItems(inviter, '/mates')).toMatchObject([
    { user: { id: guest.id }, showCount: 1 },
  ]);
});

it('lets one of two simultaneous guests claim', async () => {
  const { guest, getRefusalCode } = await createInvite();

  const codes = await Promise.all(
    [guest, await server.createUser()].map(getRefusalCode),
  );

  expect(codes.toSorted()).toEqual(['invite_claimed', undefined]);
});

describe('a claim is refused', () => {
  it('by the inviter', async () => {
    const { inviter, getRefusalCode } = await createInvite();

    expect(await getRefusalCode(inviter)).toBe('invite_own');
  });

  it('after the expiry', async () => {
    const { guest, show, getRefusalCode } = await createInvite();
    await server.context.db
      .update(invites)
      .set({ expiresAt: new Date(0) })
      .where(eq(invites.showId, show.id));

    expect(await getRefusalCode(guest)).toBe('invite_expired');
  });

  it('when the show was deleted', async () => {
    const { inviter, guest, show, getRefusalCode } = await createInvite();
    await inviter.api.delete(`/shows/${show.id}`);

    expect(await getRefusalCode(guest)).toBe('invite_show_unavailable');
  });

  it('while the show is private', async () => {
    const { inviter, guest, show, getRefusalCode } = await createInvite();
    await patchShow(inviter, show.id, { visibility: 'private' });

    expect(await getRefusalCode(guest)).toBe('invite_show_unavailable');
  });

  it('by a blocked user', async () => {
    const { inviter, guest, getRefusalCode } = await createInvite();
    await inviter.api.put(`/blocks/${guest.id}`);

    expect(await getRefusalCode(guest)).toBe('not_found');
  });
});

describe('the landing page', () => {
  it("shows the ticket's facts and not the review", async () => {
    const { token } = await createInvite({
      artistName: 'Big Thief',
      review: 'Secret',
    });

    const { text } = await server.api.get(`/invite/${token}`).expect(200);

    expect(text).toMatch(
      /Big Thief.*Ryman Auditorium.*Nashville.*11 Feb 2024/s,
    );
    expect(text).not.toContain('Secret');
  });

  it('escapes HTML', async () => {
    const { token } = await createInvite({
      artistName: '"><script>alert(1)</script>',
    });

    const { text } = await server.api.get(`/invite/${token}`);

    expect(text).toContain('&lt;script&gt;');
    expect(text).not.toContain('<script>');
  });

  it('claims nothing', async () => {
    const { guest, token, claim } = await createInvite();
    await guest.api.get(`/invite/${token}`).expect(200);
    await guest.api.get(`/invites/${token}`).expect(200);

    await claim(await server.createUser()).expect(200);
  });

  it('explains an unknown link', async () => {
    expect(
      (await server.api.get('/invite/unknown').expect(404)).text,
    ).toContain('We can’t find this invite');
  });
});

it('serves both link-association files from the configuration', async () => {
  const apple = await server.api.get('/.well-known/apple-app-site-association');
  const android = await server.api.get('/.well-known/assetlinks.json');

  expect(apple.body.applinks.details[0].appIDs).toEqual([
    'TEAM123456.app.houselights',
  ]);
  expect(android.body[0].target.sha256_cert_fingerprints).toEqual([
    'AA:BB',
    'CC:DD',
  ]);
});

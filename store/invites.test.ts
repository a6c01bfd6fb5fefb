import { buildShow } from '../test/support/buildShow';
import {
  createErrorResponse,
  createTestStore,
} from '../test/support/createTestStore';
import {
  claimInvite,
  selectInviteBlocker,
  selectPendingInviteToken,
  sendInvite,
  setPendingInviteToken,
} from './invites';

const NOW = new Date('2026-07-17T12:00:00Z');

// RTK Query schedules timers that would outlive a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function getTokenAfterClaim(response) {
  const { store, restart } = await createTestStore({
    handleRequest: () => response,
  });
  await store.dispatch(setPendingInviteToken('token'));
  await Promise.allSettled([store.dispatch(claimInvite('token'))]);
  return selectPendingInviteToken((await restart()).getState());
}

it('clears the pending token after a claim', async () => {
  expect(await getTokenAfterClaim({ body: {} })).toBeNull();
});

it('clears the pending token after a refusal', async () => {
  expect(
    await getTokenAfterClaim(createErrorResponse(410, 'invite_expired')),
  ).toBeNull();
});

it.each([
  ['a network error', null],
  ['a 503', createErrorResponse(503, 'unavailable')],
])('keeps the pending token after %s', async (_, response) => {
  expect(await getTokenAfterClaim(response)).toBe('token');
});

it('opens the SMS sheet with the show and the link', async () => {
  const { store, platform } = await createTestStore({
    handleRequest: () => ({ body: { url: 'https://h.test/invite/token' } }),
  });
  const composeSms = jest.spyOn(platform.shareSheet, 'composeSms');

  await store.dispatch(
    sendInvite(buildShow({ artistName: 'Wilco', venueName: 'Metro' })),
  );

  expect(composeSms).toHaveBeenCalledWith(
    'Remember Wilco at Metro? I saved you a ticket on Houselights: https://h.test/invite/token',
  );
});

it.each([
  [null, { visibility: 'followers' }],
  ['private', { visibility: 'private' }],
  ['upcoming', { festival: { upcomingUntil: '2026-07-17T20:00:00Z' } }],
])(
  'returns the blocker %s for a show with %j',
  async (expectedBlocker, fields) => {
    const show = buildShow(fields);
    const { store } = await createTestStore({ shows: [show] });

    expect(selectInviteBlocker(store.getState(), show, NOW)).toBe(
      expectedBlocker,
    );
  },
);

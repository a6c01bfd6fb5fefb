import {
  getNotificationLink,
  getNotificationTarget,
} from '../model/notifications/notificationTarget';
import { buildNotification } from '../test/support/buildNotification';
import { getLinkAction } from './linking';

const CONFIRMATION_URL =
  'houselights://confirm?email=a%2Bb%40example.com&code=012345';

it('passes the email and the code of a confirmation link to the Confirm screen', () => {
  expect(getLinkAction(CONFIRMATION_URL, 'awaitingCode')).toMatchObject({
    payload: {
      name: 'Confirm',
      params: { email: 'a+b@example.com', code: '012345' },
    },
  });
});

it('ignores a confirmation link while signed in', () => {
  expect(getLinkAction(CONFIRMATION_URL, 'signedIn')).toBeUndefined();
});

it('ignores a link to a show until the account is confirmed', () => {
  expect(
    getLinkAction('houselights://shows/1', 'awaitingCode'),
  ).toBeUndefined();
});

it('ignores a link to an unknown list of follows', () => {
  expect(getLinkAction('houselights://follows/x', 'signedIn')).toBeUndefined();
});

describe.each([
  [
    { type: 'shared_show' },
    { name: 'ShowDetail', params: { showId: 'show-id' } },
  ],
  [
    { group: { showCount: 3, actorCount: 1 } },
    { name: 'UserProfile', params: { userId: 'actor-id' } },
  ],
  [{ group: { showCount: 3, actorCount: 2 } }, { name: 'Friends' }],
  [{ type: 'suggestion' }, { name: 'Friends' }],
  [
    { type: 'invite_claimed' },
    { name: 'ShowDetail', params: { showId: 'show-id' } },
  ],
  [
    { type: 'new_follower' },
    { name: 'UserProfile', params: { userId: 'actor-id' } },
  ],
  [
    { type: 'new_follower', actor: { incomingFollow: 'requested' } },
    { name: 'FollowList', params: { list: 'requests' } },
  ],
])('notification %j', (fields, expectedRoute) => {
  const notification = buildNotification(fields);

  it(`opens ${expectedRoute.name} from its row`, () => {
    expect(getNotificationTarget(notification).route).toEqual(expectedRoute);
  });

  it(`opens ${expectedRoute.name} from its link`, () => {
    const action = getLinkAction(getNotificationLink(notification), 'signedIn');
    expect(action.payload).toMatchObject(expectedRoute);
  });
});

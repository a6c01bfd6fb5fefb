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

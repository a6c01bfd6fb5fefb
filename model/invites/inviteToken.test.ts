import * as fc from 'fast-check';
import { formatInviteMessage } from './inviteMessage';
import { parseInviteToken } from './inviteToken';

const TOKEN = 'Ab3_-x9Qm0ZzLk2PwRt7-_';
const URL = `https://houselights.example/invite/${TOKEN}`;

it.each([
  URL,
  `houselights://invite/${TOKEN}`,
  `houselights.example/invite/${TOKEN}/`,
  `${URL}?utm_source=sms`,
  `Look: ${URL}. See you!`,
  ` ${TOKEN}\n`,
])('finds the token in %j', text => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

it.each([
  '',
  'hello',
  'https://houselights.example/invite/',
  'houselights://shows/1',
])('finds no token in %j', text => {
  expect(parseInviteToken(text)).toBeNull();
});

it('finds the token in the message for any artist and venue', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (artistName, venueName) => {
      const message = formatInviteMessage({ artistName, venueName });
      expect(parseInviteToken(`${message} ${URL}`)).toBe(TOKEN);
    }),
    { seed: 1 },
  );
});

import { buildShow } from '../../test/support/buildShow';
import { getFriendPrefill } from './prefill';

test.each(['stars', 'review', 'photoKey', 'designSeed', 'taggedUserIds', 'id'])(
  "does not copy the friend's %s",
  field => {
    expect(getFriendPrefill(buildShow())).not.toHaveProperty(field);
  },
);

test('keeps the ids that make both tickets one shared show', () => {
  const ids = { setlistId: 'abc123', festivalSetId: 'set-id' };

  expect(getFriendPrefill(buildShow(ids))).toMatchObject(ids);
});

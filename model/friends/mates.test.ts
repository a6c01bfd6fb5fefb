import { mergeMates } from './mates';

const ana = { id: 'ana-id', handle: 'ana' };
const ben = { id: 'ben-id', handle: 'ben' };

test('lists a tag that the server has not received', () => {
  expect(mergeMates([], [ben.id], [ana, ben])).toEqual([
    { user: ben, state: 'suggested' },
  ]);
});

test('omits a suggestion that was removed on the phone', () => {
  expect(mergeMates([{ user: ana, state: 'suggested' }], [], [ana])).toEqual(
    [],
  );
});

test.each(['accepted', 'shared'])(
  'keeps a mate in state %s without an own tag',
  state => {
    expect(mergeMates([{ user: ana, state }], [], [])).toEqual([
      { user: ana, state },
    ]);
  },
);

test('lists a synced tag once, in the state that the server reports', () => {
  expect(
    mergeMates([{ user: ana, state: 'accepted' }], [ana.id], [ana]),
  ).toEqual([{ user: ana, state: 'accepted' }]);
});

import { findHandleProblem, normalizeHandle } from './handle';

it('drops the @, the capitals and the surrounding spaces', () => {
  expect(normalizeHandle(' @Front_Row ')).toBe('front_row');
});

it.each([
  ['abc', null],
  ['a'.repeat(20), null],
  ['ab', 'tooShort'],
  ['a'.repeat(21), 'tooLong'],
  ['front row', 'characters'],
  ['rosalía', 'characters'],
])('finds the problem of %s', (handle, expectedProblem) => {
  expect(findHandleProblem(handle)).toBe(expectedProblem);
});

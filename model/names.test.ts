import { normalizeName } from './names';

it('removes accents', () => {
  expect(normalizeName('Sigur Rós')).toBe('sigur ros');
});

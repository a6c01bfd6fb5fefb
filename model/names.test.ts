import cases from '../server/test/fixtures/names.json';
import { normalizeName } from './names';

it.each(cases)('$title', ({ name, expected }) => {
  expect(normalizeName(name)).toBe(expected);
});

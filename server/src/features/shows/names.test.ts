import { expect, it } from 'vitest';
import cases from '../../../test/fixtures/names.json' with { type: 'json' };
import { normalizeName } from './names.ts';

it.each(cases)('$title', ({ name, expected }) => {
  expect(normalizeName(name)).toBe(expected);
});

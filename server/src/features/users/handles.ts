import { randomInt } from 'node:crypto';

const HANDLE_PREFIXES = [
  'encore',
  'frontrow',
  'soundcheck',
  'backstage',
  'balcony',
  'bassline',
  'chorus',
  'reverb',
];

/** Random, so that it reveals nothing about the email address. */
export function generateHandle(): string {
  return `${HANDLE_PREFIXES[randomInt(HANDLE_PREFIXES.length)]}_${randomInt(100_000, 1_000_000)}`;
}

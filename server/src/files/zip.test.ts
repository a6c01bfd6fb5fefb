import { expect, test } from 'vitest';
import { openZip } from './zip.ts';

test('does not report a disk error as a corrupt archive', async () => {
  await expect(
    openZip(`${import.meta.dirname}/missing.zip`, 1),
  ).rejects.toMatchObject({ code: 'ENOENT' });
});

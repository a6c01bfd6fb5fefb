import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Resolves a new directory, which is removed when resources is disposed. */
export async function createTemporaryDirectory(
  resources: AsyncDisposableStack,
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'houselights-'));
  resources.defer(() => rm(directory, { recursive: true }));
  return directory;
}

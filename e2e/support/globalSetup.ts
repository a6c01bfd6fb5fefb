import { mkdir, mkdtempDisposable } from 'node:fs/promises';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../../dev/paths';
import { buildPreview, startPreview } from '../../dev/preview/startPreview';
import { findFreePort } from '../../dev/stack/ports';
import { startStack } from '../../dev/stack/startStack';

async function startServices(resources: AsyncDisposableStack) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const { path: buildDirectory } = resources.use(
    await mkdtempDisposable(path.join(CACHE_DIRECTORY, 'preview-')),
  );
  await buildPreview(buildDirectory);

  const stack = await startStack();
  resources.defer(stack.close);

  const port = await findFreePort();
  const preview = await startPreview({ ...stack, port, buildDirectory });
  resources.defer(preview.close);

  // Playwright's workers inherit the environment.
  process.env.E2E_STACK = JSON.stringify({ ...stack, previewUrl: preview.url });
}

/** Starts one stack and one preview for the run, on ephemeral ports. Resolves the teardown. */
export default async function setUpRun() {
  const resources = new AsyncDisposableStack();
  const tearDownRun = () => resources.disposeAsync();
  try {
    await startServices(resources);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}

import { buildPreview, startPreview } from '../../dev/preview/startPreview';
import { createTemporaryDirectory } from '../../dev/stack/createTemporaryDirectory';
import { findFreePort } from '../../dev/stack/ports';
import { startStack } from '../../dev/stack/startStack';

async function startServices(resources: AsyncDisposableStack) {
  const buildDirectory = await createTemporaryDirectory(resources);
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

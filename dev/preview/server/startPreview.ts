import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build, createServer, mergeConfig, preview } from 'vite';
import { CACHE_DIRECTORY } from '../../paths';
import { createViteConfig, type PreviewOptions } from './createViteConfig';

export interface Preview {
  url: string;
  close(): Promise<void>;
}

/** Serves the preview from source, with fast refresh. */
export async function startLivePreview(
  options: PreviewOptions,
): Promise<Preview> {
  const server = await createServer(createViteConfig(options, 'development'));
  await server.listen();
  return {
    url: `http://${options.host}:${options.port}`,
    close: () => server.close(),
  };
}

/** Builds the preview once and serves the bundle, which loads much faster than the source. */
export async function startBuiltPreview(
  options: PreviewOptions,
): Promise<Preview> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outDir = await mkdtemp(path.join(CACHE_DIRECTORY, 'preview-'));
  const config = mergeConfig(createViteConfig(options, 'production'), {
    build: { outDir },
  });
  await build(config);
  const server = await preview(config);
  return {
    url: `http://${options.host}:${options.port}`,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}

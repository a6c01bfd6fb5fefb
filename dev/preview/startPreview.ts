import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { PACKAGES_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../stack/ports';
import { startProcess, type RunningProcess } from '../stack/startProcess';

export interface PreviewOptions {
  apiUrl: string;
  inboxUrl: string;
  port: number;
  /** The output of buildPreview, which loads much faster. Without it, the source is served with fast refresh. */
  buildDirectory?: string;
}

export interface Preview extends RunningProcess {
  url: string;
}
const VITE_PATH = path.join(PACKAGES_DIRECTORY, 'vite/bin/vite.js');

export async function buildPreview(buildDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [VITE_PATH, 'build', '--outDir', buildDirectory],
    { cwd: __dirname },
  );
}

export async function startPreview({
  apiUrl,
  inboxUrl,
  port,
  buildDirectory,
}: PreviewOptions): Promise<Preview> {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const command = buildDirectory
    ? ['preview', '--outDir', buildDirectory]
    : ['dev'];
  const vite = await startProcess({
    name: 'The preview',
    nodeArguments: [
      VITE_PATH,
      ...command,
      '--host',
      LOOPBACK_HOST,
      '--port',
      String(port),
    ],
    workingDirectory: __dirname,
    environment: {
      // The configuration imports CommonJS modules, which only Vite's default loader supports.
      VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
      PREVIEW_API_URL: apiUrl,
      PREVIEW_INBOX_URL: inboxUrl,
    },
    healthUrl: url,
    stdout: 'ignore',
  });
  return { ...vite, url };
}

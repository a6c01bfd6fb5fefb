import path from 'node:path';
import { PACKAGES_DIRECTORY, ROOT_DIRECTORY } from './paths';
import type { DevSettings } from './readSettings';
import { startProcess, type RunningProcess } from './stack/startProcess';

export function startMetro({
  host,
  ports,
}: DevSettings): Promise<RunningProcess> {
  return startProcess({
    name: 'Metro',
    nodeArguments: [
      path.join(PACKAGES_DIRECTORY, 'react-native/cli.js'),
      'start',
      '--no-interactive',
      `--host=${host}`,
      `--port=${ports.metro}`,
    ],
    workingDirectory: ROOT_DIRECTORY,
    environment: { HOUSELIGHTS_API_URL: `http://${host}:${ports.api}` },
    healthUrl: `http://${host}:${ports.metro}/status`,
    stdout: 'ignore',
  });
}

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bundle');

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNativeScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(
    process.execPath,
    [path.join(PACKAGES_DIRECTORY, 'react-native', scriptPath), ...args],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, ...environment },
      stdio: 'pipe',
    },
  );
}

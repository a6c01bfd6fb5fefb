import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { SetupError } from './SetupError';

// In order of preference: the headless shell opens a page in half the time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const searchPaths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...searchPaths, ...MACOS_PATHS].find(existsSync);
  if (executablePath === undefined) {
    throw new SetupError(
      'Chromium is not on the PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // No name resolves, so that neither Chromium nor a link in the app reaches another machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PACKAGES_DIRECTORY,
  ROOT_DIRECTORY,
  readJson,
  runReactNativeScript,
  type PlatformName,
} from './buildTools';

/** Metro writes one section per module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const API_URL = 'https://api.houselights.example';
const MAX_BYTECODE_MEGABYTES = 6.5;
const TOOLING_PATH_PATTERN =
  /^(dev|e2e|benchmarks|test|server)\/|^node_modules\/react-native-web\//;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the options of the Gradle and Xcode builds, which leave minification to Hermes. */
function buildBundle(platform: PlatformName, bundlePath: string): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runReactNativeScript(
    'cli.js',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { HOUSELIGHTS_API_URL: API_URL },
  );
}

/** Returns the size of the bytecode in megabytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc has no build for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(PACKAGES_DIRECTORY, 'hermes-compiler/hermesc', hermescPath),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size / 1_000_000;
}

function readSourcePaths(bundlePath: string): string[] {
  const { sections } = readJson<IndexSourceMap>(`${bundlePath}.map`);
  return sections
    .flatMap(section => section.map.sources)
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    );
}

export function checkReleaseBundle(platform: PlatformName): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);

  const sourcePaths = readSourcePaths(bundlePath);
  assert(
    sourcePaths.includes('App.tsx'),
    `The ${platform} source map does not list App.tsx relative to the root`,
  );
  const toolingPaths = sourcePaths.filter(sourcePath =>
    TOOLING_PATH_PATTERN.test(sourcePath),
  );
  assert(
    toolingPaths.length === 0,
    `The ${platform} bundle contains development code: ${toolingPaths.join(', ')}`,
  );
  assert(
    readFileSync(bundlePath, 'utf8').includes(API_URL),
    `HOUSELIGHTS_API_URL is not inlined in the ${platform} bundle`,
  );

  const megabytes = compileBytecode(bundlePath);
  const size = `${megabytes.toFixed(2)} MB of bytecode (limit ${MAX_BYTECODE_MEGABYTES})`;
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `The ${platform} bundle is ${size}`,
  );
  return `${platform}: ${sourcePaths.length} modules, no development code, ${size}`;
}

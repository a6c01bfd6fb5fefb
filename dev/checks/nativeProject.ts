import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PACKAGES_DIRECTORY,
  PLATFORMS,
  ROOT_DIRECTORY,
  readJson,
  runReactNativeScript,
  type PlatformName,
} from './buildTools';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, unknown> }>;
}

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

function readManifest(directory: string): PackageManifest {
  return readJson(path.join(directory, 'package.json'));
}

function listNativeDependencies(): string[] {
  return Object.keys(readManifest(ROOT_DIRECTORY).dependencies).filter(name =>
    readdirSync(path.join(PACKAGES_DIRECTORY, name)).some(
      entry => entry.endsWith('.podspec') && name !== 'react-native',
    ),
  );
}

export function checkAutolinking(): string {
  const { dependencies }: AutolinkingConfig = JSON.parse(
    runReactNativeScript('cli.js', ['config']),
  );
  const expectedNames = listNativeDependencies();
  for (const platform of PLATFORMS) {
    const linkedNames = Object.keys(dependencies).filter(
      name => dependencies[name]?.platforms[platform],
    );
    // The comparison also detects a development dependency that would be linked into the app.
    assert.deepEqual(linkedNames.sort(), expectedNames.sort());
  }
  return `autolinking: ${expectedNames.length} native libraries on both platforms`;
}

export function checkCodegen(): string {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputPath}`,
  ]);
  const generatedPaths = readdirSync(outputPath, {
    encoding: 'utf8',
    recursive: true,
  });
  const specNames = listNativeDependencies().flatMap(
    name =>
      readManifest(path.join(PACKAGES_DIRECTORY, name)).codegenConfig?.name ??
      [],
  );
  const missingNames = specNames.filter(
    name => !generatedPaths.some(generatedPath => generatedPath.includes(name)),
  );
  assert(
    missingNames.length === 0,
    `Codegen generated nothing for ${missingNames.join(', ')}`,
  );

  const providersPath = generatedPaths.find(generatedPath =>
    generatedPath.endsWith('RCTModuleProviders.mm'),
  );
  assert(providersPath, 'Codegen did not generate RCTModuleProviders.mm');
  assert(
    !readFileSync(path.join(outputPath, providersPath), 'utf8').includes(
      'RNDatePicker',
    ),
    'RNDatePicker is a module provider, which fails at launch on iOS: its patch is not applied',
  );
  return `codegen: ${specNames.length} specifications`;
}

/** Android finds a font by its file name, but iOS loads only those in UIAppFonts. */
export function checkIosFonts(): string {
  const infoPlist = readFileSync(
    path.join(ROOT_DIRECTORY, 'ios/Houselights/Info.plist'),
    'utf8',
  );
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, 'assets/fonts'));
  const missingNames = fileNames.filter(
    fileName => !infoPlist.includes(`<string>fonts/${fileName}</string>`),
  );
  assert(
    missingNames.length === 0,
    `UIAppFonts in Info.plist lacks ${missingNames.join(', ')}`,
  );
  return `fonts: ${fileNames.length} registered on iOS`;
}

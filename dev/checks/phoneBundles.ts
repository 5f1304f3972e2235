import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readText, runCommand } from './repository';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|tests|node_modules\/loadline-dev|src(\/.+)?\/__tests__)\//;

/** The Hermes compiler is not published for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function listBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readText(bundleDirectory, fileName)) as { sources: string[] })
    .flatMap((sourceMap) => sourceMap.sources);
}

function checkSources(platform: string, sources: string[]): void {
  // Also proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  for (const expectedSource of ['/src/services/nativeServices.ts', '/src/app/_layout.tsx']) {
    assert.ok(sources.includes(expectedSource), `The ${platform} bundle lacks ${expectedSource}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle holds development files: ${developmentSources.join(', ')}`,
  );
}

export function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'loadline-export-'));
  try {
    const bytecodeFlags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
    runCommand('npx', [
      'expo',
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...bytecodeFlags,
    ]);
    for (const platform of ['ios', 'android']) {
      checkSources(platform, listBundleSources(outputDirectory, platform));
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

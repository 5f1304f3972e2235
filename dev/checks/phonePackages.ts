import assert from 'node:assert/strict';

import bundledVersions from 'expo/bundledNativeModules.json';

import { runCommand } from './repository';

interface InstalledPackage {
  name: string;
  version: string;
  path: string;
}

function queryPackages(selectors: string[]): InstalledPackage[] {
  return JSON.parse(runCommand('npm', ['query', selectors.join(',')])) as InstalledPackage[];
}

/** Every installed copy of the packages whose native code the build for `platform` links. */
export function listLinkedPackages(platform: 'ios' | 'android'): InstalledPackage[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(
      runCommand('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json']),
    );
  const { modules } = runAutolinking('resolve') as { modules: { packageName: string }[] };
  const { dependencies } = runAutolinking('react-native-config') as { dependencies: object };
  const names = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
  return queryPackages(['react-native', ...names].map((name) => `[name="${name}"]`));
}

export function checkPackageVersions(): void {
  const mismatches = queryPackages(
    Object.entries(bundledVersions).map(
      ([name, range]) => `[name="${name}"]:not(:semver(${range}))`,
    ),
  ).map(({ name, version }) => `${name}@${version}`);
  assert.ok(
    mismatches.length === 0,
    `Outside the range in expo/bundledNativeModules.json: ${mismatches.join(', ')}`,
  );
}

export function checkSingleCopies(): void {
  for (const platform of ['ios', 'android'] as const) {
    const names = listLinkedPackages(platform).map(({ name }) => name);
    const duplicates = names.filter((name, index) => names.indexOf(name) !== index);
    assert.ok(duplicates.length === 0, `Installed more than once: ${duplicates.join(', ')}`);
  }
}

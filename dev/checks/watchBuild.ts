// Checks the watch apps as far as is possible without Xcode and the Android SDK.
// Reads ios/ and android/, so it runs after phoneBuild.ts.
import assert from 'node:assert/strict';

import { readPropertyList, readText, runCommand } from './repository';
import { runSteps } from './runSteps';

const WEAR_OS_DIRECTORY = 'watch-apps/wearos';
const APPLE_WATCH_LIBRARY = 'react-native-watch-connectivity';
const WEAR_OS_LIBRARY = 'react-native-wear-connectivity';
const PHONE_ONLY_SOURCE_PATTERN = /firebase|react-native-ble-plx|^\/(dev|src\/bluetooth)\//;

function assertFileIncludes(filePath: string, expectedTexts: string[]): void {
  const text = readText(filePath);
  for (const expectedText of expectedTexts) {
    assert.ok(text.includes(expectedText), `${filePath} lacks ${expectedText}`);
  }
}

function runWearOsCommand(parameters: string[]): string {
  return runCommand('npm', ['exec', '--workspace', WEAR_OS_DIRECTORY, '--', ...parameters]);
}

function listAndroidLibraries(projectDirectory: string): string[] {
  const parameters = ['--platform', 'android', '--project-root', projectDirectory, '--json'];
  const json = runCommand('npx', [
    'expo-modules-autolinking',
    'react-native-config',
    ...parameters,
  ]);
  return Object.keys((JSON.parse(json) as { dependencies: object }).dependencies).sort();
}

function readGradleValue(projectDirectory: string, name: string): string {
  const buildScript = readText(projectDirectory, 'android/app/build.gradle');
  const value = new RegExp(`^ +${name} (.+)$`, 'm').exec(buildScript)?.[1];
  assert.ok(value, `build.gradle in ${projectDirectory} lacks ${name}`);
  return value;
}

function checkPatches(): void {
  const patchPaths = runCommand('git', ['ls-files', 'patches']).trim().split('\n');
  runCommand('git', ['apply', '--reverse', '--check', ...patchPaths]);
}

function checkAutolinking(): void {
  const phoneLibraries = listAndroidLibraries('.');
  assert.ok(phoneLibraries.includes(WEAR_OS_LIBRARY), `Android does not link ${WEAR_OS_LIBRARY}`);
  assert.ok(!phoneLibraries.includes(APPLE_WATCH_LIBRARY), `Android links ${APPLE_WATCH_LIBRARY}`);
  assert.deepEqual(listAndroidLibraries(WEAR_OS_DIRECTORY), [
    'expo',
    'react-native-svg',
    WEAR_OS_LIBRARY,
  ]);
}

function checkWatchOsTarget(): void {
  assertFileIncludes('ios/Loadline.xcodeproj/project.pbxproj', [
    'LoadlineWatch.app in Embed Watch Content',
    'SDKROOT = watchos;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.loadline.watchkitapp;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.loadline;',
    'INFOPLIST_FILE = "../watch-apps/watchos/Info.plist";',
  ]);
  assertFileIncludes('ios/.targets/LoadlineWatch/generated.entitlements', [
    'com.apple.developer.healthkit',
  ]);
  // The plugin only warns when it cannot generate an image.
  for (const assetName of ['AppIcon.appiconset', 'Logo.imageset']) {
    assertFileIncludes(`watch-apps/watchos/Assets.xcassets/${assetName}/Contents.json`, ['.png']);
  }
  const infoPlist = readPropertyList('watch-apps/watchos/Info.plist');
  assert.deepEqual(infoPlist.WKBackgroundModes, ['workout-processing']);
}

/** Writes android/ in WEAR_OS_DIRECTORY, which git ignores. */
function checkWearOsProject(): void {
  const expectedPackageJson = readText(WEAR_OS_DIRECTORY, 'package.json');
  runWearOsCommand(['expo', 'prebuild', '--no-install', '--clean']);
  assert.equal(readText(WEAR_OS_DIRECTORY, 'package.json'), expectedPackageJson);

  assertFileIncludes(`${WEAR_OS_DIRECTORY}/android/app/src/main/AndroidManifest.xml`, [
    '<uses-feature android:name="android.hardware.type.watch" android:required="true"/>',
    '<uses-permission android:name="android.permission.VIBRATE"/>',
    '<meta-data android:name="com.google.android.wearable.standalone" android:value="false"/>',
  ]);
  assert.equal(
    readGradleValue(WEAR_OS_DIRECTORY, 'applicationId'),
    readGradleValue('.', 'applicationId'),
  );
  assert.notEqual(
    readGradleValue(WEAR_OS_DIRECTORY, 'versionCode'),
    readGradleValue('.', 'versionCode'),
  );
}

/** Runs the bundling command of a Gradle release build. Writes dist/, which git ignores. */
function checkWearOsBundle(): void {
  const outputFlags = ['--bundle-output', 'dist/index.js', '--sourcemap-output', 'dist/index.map'];
  runWearOsCommand([
    'expo',
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    ...outputFlags,
  ]);

  const { sources } = JSON.parse(readText(WEAR_OS_DIRECTORY, 'dist/index.map')) as {
    sources: string[];
  };
  // Also proves that the paths have the form that PHONE_ONLY_SOURCE_PATTERN expects.
  const expectedSource = '/src/types/watchSnapshot.ts';
  assert.ok(sources.includes(expectedSource), `The Wear OS bundle lacks ${expectedSource}`);
  assert.deepEqual(
    sources.filter((source) => PHONE_ONLY_SOURCE_PATTERN.test(source)),
    [],
  );
}

runSteps({
  'Checking that the library patches are applied': checkPatches,
  'Checking which watch library Android links': checkAutolinking,
  'Checking the watchOS target': checkWatchOsTarget,
  'Generating and checking the Wear OS project': checkWearOsProject,
  'Bundling the Wear OS app': checkWearOsBundle,
});
console.log('The watch build checks passed.');

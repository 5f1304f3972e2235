import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, type Document, type Element } from '@xmldom/xmldom';

import { listLinkedPackages } from './phonePackages';
import { readText } from './repository';

/** docs/building.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** The element's `android:name`, an attribute, and its value. */
const EXPECTED_ATTRIBUTES = [
  ['android.permission.ACCESS_COARSE_LOCATION', 'android:maxSdkVersion', '30'],
  ['android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion', '30'],
  ['android.permission.BLUETOOTH_SCAN', 'android:usesPermissionFlags', 'neverForLocation'],
  ['app.notifee.core.ForegroundService', 'android:foregroundServiceType', 'connectedDevice'],
  ['.MainApplication', 'android:allowBackup', 'false'],
  ['.MainApplication', 'android:dataExtractionRules', '@xml/data_extraction_rules'],
] as const;

const SOURCE_DIRECTORY = 'android/app/src/main';

function readXml(...pathSegments: string[]): Document {
  return new DOMParser().parseFromString(readText(...pathSegments), 'text/xml');
}

function listElements(document: Document): Element[] {
  return [...document.getElementsByTagName('*')];
}

function getAndroidName(element: Element): string | null {
  return element.getAttribute('android:name');
}

/** Merges as Gradle does, except for Maven dependencies, whose manifests only Gradle downloads. */
function listMergedPermissions(appManifest: Document): (string | null)[] {
  const libraryManifests = listLinkedPackages('android')
    .map((library) => path.join(library.path, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readXml(manifestPath));
  const declarations = [appManifest, ...libraryManifests]
    .flatMap(listElements)
    .filter(({ tagName }) => tagName.startsWith('uses-permission'));
  const removedNames = declarations
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map(getAndroidName);
  const declaredNames = new Set(declarations.map(getAndroidName));
  return [...declaredNames].filter((name) => !removedNames.includes(name)).sort();
}

export function checkAndroidProject(): void {
  const manifest = readXml(SOURCE_DIRECTORY, 'AndroidManifest.xml');
  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);

  for (const [name, attribute, expectedValue] of EXPECTED_ATTRIBUTES) {
    const element = listElements(manifest).find((candidate) => getAndroidName(candidate) === name);
    const value = element?.getAttribute(attribute);
    assert.equal(
      value,
      expectedValue,
      `${attribute} of ${name} is ${value}, expected ${expectedValue}`,
    );
  }

  assert.match(
    readText(SOURCE_DIRECTORY, 'res/xml/data_extraction_rules.xml'),
    /domain="database"/,
  );
  assert.match(
    readText(SOURCE_DIRECTORY, 'res/raw/notifykit_keep.xml'),
    /@drawable\/notification_icon"/,
  );
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
}

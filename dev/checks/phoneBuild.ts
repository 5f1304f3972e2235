// Checks the phone app as far as is possible without Xcode and the Android SDK.
import assert from 'node:assert/strict';

import { checkAndroidProject } from './phoneAndroidProject';
import { checkBundles } from './phoneBundles';
import { checkIosProject } from './phoneIosProject';
import { checkPackageVersions, checkSingleCopies } from './phonePackages';
import { runCommand } from './repository';
import { runSteps } from './runSteps';

function readWorkingTreeChanges(): string {
  return (
    runCommand('git', ['status', '--short', '--untracked-files']) + runCommand('git', ['diff'])
  );
}

/** Writes ios/ and android/, which git ignores. */
function generateNativeProjects(): void {
  const expectedChanges = readWorkingTreeChanges();
  runCommand('npx', ['expo', 'prebuild', '--no-install', '--clean']);
  assert.ok(
    readWorkingTreeChanges() === expectedChanges,
    'expo prebuild changed the working tree: see `git status`',
  );
}

runSteps({
  'Checking package versions against the Expo SDK': checkPackageVersions,
  'Checking that each native package is installed once': checkSingleCopies,
  'Exporting and checking the iOS and Android bundles': checkBundles,
  'Generating the native projects': generateNativeProjects,
  'Checking the Android project': checkAndroidProject,
  'Checking the iOS project': checkIosProject,
});
console.log('The phone build checks passed.');

import pLimit from 'p-limit';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { Logger } from '../types/services/platform';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

type Feature = 'bluetooth' | 'notifications';

/** Android's runtime permissions. iOS prompts by itself, so every feature counts as granted there. */
export interface Permissions {
  isGranted: (feature: Feature) => Promise<boolean>;
  /** Resolves when the user has answered. Never rejects. */
  requestOnce: (feature: Feature) => Promise<void>;
}

function listPermissions(feature: Feature): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (feature === 'notifications') {
    return Platform.Version >= ANDROID_13_API_LEVEL
      ? ['android.permission.POST_NOTIFICATIONS']
      : [];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function isGranted(feature: Feature): Promise<boolean> {
  const checks = listPermissions(feature).map((name) => PermissionsAndroid.check(name));
  return (await Promise.all(checks)).every(Boolean);
}

export function createPermissions(logger: Logger): Permissions {
  // Android denies a request that arrives while another prompt is open.
  const runExclusive = pLimit(1);
  // Even a request that shows no prompt ends in a foreground event, which could trigger the next.
  const answeredFeatures = new Set<Feature>();

  async function showPrompt(feature: Feature): Promise<void> {
    if (answeredFeatures.has(feature) || (await isGranted(feature))) return;
    await PermissionsAndroid.requestMultiple(listPermissions(feature));
    answeredFeatures.add(feature);
  }

  return {
    isGranted,
    requestOnce: (feature) =>
      runExclusive(showPrompt, feature).catch((error: unknown) =>
        logger.logError(`Requesting the ${feature} permission failed`, error),
      ),
  };
}

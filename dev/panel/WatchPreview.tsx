import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAppLifecycle } from '../../src/services/appLifecycle';
import { createLogger } from '../../src/services/logger';
import { COLORS } from '../../watch-apps/wearos/src/theme';
import { WatchApp } from '../../watch-apps/wearos/src/WatchApp';
import type { WatchServices } from '../../watch-apps/wearos/src/watchServices';
import type { FakeWatch } from '../fakes/fakeWatch';

const DIAMETER = 200;

function createPreviewServices({ phoneLink }: FakeWatch): WatchServices {
  return {
    phoneLink,
    appLifecycle: createAppLifecycle(),
    logger: createLogger(),
    // The preview must not vibrate the phone or keep its screen on.
    haptics: { playFeedback() {} },
    keepAwake: { acquireLock: () => () => {} },
  };
}

/** The Wear OS app in a round frame, connected to the watch's end of `watch`. */
export function WatchPreview({ watch }: { watch: FakeWatch }) {
  const services = useMemo(() => createPreviewServices(watch), [watch]);
  return (
    <View role="group" aria-label="Watch preview" style={styles.bezel}>
      <View style={styles.screen}>
        <WatchApp services={services} diameter={DIAMETER} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    padding: 6,
    borderRadius: DIAMETER,
    backgroundColor: COLORS.divider,
  },
  screen: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2, overflow: 'hidden' },
});

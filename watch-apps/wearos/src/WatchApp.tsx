import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { WatchScreen } from './components/WatchScreen';
import { createDisplayStore } from './displayStore';
import { startSnapshotReceiver } from './snapshotReceiver';
import { COLORS, DiameterContext } from './theme';
import type { WatchServices } from './watchServices';

interface WatchAppProps {
  services: WatchServices;
  /** Of the round screen, in points. */
  diameter: number;
}

export function WatchApp({ services, diameter }: WatchAppProps) {
  const [store] = useState(createDisplayStore);
  const displayState = useStore(store);

  useEffect(() => startSnapshotReceiver(services, store), [services, store]);

  return (
    <DiameterContext value={diameter}>
      <View style={styles.screen}>
        <WatchScreen {...displayState} />
      </View>
    </DiameterContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.background,
  },
});

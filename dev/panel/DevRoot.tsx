import { useFonts } from 'expo-font';
import { use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { Button } from '../../src/components/ui/Button';
import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { PALETTES } from '../../src/theme/palette';
import type { DevServices } from '../services/devServices';
import { SimulatorPanel } from './SimulatorPanel';

// public/index.html repeats both values.
const SIDE_PANEL_WIDTH = 360;
const MIN_SIDE_BY_SIDE_WIDTH = 720;

/** The app with the simulator panel beside it, or under it on a narrow screen. */
export function DevRoot({ servicesPromise }: { servicesPromise: Promise<DevServices> }) {
  const services = use(servicesPromise);
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.root}>
      <App services={services} />
      {areFontsLoaded && (
        <View
          role="complementary"
          aria-label="Simulator"
          style={[styles.panel, isWide ? styles.sidePanel : isOpen && styles.openPanel]}
        >
          {!isWide && (
            <Button
              label="Simulator"
              icon={isOpen ? 'chevron-down' : 'chevron-up'}
              variant="plain"
              isCompact
              onPress={() => setIsOpen(!isOpen)}
            />
          )}
          {(isWide || isOpen) && <SimulatorPanel services={services} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  panel: {
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: PALETTES.light.surface,
    borderColor: PALETTES.light.outline,
  },
  sidePanel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: 1,
  },
  openPanel: { height: '45%', borderTopWidth: 1 },
});

import { useState, useSyncExternalStore } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { buildChoices } from '../../src/components/ui/choices';
import { Column, layoutStyles, Row } from '../../src/components/ui/Layout';
import { PickerField } from '../../src/components/ui/PickerField';
import { SectionHeading } from '../../src/components/ui/SectionHeading';
import type { BluetoothAvailability } from '../../src/types/services/bluetooth';
import type { DevServices } from '../services/devServices';
import { DeviceControls } from './DeviceControls';
import { Toggle } from './Toggle';
import { WatchPreview } from './WatchPreview';

const AVAILABILITY_CHOICES = buildChoices<BluetoothAvailability>({
  ready: 'On',
  poweredOff: 'Off',
  permissionDenied: 'Permission denied',
  locationOff: 'Location off',
  unsupported: 'Unsupported',
  unknown: 'Starting',
});

export function SimulatorPanel({ services }: { services: DevServices }) {
  const { bluetooth, network, watch } = services;
  const availability = useStore(bluetooth, (state) => state.availability);
  const isOnline = useSyncExternalStore(network.onChange, network.isOnline);
  const [isWatchReachable, setIsWatchReachable] = useState(watch.isReachable);

  function changeWatchReachability(isReachable: boolean): void {
    watch.setReachable(isReachable);
    setIsWatchReachable(isReachable);
  }

  return (
    <ScrollView>
      <SectionHeading title="Simulated phone" />
      <Column gap="md" style={layoutStyles.block}>
        <PickerField
          label="Bluetooth state"
          choices={AVAILABILITY_CHOICES}
          value={availability}
          onChange={bluetooth.setAvailability}
        />
        <Row gap="lg">
          <Toggle label="Online" value={isOnline} onChange={network.setOnline} />
          <Toggle
            label="Watch reachable"
            value={isWatchReachable}
            onChange={changeWatchReachability}
          />
        </Row>
        <WatchPreview watch={watch} />
      </Column>
      <SectionHeading title="Simulated devices" />
      {bluetooth.devices.map((device) => (
        <DeviceControls key={device.serial} device={device} />
      ))}
    </ScrollView>
  );
}

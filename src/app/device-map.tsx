import { useState } from 'react';
import { FlatList } from 'react-native';

import { ScanPanel } from '../components/devices/ScanPanel';
import { AthleteChoiceFlow } from '../components/mapping/AthleteChoiceFlow';
import { MappingColumnLabels, MappingRow } from '../components/mapping/MappingRow';
import { MappingToolbar } from '../components/mapping/MappingToolbar';
import { Banner } from '../components/ui/Banner';
import { Page, SCROLL_PROPS } from '../components/ui/Page';
import { useDeviceListings, useDeviceScan } from '../hooks/useDevices';
import type { Device } from '../types/device';

export default function DeviceMapRoute() {
  const scanStartedAt = useDeviceScan();
  const devices = useDeviceListings();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const mappedCount = devices.filter((device) => device.mappedAthleteId !== null).length;

  return (
    <Page
      header={{ overline: `${mappedCount} of ${devices.length} mapped`, title: 'Device map' }}
      banner={<Banner tone="accent" icon="smartphone" message="Saved on this phone only" />}
      footer={devices.length > 0 && <MappingToolbar hasMappings={mappedCount > 0} />}
      isScrollable={false}
    >
      <FlatList
        {...SCROLL_PROPS}
        data={devices}
        keyExtractor={(device) => device.serial}
        renderItem={({ item }) => (
          <MappingRow device={item} onChooseAthlete={() => setSelectedDevice(item)} />
        )}
        ListHeaderComponent={devices.length > 0 ? <MappingColumnLabels /> : null}
        ListEmptyComponent={<ScanPanel scanStartedAt={scanStartedAt} />}
      />
      {selectedDevice && (
        <AthleteChoiceFlow device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </Page>
  );
}

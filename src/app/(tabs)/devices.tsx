import { router } from 'expo-router';

import { useBluetoothNotice } from '../../components/devices/BluetoothNotice';
import { DeviceList } from '../../components/devices/DeviceList';
import { ScanPanel } from '../../components/devices/ScanPanel';
import { Button } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { useDeviceListings, useDeviceScan } from '../../hooks/useDevices';

export default function DevicesRoute() {
  const scanStartedAt = useDeviceScan();
  const devices = useDeviceListings();
  const isUsable = useBluetoothNotice() === undefined;
  const hasList = isUsable && devices.length > 0;
  const nearbyCount = devices.filter((device) => device.isNearby).length;

  return (
    <Page
      header={{
        isTab: true,
        overline: isUsable ? `Scanning · ${nearbyCount} nearby` : 'Bluetooth',
        title: 'Devices',
        actions: devices.length > 0 && (
          <Button
            label="Device map"
            icon="link-2"
            variant="secondary"
            isCompact
            onPress={() => router.navigate('/device-map')}
          />
        ),
      }}
      isScrollable={!hasList}
    >
      {hasList ? <DeviceList devices={devices} /> : <ScanPanel scanStartedAt={scanStartedAt} />}
    </Page>
  );
}

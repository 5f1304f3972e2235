import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useAthlete } from '../../hooks/useAthletes';
import { useDeviceScan } from '../../hooks/useDevices';
import { listMatchesFirst } from '../../lib/lists';
import { joinDetails } from '../../lib/text';
import type { DeviceListing } from '../../types/mapping';
import { BottomSheet, type BottomSheetProps } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { SCROLL_PROPS } from '../ui/Page';
import { IconTile } from '../ui/Tile';
import { describeDeviceCondition } from './deviceText';
import { ScanPanel } from './ScanPanel';

interface DevicePickerSheetProps extends Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose'> {
  devices: DeviceListing[];
  header?: ReactElement;
  onSelect: (device: DeviceListing) => void;
}

function DeviceChoiceRow({ device, onPress }: { device: DeviceListing; onPress: () => void }) {
  const athlete = useAthlete(device.mappedAthleteId);
  return (
    <ListRow
      title={device.name}
      subtitle={joinDetails([athlete?.name ?? 'Free', describeDeviceCondition(device)])}
      leading={
        <IconTile
          icon={device.kind === 'tracker' ? 'radio' : 'activity'}
          tone={device.isNearby ? 'accent' : 'neutral'}
        />
      }
      hasChevron
      onPress={onPress}
    />
  );
}

/** Scans while open. Free devices come first. */
export function DevicePickerSheet({
  devices,
  header,
  onSelect,
  ...sheetProps
}: DevicePickerSheetProps) {
  const scanStartedAt = useDeviceScan();
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <FlatList
        {...SCROLL_PROPS}
        data={listMatchesFirst(devices, (device) => device.mappedAthleteId === null)}
        initialNumToRender={15}
        keyExtractor={(device) => device.serial}
        renderItem={({ item }) => <DeviceChoiceRow device={item} onPress={() => onSelect(item)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<ScanPanel scanStartedAt={scanStartedAt} />}
      />
    </BottomSheet>
  );
}

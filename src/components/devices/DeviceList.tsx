import { useState } from 'react';
import { SectionList, View } from 'react-native';

import { useLiveActivities } from '../../hooks/useActivities';
import { findActivityWithDevice } from '../../lib/activities';
import type { DeviceListing } from '../../types/mapping';
import { AthleteChoiceFlow } from '../mapping/AthleteChoiceFlow';
import { SCROLL_PROPS } from '../ui/Page';
import { layoutStyles } from '../ui/Layout';
import { SectionHeading } from '../ui/SectionHeading';
import { DeviceMenu } from './DeviceMenu';
import { DeviceRow } from './DeviceRow';
import { PowerOffDialog } from './PowerOffDialog';

type ListOverlay = { kind: 'menu' | 'map'; device: DeviceListing } | { kind: 'powerOffAll' };

export function DeviceList({ devices }: { devices: DeviceListing[] }) {
  const liveActivities = useLiveActivities();
  const [overlay, setOverlay] = useState<ListOverlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  const isLive = ({ serial }: DeviceListing) =>
    findActivityWithDevice(liveActivities, serial) !== undefined;

  const knownDevices = devices.filter((device) => device.isKnown);
  const idleTrackers = knownDevices.filter(
    (device) => device.kind === 'tracker' && device.isNearby && !isLive(device),
  );
  const powerOffAction = {
    label: 'Power off all',
    onPress: () => setOverlay({ kind: 'powerOffAll' }),
  };
  const sections = [
    {
      key: 'My devices',
      data: knownDevices,
      action: idleTrackers.length > 1 ? powerOffAction : undefined,
    },
    { key: 'New nearby', data: devices.filter((device) => !device.isKnown) },
  ];

  return (
    <View style={layoutStyles.fill}>
      <SectionList
        {...SCROLL_PROPS}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={(device) => device.serial}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.key} action={section.action} />
        )}
        renderItem={({ item: device }) => (
          <DeviceRow
            device={device}
            isLive={isLive(device)}
            onMap={() => setOverlay({ kind: 'map', device })}
            onOpenMenu={() => setOverlay({ kind: 'menu', device })}
          />
        )}
      />
      {overlay?.kind === 'menu' && <DeviceMenu device={overlay.device} onClose={closeOverlay} />}
      {overlay?.kind === 'map' && (
        <AthleteChoiceFlow device={overlay.device} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'powerOffAll' && (
        <PowerOffDialog devices={idleTrackers} onClose={closeOverlay} />
      )}
    </View>
  );
}

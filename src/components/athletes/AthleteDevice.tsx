import { useState } from 'react';

import { useDeviceListings } from '../../hooks/useDevices';
import type { Athlete } from '../../types/athlete';
import { BuzzButton } from '../devices/BuzzButton';
import { DeviceFacts } from '../devices/DeviceFacts';
import { DeviceChoiceFlow } from '../mapping/DeviceChoiceFlow';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { IconTile } from '../ui/Tile';

export function AthleteDevice({ athlete }: { athlete: Athlete }) {
  const device = useDeviceListings().find(({ mappedAthleteId }) => mappedAthleteId === athlete.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const openChoice = () => setIsChoosing(true);

  return (
    <>
      <SectionHeading
        title="Device"
        action={
          device && { label: 'Change', accessibilityLabel: 'Change device', onPress: openChoice }
        }
      />
      {device ? (
        <ListRow
          title={device.name}
          leading={<IconTile icon="radio" />}
          controls={<BuzzButton device={device} />}
        >
          <DeviceFacts device={device} showsSignal={false} />
        </ListRow>
      ) : (
        <ListRow
          title="Choose device"
          titleColor="accent"
          subtitle="No device is mapped on this phone."
          leading={<IconTile icon="plus" />}
          hasChevron
          onPress={openChoice}
        />
      )}
      {isChoosing && <DeviceChoiceFlow athlete={athlete} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

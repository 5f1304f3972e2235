import { useState } from 'react';

import { useAthlete } from '../../hooks/useAthletes';
import { isBatteryLow } from '../../lib/deviceHealth';
import { joinDetails } from '../../lib/text';
import type { DeviceListing } from '../../types/mapping';
import { describeDeviceCondition } from '../devices/deviceText';
import { AthleteChoiceFlow } from '../mapping/AthleteChoiceFlow';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { IconTile, JerseyTile } from '../ui/Tile';

interface DraftDeviceRowProps {
  device: DeviceListing;
  isSelected: boolean;
  /** Set while the device is in another live activity. */
  liveActivityName: string | undefined;
  onToggle: () => void;
}

export function DraftDeviceRow({
  device,
  isSelected,
  liveActivityName,
  onToggle,
}: DraftDeviceRowProps) {
  const athlete = useAthlete(device.mappedAthleteId);
  const [isMapping, setIsMapping] = useState(false);
  const isInUse = liveActivityName !== undefined && !isSelected;
  const condition = isInUse ? `In use in “${liveActivityName}”` : describeDeviceCondition(device);

  return (
    <>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        disabled={isInUse}
        title={athlete?.name ?? device.name}
        titleColor={isInUse ? 'muted' : 'text'}
        subtitle={joinDetails([athlete ? device.name : 'No athlete', condition])}
        leading={
          athlete ? (
            <JerseyTile jerseyNumber={athlete.jerseyNumber} />
          ) : (
            <IconTile icon="radio" tone="neutral" />
          )
        }
        trailing={
          <Row>
            {isBatteryLow(device.batteryPct) && <Badge label="Low" tone="danger" icon="battery" />}
            {isInUse ? <Icon name="lock" color="muted" /> : <Checkbox isChecked={isSelected} />}
          </Row>
        }
        controls={
          <IconButton
            icon="link-2"
            label={`Choose athlete for ${device.name}`}
            color={athlete ? 'muted' : 'accent'}
            onPress={() => setIsMapping(true)}
          />
        }
        onPress={onToggle}
      />
      {isMapping && <AthleteChoiceFlow device={device} onClose={() => setIsMapping(false)} />}
    </>
  );
}

import { useDevicesBySerial } from '../../hooks/useDevices';
import { findMappedDevice } from '../../lib/devices';
import type { Athlete } from '../../types/athlete';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { JerseyTile } from '../ui/Tile';

interface AthleteRowProps {
  athlete: Athlete;
  showsDevice: boolean;
  onSelect: (athleteId: string) => void;
}

export function AthleteRow({ athlete, showsDevice, onSelect }: AthleteRowProps) {
  const device = findMappedDevice(useDevicesBySerial(), athlete.id);
  const deviceBadge = device ? (
    <Badge label={device.name} tone="accent" icon="radio" />
  ) : (
    <Badge label="No device" />
  );
  return (
    <ListRow
      title={athlete.name}
      subtitle={athlete.position}
      leading={<JerseyTile jerseyNumber={athlete.jerseyNumber} />}
      trailing={showsDevice && deviceBadge}
      hasChevron
      onPress={() => onSelect(athlete.id)}
    />
  );
}

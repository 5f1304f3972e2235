import { useAthlete, useRoster } from '../../hooks/useAthletes';
import { useDevicesBySerial } from '../../hooks/useDevices';
import { findMappedDevice } from '../../lib/devices';
import { listMatchesFirst } from '../../lib/lists';
import type { Device } from '../../types/device';
import { AthletePickerSheet } from '../athletes/AthletePickerSheet';
import { UnmapRow } from './UnmapRow';
import { useMappingRequest } from './useMappingRequest';

interface AthleteChoiceFlowProps {
  device: Pick<Device, 'serial' | 'name' | 'mappedAthleteId'>;
  onClose: () => void;
}

/** Chooses the athlete for one device. */
export function AthleteChoiceFlow({ device, onClose }: AthleteChoiceFlowProps) {
  const devicesBySerial = useDevicesBySerial();
  const mappedAthlete = useAthlete(device.mappedAthleteId);
  const athletes = listMatchesFirst(
    useRoster(),
    ({ id }) => !findMappedDevice(devicesBySerial, id),
  );
  const { submitRequest, questionDialog } = useMappingRequest(onClose);
  const selectAthlete = (athleteId: string | null) =>
    submitRequest({ serial: device.serial, athleteId });

  return (
    questionDialog ?? (
      <AthletePickerSheet
        title={`Who wears ${device.name}?`}
        subtitle={mappedAthlete && `Now mapped to ${mappedAthlete.name}`}
        athletes={athletes}
        showsDevices
        onSelect={selectAthlete}
        onClose={onClose}
      >
        {mappedAthlete && <UnmapRow onPress={() => selectAthlete(null)} />}
      </AthletePickerSheet>
    )
  );
}

import { useDeviceListings } from '../../hooks/useDevices';
import type { Athlete } from '../../types/athlete';
import { DevicePickerSheet } from '../devices/DevicePickerSheet';
import { UnmapRow } from './UnmapRow';
import { useMappingRequest } from './useMappingRequest';

interface DeviceChoiceFlowProps {
  athlete: Athlete;
  onClose: () => void;
}

/** Chooses the device for one athlete. */
export function DeviceChoiceFlow({ athlete, onClose }: DeviceChoiceFlowProps) {
  const devices = useDeviceListings();
  const mappedDevice = devices.find((device) => device.mappedAthleteId === athlete.id);
  const { submitRequest, questionDialog } = useMappingRequest(onClose);

  return (
    questionDialog ?? (
      <DevicePickerSheet
        title={`Device for ${athlete.name}`}
        subtitle={mappedDevice && `Now mapped to ${mappedDevice.name}`}
        devices={devices.filter((device) => device !== mappedDevice)}
        header={
          mappedDevice && (
            <UnmapRow
              onPress={() => submitRequest({ serial: mappedDevice.serial, athleteId: null })}
            />
          )
        }
        onSelect={({ serial }) => submitRequest({ serial, athleteId: athlete.id })}
        onClose={onClose}
      />
    )
  );
}

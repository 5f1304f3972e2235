import { setDraftDevice } from '../../actions/activities/activityDraft';
import { useAccount } from '../../hooks/useAccount';
import { useLiveActivities } from '../../hooks/useActivities';
import { useDeviceListings, useDeviceScan } from '../../hooks/useDevices';
import { findActivityWithDevice, MAX_DEVICE_COUNT } from '../../lib/activities';
import { listMatchesFirst } from '../../lib/lists';
import { ACTIVITY_DEVICE_MESSAGES } from '../devices/deviceText';
import { ScanPanel } from '../devices/ScanPanel';
import { SectionHeading } from '../ui/SectionHeading';
import { useShowToast } from '../ui/Toast';
import { DraftDeviceRow } from './DraftDeviceRow';

export function DraftDevices({ selectedSerials }: { selectedSerials: string[] }) {
  const account = useAccount();
  const showToast = useShowToast();
  const scanStartedAt = useDeviceScan();
  const liveActivities = useLiveActivities();
  const devices = useDeviceListings();
  const selectableDevices = devices.filter(
    ({ serial, isNearby }) =>
      isNearby &&
      !selectedSerials.includes(serial) &&
      !findActivityWithDevice(liveActivities, serial),
  );

  function toggleDevice(serial: string): void {
    const result = setDraftDevice(account, serial, !selectedSerials.includes(serial));
    if (!result.ok) showToast({ message: ACTIVITY_DEVICE_MESSAGES[result.code] });
  }

  /** Mapped devices take the free slots first. */
  function selectAllDevices(): void {
    for (const { serial } of listMatchesFirst(
      selectableDevices,
      (device) => device.mappedAthleteId !== null,
    )) {
      setDraftDevice(account, serial, true);
    }
  }

  function clearSelection(): void {
    for (const serial of selectedSerials) setDraftDevice(account, serial, false);
  }

  const canSelectMore = selectableDevices.length > 0 && selectedSerials.length < MAX_DEVICE_COUNT;
  const action = canSelectMore
    ? { label: 'Select all', onPress: selectAllDevices }
    : { label: 'Clear', onPress: clearSelection };
  return (
    <>
      <SectionHeading
        title={`Devices · ${selectedSerials.length} of ${MAX_DEVICE_COUNT}`}
        action={canSelectMore || selectedSerials.length > 0 ? action : undefined}
      />
      {devices.map((device) => (
        <DraftDeviceRow
          key={device.serial}
          device={device}
          isSelected={selectedSerials.includes(device.serial)}
          liveActivityName={findActivityWithDevice(liveActivities, device.serial)?.name}
          onToggle={() => toggleDevice(device.serial)}
        />
      ))}
      {devices.length === 0 && <ScanPanel scanStartedAt={scanStartedAt} />}
    </>
  );
}

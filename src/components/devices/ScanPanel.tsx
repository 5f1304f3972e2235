import { useCurrentTime } from '../../hooks/useCurrentTime';
import { LoadingPanel, StatePanel } from '../ui/StatePanel';
import { useBluetoothNotice } from './BluetoothNotice';

const NONE_FOUND_DELAY_MS = 8_000;

/** Stands in for an empty device list. */
export function ScanPanel({ scanStartedAt }: { scanStartedAt: number | null }) {
  const now = useCurrentTime(1_000);
  const notice = useBluetoothNotice();
  if (notice) return <StatePanel {...notice} />;
  if (scanStartedAt === null || now - scanStartedAt < NONE_FOUND_DELAY_MS)
    return <LoadingPanel message="Looking for devices nearby…" />;

  return (
    <StatePanel
      icon="radio"
      title="No devices found"
      message="Switch on your trackers and bring them close. A heart-rate strap must be worn to show up. Loadline keeps looking."
    />
  );
}

import { useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useDevicesBySerial } from '../../hooks/useDevices';
import { isBatteryLow } from '../../lib/deviceHealth';
import { hasUndownloadedRecording } from '../../lib/devices';
import type { Activity } from '../../types/activity';
import { Dialog } from '../ui/Dialog';

/** Starts the activity's download, after a warning if a device's battery is low. */
export function useDownloadRequest(activity: Activity, onStart: () => void) {
  const { downloadManager } = useAccount();
  const [isWarning, setIsWarning] = useState(false);
  const lowDevices = Object.values(useDevicesBySerial()).filter(
    ({ serial, batteryPct }) =>
      isBatteryLow(batteryPct) && hasUndownloadedRecording(activity, [serial]),
  );

  function startDownload(): void {
    setIsWarning(false);
    downloadManager.startDownload(activity.id);
    onStart();
  }

  const batteryDialog = isWarning && (
    <Dialog
      title="Low battery"
      message={`${lowDevices.map(({ name, batteryPct }) => `${name} (${batteryPct}%)`).join(', ')} may switch off during the download. If so, charge and retry: the download resumes where it stopped.`}
      actions={[{ label: 'Download anyway', icon: 'download', onPress: startDownload }]}
      onClose={() => setIsWarning(false)}
    />
  );
  return {
    requestDownload: lowDevices.length > 0 ? () => setIsWarning(true) : startDownload,
    batteryDialog,
  };
}

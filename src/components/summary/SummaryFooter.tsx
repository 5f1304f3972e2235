import { useAccount } from '../../hooks/useAccount';
import { useDownloadRun } from '../../hooks/useDownloads';
import type { Activity } from '../../types/activity';
import { SyncButton } from '../sync/SyncButton';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/Layout';

interface SummaryFooterProps {
  activity: Activity;
  showsDownload: boolean;
  onDownload: () => void;
  onExport: () => void;
}

export function SummaryFooter({
  activity,
  showsDownload,
  onDownload,
  onExport,
}: SummaryFooterProps) {
  const { downloadManager } = useAccount();
  const isDownloading = useDownloadRun(activity.id) !== undefined;

  if (showsDownload && isDownloading) {
    return (
      <Button
        label="Pause download"
        icon="pause"
        variant="secondary"
        onPress={() => downloadManager.pauseDownload(activity.id)}
        style={layoutStyles.fill}
      />
    );
  }
  if (showsDownload)
    return (
      <Button
        label="Download from devices"
        icon="download"
        onPress={onDownload}
        style={layoutStyles.fill}
      />
    );

  return (
    <>
      <SyncButton
        label="Sync periods"
        isDisabled={activity.isRemovedFromCloud}
        style={layoutStyles.fill}
      />
      <Button label="Export file" icon="share" variant="secondary" onPress={onExport} />
    </>
  );
}

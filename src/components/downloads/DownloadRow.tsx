import { useAccount } from '../../hooks/useAccount';
import { useAthletesById } from '../../hooks/useAthletes';
import type { DownloadItem } from '../../hooks/useDownloads';
import { getWearerLabel } from '../../lib/participants';
import { joinDetails } from '../../lib/text';
import type { Activity } from '../../types/activity';
import type { DownloadErrorCode } from '../../types/downloadFile';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { JerseyTile } from '../ui/Tile';

const ERROR_MESSAGES: Record<DownloadErrorCode, string> = {
  'out-of-range': 'Out of range or switched off.',
  checksum: 'The file arrived damaged.',
  'disk-full': 'This phone is full. Free up space, then retry.',
  'missing-recording': 'The device no longer has this recording. Its live data is kept.',
  busy: 'The device is recording. Retry when it has stopped.',
  'bluetooth-unavailable': 'Bluetooth is off or not allowed.',
  unexpected: 'The download stopped unexpectedly.',
};

function getBadge({ completeFile, progress }: DownloadItem): BadgeProps | null {
  if (completeFile) return { label: 'Complete', tone: 'success', icon: 'check' };
  if (!progress) return { label: 'On device' };
  if (progress.status === 'paused') return { label: 'Paused', tone: 'warning', icon: 'pause' };
  return progress.status === 'waiting' ? { label: 'Waiting' } : null;
}

function getSubtitle({ recording, completeFile, progress, progressPct }: DownloadItem): string {
  return joinDetails([
    recording.serial,
    completeFile && `${Math.ceil(completeFile.bytes / 1000)} kB`,
    progress &&
      progress.errorCode !== 'checksum' &&
      progressPct > 0 &&
      `Resumes at ${progressPct}%`,
  ]);
}

interface DownloadRowProps {
  activity: Activity;
  item: DownloadItem;
}

export function DownloadRow({ activity, item }: DownloadRowProps) {
  const { downloadManager } = useAccount();
  const { recording, progress, progressPct } = item;
  const assignment = activity.assignments.find(
    ({ serial, endAt }) => serial === recording.serial && (endAt ?? Infinity) > recording.startedAt,
  );
  const { name, jerseyNumber } = getWearerLabel(
    assignment ?? { athleteId: null, deviceName: recording.serial },
    useAthletesById(),
  );
  const badge = getBadge(item);
  const isDownloading = progress?.status === 'downloading';

  return (
    <ListRow
      title={name}
      subtitle={isDownloading ? null : getSubtitle(item)}
      leading={<JerseyTile jerseyNumber={jerseyNumber} />}
      trailing={badge && <Badge {...badge} />}
      controls={
        progress?.errorCode && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${recording.serial}`}
            icon="refresh-cw"
            variant="secondary"
            isCompact
            onPress={() => downloadManager.retryFile(activity.id, recording.id)}
          />
        )
      }
    >
      {progress?.errorCode && (
        <AppText variant="caption" color="danger">
          {ERROR_MESSAGES[progress.errorCode]}
        </AppText>
      )}
      {isDownloading && (
        <Row>
          <ProgressBar progressPct={progressPct} />
          <AppText variant="caption" color="secondary">{`${progressPct}%`}</AppText>
        </Row>
      )}
    </ListRow>
  );
}

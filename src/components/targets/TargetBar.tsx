import { useDisplayFormat } from '../../hooks/useSettings';
import type { TargetProgress } from '../../lib/targets';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { describeTargetOutcome, TARGET_STATUS_STYLES } from './targetText';

export function TargetBar({ progress }: { progress: TargetProgress }) {
  const outcome = describeTargetOutcome(progress, useDisplayFormat());
  const { color, icon } = TARGET_STATUS_STYLES[progress.status];
  return (
    <Row>
      <ProgressBar progressPct={progress.progressPct} color={color} />
      <Row gap="xs">
        {progress.status !== 'exceeded' && (
          <AppText variant="captionStrong" color={color}>{`${progress.progressPct}%`}</AppText>
        )}
        {icon && <Icon name={icon} size={13} color={color} />}
        {outcome !== null && (
          <AppText variant="captionStrong" color={color}>
            {outcome}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

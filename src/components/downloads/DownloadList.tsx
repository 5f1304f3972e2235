import { StyleSheet } from 'react-native';

import { useDownloadItems, useDownloadRun } from '../../hooks/useDownloads';
import { formatAge } from '../../lib/timeText';
import { SPACING } from '../../theme/dimensions';
import type { Activity } from '../../types/activity';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layoutStyles, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { DownloadRow } from './DownloadRow';

export function DownloadList({ activity }: { activity: Activity }) {
  const items = useDownloadItems(activity);
  const run = useDownloadRun(activity.id);
  const completeCount = items.filter((item) => item.completeFile).length;
  const overallPct = items.reduce((sum, item) => sum + item.progressPct, 0) / items.length;

  return (
    <>
      <Card variant="hero" style={styles.card}>
        <AppText variant="label" color="heroSecondary">
          {run ? 'Downloading from devices' : 'Downloaded from devices'}
        </AppText>
        <Row style={layoutStyles.spaceBetween}>
          <AppText
            variant="figureLarge"
            color="heroText"
          >{`${completeCount} of ${items.length}`}</AppText>
          {run && (
            <AppText variant="caption" color="heroSecondary">
              {run.remainingMs === null
                ? 'Connecting…'
                : `About ${formatAge(Math.max(run.remainingMs, 1_000))} left`}
            </AppText>
          )}
        </Row>
        <Row>
          <ProgressBar progressPct={overallPct} color="heroHighlight" trackColor="heroTrack" />
        </Row>
      </Card>
      {items.map((item) => (
        <DownloadRow key={item.recording.id} activity={activity} item={item} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.xs,
    paddingTop: SPACING.lg,
    gap: SPACING.xs,
  },
});

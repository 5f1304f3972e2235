import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { prepareRepeatDraft } from '../../actions/activities/activityDraft';
import { useAccount } from '../../hooks/useAccount';
import { useActivitySummary, useSampleLease } from '../../hooks/useSamples';
import { useDisplayFormat } from '../../hooks/useSettings';
import {
  getActivityDurationMs,
  getActivityWindow,
  hasPendingDownload,
  listDownloadableRecordings,
} from '../../lib/activities';
import { MISSING_VALUE_TEXT } from '../../lib/numbers';
import { formatDuration } from '../../lib/timeText';
import { SPACING } from '../../theme/dimensions';
import type { Activity } from '../../types/activity';
import { DownloadList } from '../downloads/DownloadList';
import { useDownloadRequest } from '../downloads/useDownloadRequest';
import { buildQuantityStat } from '../metrics/quantityStat';
import { SampleGate } from '../metrics/SampleGate';
import { SyncBanner } from '../sync/SyncBanner';
import { Banner } from '../ui/Banner';
import { ChoiceBar } from '../ui/ChoiceBar';
import type { Choice } from '../ui/choices';
import { Page } from '../ui/Page';
import { StatStrip } from '../ui/StatStrip';
import { CorrectAthletesFlow } from './CorrectAthletesFlow';
import { SummaryFooter } from './SummaryFooter';
import { buildSummaryHeader } from './summaryHeader';
import { AthletesTab, PeriodsTab } from './SummaryTabs';
import { useExportRequest } from './useExportRequest';

type SummaryTab = 'athletes' | 'periods' | 'downloads';

const TABS: Choice<SummaryTab>[] = [
  { value: 'athletes', label: 'Athletes' },
  { value: 'periods', label: 'Periods' },
  { value: 'downloads', label: 'Downloads' },
];

export function SummaryPage({ activity }: { activity: Activity }) {
  const account = useAccount();
  const format = useDisplayFormat();
  const load = useSampleLease(activity.recordings);
  const summary = useActivitySummary(activity, getActivityWindow(activity));
  const [tab, setTab] = useState<SummaryTab>('athletes');
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { requestDownload, batteryDialog } = useDownloadRequest(activity, () =>
    setTab('downloads'),
  );
  const { requestExport, exportDialog } = useExportRequest(activity, requestDownload);
  const hasFiles = listDownloadableRecordings(activity).length > 0;

  function repeatActivity(): void {
    prepareRepeatDraft(account, activity);
    router.navigate('/activity/new');
  }

  return (
    <Page
      header={buildSummaryHeader(activity, {
        onRepeat: repeatActivity,
        extraItems: [
          {
            label: 'Share summary',
            icon: 'file-text',
            description: 'One spreadsheet of totals',
            onPress: () => requestExport('summary'),
          },
          {
            label: 'Correct athletes',
            icon: 'users',
            description: 'If someone wore the wrong device',
            onPress: () => setIsCorrecting(true),
          },
        ],
      })}
      banner={
        activity.isRemovedFromCloud ? (
          <Banner
            tone="neutral"
            icon="cloud-off"
            message="Removed from the cloud. This phone has the only copy."
          />
        ) : (
          <SyncBanner />
        )
      }
      footer={
        <SummaryFooter
          activity={activity}
          showsDownload={tab === 'downloads' && hasPendingDownload(activity)}
          onDownload={requestDownload}
          onExport={() => requestExport('archive')}
        />
      }
    >
      <SampleGate load={load}>
        <StatStrip
          stats={[
            { label: 'Duration', value: formatDuration(getActivityDurationMs(activity)) },
            buildQuantityStat('Avg dist.', 'distance', summary.averageDistanceM, format),
            {
              label: 'Targets met',
              value:
                summary.targetedCount > 0
                  ? `${summary.fulfilledCount}/${summary.targetedCount}`
                  : MISSING_VALUE_TEXT,
            },
          ]}
        />
        <View style={styles.tabs}>
          <ChoiceBar
            choices={TABS.filter(({ value }) => value !== 'downloads' || hasFiles)}
            value={tab}
            onChange={setTab}
          />
        </View>
        {tab === 'athletes' && (
          <AthletesTab activity={activity} rows={summary.rows} onDownload={requestDownload} />
        )}
        {tab === 'periods' && <PeriodsTab activity={activity} />}
        {tab === 'downloads' && <DownloadList activity={activity} />}
      </SampleGate>
      {isCorrecting && (
        <CorrectAthletesFlow activity={activity} onClose={() => setIsCorrecting(false)} />
      )}
      {batteryDialog}
      {exportDialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});

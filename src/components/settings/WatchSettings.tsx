import { useState } from 'react';

import { useAthlete, useRoster } from '../../hooks/useAthletes';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { AthletePickerSheet } from '../athletes/AthletePickerSheet';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { IconTile } from '../ui/Tile';
import { WatchMetricsSheet } from './WatchMetricsSheet';
import { WatchStatusRow } from './WatchStatusRow';

export function WatchSettings() {
  const roster = useRoster();
  const wearer = useAthlete(useSetting('watchAthleteId'));
  const metricLabels = useSetting('watchMetrics').map(
    (metric) => METRIC_DEFINITIONS[metric].shortLabel,
  );
  const updateSettings = useUpdateSettings();
  const [sheet, setSheet] = useState<'athlete' | 'metrics' | null>(null);

  function selectWearer(watchAthleteId: string | null): void {
    updateSettings({ watchAthleteId });
    setSheet(null);
  }

  return (
    <>
      <SectionHeading title="Watch" />
      <WatchStatusRow />
      <ListRow
        title="Athlete"
        value={wearer?.name ?? 'Automatic'}
        hasChevron
        onPress={() => setSheet('athlete')}
      />
      <ListRow
        title="Metrics"
        value={metricLabels.join(', ')}
        hasChevron
        onPress={() => setSheet('metrics')}
      />

      {sheet === 'athlete' && (
        <AthletePickerSheet
          title="Who wears the watch?"
          subtitle="A phone reaches only the watch that is paired with it."
          athletes={roster}
          onSelect={selectWearer}
          onClose={() => setSheet(null)}
        >
          <ListRow
            title="Automatic"
            subtitle="The athlete in a one-device activity"
            leading={<IconTile icon="watch" tone="neutral" />}
            onPress={() => selectWearer(null)}
          />
        </AthletePickerSheet>
      )}
      {sheet === 'metrics' && <WatchMetricsSheet onClose={() => setSheet(null)} />}
    </>
  );
}

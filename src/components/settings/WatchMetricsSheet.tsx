import { useState } from 'react';
import { View } from 'react-native';

import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { METRICS, type Metric } from '../../types/metric';
import { WATCH_METRIC_COUNT } from '../../types/watchSnapshot';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { layoutStyles } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function WatchMetricsSheet({ onClose }: { onClose: () => void }) {
  const updateSettings = useUpdateSettings();
  const [watchMetrics, setWatchMetrics] = useState(useSetting('watchMetrics'));

  function toggleMetric(metric: Metric): void {
    setWatchMetrics(
      watchMetrics.includes(metric)
        ? watchMetrics.filter((other) => other !== metric)
        : [...watchMetrics, metric],
    );
  }

  function saveMetrics(): void {
    updateSettings({ watchMetrics });
    onClose();
  }

  return (
    <BottomSheet
      title="Watch metrics"
      subtitle={`Choose ${WATCH_METRIC_COUNT}, in the order to show them. ${watchMetrics.length} chosen.`}
      onClose={onClose}
    >
      {METRICS.map((metric) => (
        <ListRow
          key={metric}
          role="checkbox"
          aria-checked={watchMetrics.includes(metric)}
          title={METRIC_DEFINITIONS[metric].label}
          trailing={<Checkbox isChecked={watchMetrics.includes(metric)} />}
          onPress={() => toggleMetric(metric)}
        />
      ))}
      <View style={layoutStyles.block}>
        <Button
          label="Save metrics"
          isDisabled={watchMetrics.length !== WATCH_METRIC_COUNT}
          onPress={saveMetrics}
        />
      </View>
    </BottomSheet>
  );
}

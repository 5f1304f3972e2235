import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useDisplayFormat, useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { formatQuantity } from '../../lib/units';
import type { Settings } from '../../types/settings';
import { describeTargetCounts } from '../targets/targetText';
import { BottomSheet } from '../ui/BottomSheet';
import { buildChoices } from '../ui/choices';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { layoutStyles } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { SectionHeading } from '../ui/SectionHeading';
import { ThresholdSheet } from './ThresholdSheet';

const UNIT_LABELS: Record<Settings['units'], string> = { metric: 'Metric', imperial: 'Imperial' };
const APPEARANCE_LABELS: Record<Settings['appearance'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function PreferenceSettings() {
  const format = useDisplayFormat();
  const appearance = useSetting('appearance');
  const thresholdMs = useSetting('highSpeedThresholdMs');
  const defaultTargets = useSetting('defaultTargets');
  const updateSettings = useUpdateSettings();
  const [sheet, setSheet] = useState<'units' | 'threshold' | 'appearance' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <SectionHeading title="Measurement and display" />
      <ListRow
        title="Units"
        value={UNIT_LABELS[format.units]}
        hasChevron
        onPress={() => setSheet('units')}
      />
      <ListRow
        title="High-speed threshold"
        value={formatQuantity('speed', thresholdMs, format)}
        hasChevron
        onPress={() => setSheet('threshold')}
      />
      <ListRow
        title="Default targets"
        value={describeTargetCounts(defaultTargets)}
        hasChevron
        onPress={() => router.navigate('/targets/default')}
      />
      <ListRow
        title="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        hasChevron
        onPress={() => setSheet('appearance')}
      />

      {sheet === 'units' && (
        <BottomSheet
          title="Units"
          subtitle="Metres and m/s, or yards and mph. Exports are always metric."
          onClose={closeSheet}
        >
          <View style={layoutStyles.block}>
            <PickerField
              label="Unit system"
              choices={buildChoices(UNIT_LABELS)}
              value={format.units}
              onChange={(units) => updateSettings({ units })}
            />
          </View>
        </BottomSheet>
      )}
      {sheet === 'threshold' && <ThresholdSheet onClose={closeSheet} />}
      {sheet === 'appearance' && (
        <ChoiceSheet
          title="Appearance"
          choices={buildChoices(APPEARANCE_LABELS)}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

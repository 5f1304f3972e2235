import { ScrollView, StyleSheet } from 'react-native';

import { useActivities } from '../../hooks/useActivities';
import { suggestPeriodNames } from '../../lib/names';
import { SPACING } from '../../theme/dimensions';
import { Button } from '../ui/Button';

export function NameSuggestions({ onSelect }: { onSelect: (name: string) => void }) {
  const names = suggestPeriodNames(useActivities());
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {names.map((name) => (
        <Button key={name} label={name} variant="tinted" isCompact onPress={() => onSelect(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});

import { StyleSheet } from 'react-native';

import { AppText } from '../ui/AppText';

export function PeriodIndex({ index }: { index: number }) {
  return (
    <AppText variant="figureSmall" color="muted" style={styles.index}>
      {index}
    </AppText>
  );
}

const styles = StyleSheet.create({ index: { minWidth: 18 } });

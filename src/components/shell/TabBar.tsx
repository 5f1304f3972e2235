import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'athletes', label: 'Athletes', icon: 'users' },
  { routeName: 'devices', label: 'Devices', icon: 'radio' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={icon} size={22} color={color} />
            <AppText variant="badge" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: SIZES.rule,
    borderColor: palette.divider,
    backgroundColor: palette.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.xs + 1 },
  indicator: { width: 20, height: 2, marginBottom: 2, borderRadius: 1 },
  selectedIndicator: { backgroundColor: palette.accent },
}));

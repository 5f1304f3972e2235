import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../theme/dimensions';
import { TONE_ROLES, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function JerseyTile({ jerseyNumber }: { jerseyNumber: number | null }) {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().hero }]}>
      {jerseyNumber === null ? (
        <Icon name="user" size={18} color="heroText" />
      ) : (
        <AppText variant="figureSmall" color="heroText">
          {jerseyNumber}
        </AppText>
      )}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge = false }: IconTileProps) {
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: usePalette()[background] }]}
    >
      <Icon name={icon} size={isLarge ? 32 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md - 2,
  },
  large: { width: 72, height: 72, borderRadius: RADII.xl - 4 },
});

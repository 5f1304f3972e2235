import { ActivityIndicator } from 'react-native';

import { RADII, SIZES } from '../../theme/dimensions';
import type { ColorRole } from '../../theme/palette';
import { createThemedStyles, usePalette } from '../../theme/themeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isOutlined?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isOutlined = true,
  isLoading = false,
}: IconButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      {isLoading ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: RADII.md,
    borderWidth: SIZES.rule,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));

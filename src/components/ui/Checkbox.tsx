import { View } from 'react-native';

import { RADII } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { Icon } from './Icon';

/** The mark alone: the row that contains it has the checkbox role and the touch target. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={17} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: palette.muted,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));

import { View } from 'react-native';

import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <View style={useStyles().container}>
      <TextField
        label={props.placeholder}
        isLabelVisible={false}
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        {...props}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderBottomWidth: SIZES.rule,
    borderColor: palette.divider,
  },
}));

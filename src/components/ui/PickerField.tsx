import { Picker } from '@react-native-picker/picker';

import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles, usePalette } from '../../theme/themeContext';
import { TEXT_STYLES } from '../../theme/typography';
import type { ChoiceProps } from './choices';
import { Field } from './Field';

/** iOS draws the picker as a wheel; this height shows one row above and below the selection. */
const WHEEL_HEIGHT = 104;

interface PickerFieldProps<Value> extends ChoiceProps<Value> {
  label: string;
}

export function PickerField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PickerFieldProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Field label={label}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        dropdownIconColor={palette.text}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {choices.map((choice) => (
          <Picker.Item
            key={choice.value}
            label={choice.label}
            value={choice.value}
            color={palette.text}
            style={styles.item}
          />
        ))}
      </Picker>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => {
  const text = { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 16, color: palette.text };
  return {
    picker: {
      ...text,
      flex: 1,
      minHeight: SIZES.button - 4,
      marginHorizontal: -SPACING.xs,
      borderWidth: 0,
      backgroundColor: palette.surface,
    },
    wheel: { ...text, height: WHEEL_HEIGHT },
    item: { ...text, backgroundColor: palette.surface },
  };
});

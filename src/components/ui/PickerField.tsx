import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles, usePalette } from '../../theme/themeContext';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from './AppText';
import type { ChoiceProps } from './choices';
import { Field } from './Field';
import { Icon } from './Icon';
import { Column, layoutStyles } from './Layout';
import { Touchable } from './Touchable';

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
  // iOS draws the picker as a permanent wheel, so a row opens it. Android draws its own row.
  const isWheel = Platform.OS === 'ios';
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;

  return (
    <Field label={label}>
      <Column style={layoutStyles.fill}>
        {isWheel && (
          <Touchable
            aria-label={`${label}: ${selectedLabel}`}
            aria-expanded={isWheelOpen}
            onPress={() => setIsWheelOpen(!isWheelOpen)}
            style={styles.row}
          >
            <AppText>{selectedLabel}</AppText>
            <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} />
          </Touchable>
        )}
        {(!isWheel || isWheelOpen) && (
          <Picker
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            dropdownIconColor={palette.text}
            style={styles.picker}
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
        )}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => {
  const minHeight = SIZES.button - SPACING.xs;
  const item = {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.surface,
  };
  return {
    item,
    picker: { ...item, minHeight, marginHorizontal: -SPACING.xs, borderWidth: 0 },
    row: { minHeight, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  };
});

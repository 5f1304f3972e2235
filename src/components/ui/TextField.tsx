import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { SIZES } from '../../theme/dimensions';
import { ColorSchemeContext, createThemedStyles, usePalette } from '../../theme/themeContext';
import { getMaxFontScale, TEXT_STYLES } from '../../theme/typography';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  isLabelVisible?: boolean;
  error?: string;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelVisible = true,
  error,
  icon,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const colorScheme = use(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelVisible ? label : undefined} error={error} isFocused={isFocused}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {unit ? (
        <AppText variant="caption" color="secondary">
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + 4,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

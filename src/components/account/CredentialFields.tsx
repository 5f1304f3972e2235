import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';

type CredentialFieldProps<Input extends FieldValues, Output> = Omit<
  FormTextFieldProps<Input, Output>,
  'label'
>;

export function EmailField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
) {
  return (
    <FormTextField
      label="E-mail"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? 'eye-off' : 'eye'}
            label={isVisible ? 'Hide password' : 'Show password'}
            color="muted"
            isOutlined={false}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -SPACING.md } });

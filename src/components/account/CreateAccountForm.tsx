import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createAccount } from '../../actions/session/signIn';
import { useRuntime } from '../../hooks/useRuntime';
import { createAccountFormSchema } from '../../lib/accountForms';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Column, layoutStyles } from '../ui/Layout';
import { EmailField, PasswordField } from './CredentialFields';
import { useSessionRequest } from './useSessionRequest';

export function CreateAccountForm() {
  const runtime = useRuntime();
  const { runRequest, isPending, errorMessage } = useSessionRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createAccountFormSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = () =>
    void handleSubmit((fields) => runRequest(() => createAccount(runtime, fields)))();

  return (
    <Column gap="lg" style={layoutStyles.block}>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        placeholder="At least 8 characters"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      <Button label="Create account" isLoading={isPending} onPress={submitForm} />
    </Column>
  );
}

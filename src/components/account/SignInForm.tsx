import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { signIn } from '../../actions/session/signIn';
import { useRuntime } from '../../hooks/useRuntime';
import { signInFormSchema } from '../../lib/accountForms';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { EmailField, PasswordField } from './CredentialFields';
import { useSessionRequest } from './useSessionRequest';

export function SignInForm() {
  const runtime = useRuntime();
  const { runRequest, isPending, errorMessage, isRetryable } = useSessionRequest();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = () =>
    void handleSubmit((credentials) => runRequest(() => signIn(runtime, credentials)))();

  return (
    <Column gap="lg">
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        label={isRetryable ? 'Try again' : 'Sign in'}
        isLoading={isPending}
        onPress={submitForm}
      />
      <Row style={[layoutStyles.spaceBetween, layoutStyles.wrap]}>
        <TextButton
          label="Forgot password?"
          onPress={() =>
            router.navigate({ pathname: '/reset-password', params: { email: getValues('email') } })
          }
        />
        <TextButton label="Create account" onPress={() => router.navigate('/create-account')} />
      </Row>
    </Column>
  );
}

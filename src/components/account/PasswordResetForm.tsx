import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { requestPasswordReset } from '../../actions/session/signIn';
import { useRuntime } from '../../hooks/useRuntime';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import { passwordResetFormSchema } from '../../lib/accountForms';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Column, layoutStyles } from '../ui/Layout';
import { StatePanel } from '../ui/StatePanel';
import { EmailField } from './CredentialFields';
import { useSessionRequest } from './useSessionRequest';

export function PasswordResetForm({ initialEmail }: { initialEmail: string }) {
  const runtime = useRuntime();
  const navigateBack = useNavigateBack();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { runRequest, isPending, errorMessage } = useSessionRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendLink({ email }: { email: string }): Promise<void> {
    if (await runRequest(() => requestPasswordReset(runtime, email))) setRecipient(email);
  }
  const submitForm = () => void handleSubmit(sendLink)();

  if (recipient !== null) {
    return (
      <StatePanel
        icon="mail"
        tone="success"
        title="Check your e-mail"
        message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        action={{ label: 'Done', onPress: navigateBack }}
      />
    );
  }
  return (
    <Column gap="lg" style={layoutStyles.block}>
      <AppText color="secondary">
        Enter your e-mail and we’ll send a link to choose a new password.
      </AppText>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      <Button label="Send reset link" isLoading={isPending} onPress={submitForm} />
    </Column>
  );
}

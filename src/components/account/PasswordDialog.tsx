import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { SessionResult } from '../../actions/session/authTimeout';
import { passwordFormSchema } from '../../lib/accountForms';
import type { ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FieldError } from '../ui/Field';
import { PasswordField } from './CredentialFields';
import { useSessionRequest } from './useSessionRequest';

interface PasswordDialogProps {
  title: string;
  message: string;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  onSubmit: (password: string) => Promise<SessionResult>;
  onClose: () => void;
}

/** Asks the signed-in user for their password. Closes when `onSubmit` succeeds. */
export function PasswordDialog({ submitButton, onSubmit, ...dialogProps }: PasswordDialogProps) {
  const { runRequest, isPending, errorMessage } = useSessionRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  async function sendPassword({ password }: { password: string }): Promise<void> {
    if (await runRequest(() => onSubmit(password))) dialogProps.onClose();
  }
  const submitForm = () => void handleSubmit(sendPassword)();

  return (
    <Dialog
      {...dialogProps}
      actions={[{ ...submitButton, isLoading: isPending, onPress: submitForm }]}
    >
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      {errorMessage && <FieldError message={errorMessage} />}
    </Dialog>
  );
}

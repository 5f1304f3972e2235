import { useLocalSearchParams } from 'expo-router';

import { PasswordResetForm } from '../components/account/PasswordResetForm';
import { Page } from '../components/ui/Page';

export default function ResetPasswordRoute() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <Page header={{ overline: 'Loadline', title: 'Reset password' }}>
      <PasswordResetForm initialEmail={email} />
    </Page>
  );
}

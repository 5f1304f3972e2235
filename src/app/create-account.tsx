import { CreateAccountForm } from '../components/account/CreateAccountForm';
import { Page } from '../components/ui/Page';

export default function CreateAccountRoute() {
  return (
    <Page header={{ overline: 'Loadline', title: 'Create account' }}>
      <CreateAccountForm />
    </Page>
  );
}

import { SignInForm } from '../components/account/SignInForm';
import { Welcome } from '../components/account/Welcome';
import { Page } from '../components/ui/Page';

export default function SignInRoute() {
  return (
    <Page>
      <Welcome>
        <SignInForm />
      </Welcome>
    </Page>
  );
}

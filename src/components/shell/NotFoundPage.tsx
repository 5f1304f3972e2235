import { router } from 'expo-router';

import { Page } from '../ui/Page';
import { StatePanel } from '../ui/StatePanel';

export function NotFoundPage({ subject }: { subject: 'activity' | 'athlete' | 'period' | 'page' }) {
  return (
    <Page header={{ overline: 'Loadline', title: 'Not found' }}>
      <StatePanel
        icon="search"
        title={`This ${subject} isn’t here`}
        message="It may have been deleted, or the link may be out of date."
        action={{ label: 'Go to Home', icon: 'home', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}

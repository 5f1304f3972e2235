import { router } from 'expo-router';
import { useState } from 'react';

import { signIn } from '../../actions/session/signIn';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncQueue, useSyncState } from '../../hooks/useSync';
import { formatCount } from '../../lib/text';
import { PasswordDialog } from '../account/PasswordDialog';
import { Banner } from '../ui/Banner';

function SignInBanner() {
  const runtime = useRuntime();
  const { email } = useAccount().user;
  const [isSigningIn, setIsSigningIn] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        icon="lock"
        message="Sign in again to sync"
        action={{
          label: 'Sign in',
          accessibilityLabel: 'Sign in again',
          onPress: () => setIsSigningIn(true),
        }}
      />
      {isSigningIn && (
        <PasswordDialog
          title="Sign in again"
          message={`Enter the password for ${email}. Everything on this phone is kept.`}
          submitButton={{ label: 'Sign in' }}
          onSubmit={(password) => signIn(runtime, { email, password })}
          onClose={() => setIsSigningIn(false)}
        />
      )}
    </>
  );
}

function OfflineQueueBanner() {
  const { queuedPeriodCount } = useSyncQueue();
  const detail =
    queuedPeriodCount > 0
      ? `${formatCount(queuedPeriodCount, 'period is', 'periods are')} waiting to sync.`
      : 'Everything is saved on this phone.';
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      message={`Offline. ${detail}`}
      action={{
        label: 'View',
        accessibilityLabel: 'View sync queue',
        onPress: () => router.navigate('/cloud-sync'),
      }}
    />
  );
}

/** Says why sync is disabled. Renders nothing while it is enabled. */
export function SyncBanner({ linksToQueue = true }: { linksToQueue?: boolean }) {
  const isOnline = useSyncState('isOnline');
  const needsSignIn = useSyncState('needsSignIn');
  if (isOnline) return needsSignIn ? <SignInBanner /> : null;

  return linksToQueue ? (
    <OfflineQueueBanner />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-off"
      message="Offline. Sync starts again when you reconnect."
    />
  );
}

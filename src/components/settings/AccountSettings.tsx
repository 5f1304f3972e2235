import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useState } from 'react';

import { deleteAccount, signOut } from '../../actions/session/signOut';
import { useAccount } from '../../hooks/useAccount';
import { useLiveActivities } from '../../hooks/useActivities';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncQueue } from '../../hooks/useSync';
import { formatCount } from '../../lib/text';
import { PasswordDialog } from '../account/PasswordDialog';
import { getQueueBadge, SYNC_BADGES } from '../sync/syncText';
import { Badge } from '../ui/Badge';
import { BottomSheet } from '../ui/BottomSheet';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';

function AccountDetailsSheet({ onClose }: { onClose: () => void }) {
  const { displayName, email, createdAt } = useAccount().user;

  function openPasswordReset(): void {
    onClose();
    router.navigate({ pathname: '/reset-password', params: { email } });
  }

  return (
    <BottomSheet title="Account details" onClose={onClose}>
      <ListRow title="Name" value={displayName} />
      <ListRow title="E-mail" value={email} />
      <ListRow title="Member since" value={format(createdAt, 'd MMMM yyyy')} />
      <ListRow title="Change password" hasChevron onPress={openPasswordReset} />
    </BottomSheet>
  );
}

function SignOutDialog({ onClose }: { onClose: () => void }) {
  const runtime = useRuntime();
  const account = useAccount();
  const [liveActivity] = useLiveActivities();
  const { queuedPeriodCount } = useSyncQueue();
  if (liveActivity) {
    return (
      <Dialog
        title="An activity is live"
        message={`End “${liveActivity.name}” before you sign out.`}
        closeLabel="OK"
        onClose={onClose}
      />
    );
  }

  const warning =
    queuedPeriodCount > 0
      ? `${formatCount(queuedPeriodCount, 'period hasn’t', 'periods haven’t')} synced yet. `
      : '';
  return (
    <Dialog
      title="Sign out?"
      message={`${warning}Your data stays on this phone for the next time you sign in.`}
      actions={[{ label: 'Sign out now', onPress: () => signOut(runtime, account) }]}
      onClose={onClose}
    />
  );
}

export function AccountSettings() {
  const runtime = useRuntime();
  const account = useAccount();
  const { periodCounts, queuedRecords } = useSyncQueue();
  const [overlay, setOverlay] = useState<'details' | 'signOut' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const syncBadge =
    getQueueBadge(periodCounts) ??
    (queuedRecords.length > 0
      ? SYNC_BADGES.pending
      : { ...SYNC_BADGES.synced, label: 'Up to date' });

  return (
    <>
      <SectionHeading title="Account" />
      <ListRow
        title={account.user.displayName}
        subtitle={account.user.email}
        leading={<Icon name="user" />}
        hasChevron
        onPress={() => setOverlay('details')}
      />
      <ListRow
        title="Cloud sync"
        leading={<Icon name="upload-cloud" />}
        trailing={<Badge {...syncBadge} />}
        hasChevron
        onPress={() => router.navigate('/cloud-sync')}
      />
      <ListRow
        title="Sign out"
        leading={<Icon name="log-out" />}
        onPress={() => setOverlay('signOut')}
      />
      <ListRow
        title="Delete account"
        titleColor="danger"
        leading={<Icon name="trash-2" color="danger" />}
        onPress={() => setOverlay('delete')}
      />

      {overlay === 'details' && <AccountDetailsSheet onClose={closeOverlay} />}
      {overlay === 'signOut' && <SignOutDialog onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <PasswordDialog
          title="Delete your account?"
          message="Every athlete, activity and recording is erased from the cloud and this phone. This can’t be undone."
          submitButton={{ label: 'Delete permanently', variant: 'danger' }}
          onSubmit={(password) => deleteAccount(runtime, account, password)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';
import { useStore } from 'zustand';

import { startActivity } from '../../actions/activities/startActivity';
import { DiscardDraftGuard } from '../../components/activities/DiscardDraftGuard';
import { DraftDevices } from '../../components/activities/DraftDevices';
import { DraftFields } from '../../components/activities/DraftFields';
import { BluetoothBanner } from '../../components/devices/BluetoothNotice';
import { ACTIVITY_DEVICE_MESSAGES } from '../../components/devices/deviceText';
import { Button } from '../../components/ui/Button';
import { layoutStyles } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Page';
import { useShowToast } from '../../components/ui/Toast';
import { useAccount } from '../../hooks/useAccount';

export default function NewActivityRoute() {
  const account = useAccount();
  const showToast = useShowToast();
  const draft = useStore(account.stores.draft, (state) => state.draft);

  function submitDraft(): void {
    const result = startActivity(account, draft);
    if (!result.ok) return showToast({ message: ACTIVITY_DEVICE_MESSAGES[result.code] });
    showToast(null);
    router.replace(`/activity/${result.activityId}`);
  }

  return (
    <Page
      header={{ overline: 'Set up', title: 'New activity' }}
      banner={<BluetoothBanner />}
      footer={<Button label="Start" icon="play" onPress={submitDraft} style={layoutStyles.fill} />}
    >
      <DraftFields draft={draft} />
      <DraftDevices selectedSerials={draft.deviceSerials} />
      <DiscardDraftGuard draft={draft} />
    </Page>
  );
}

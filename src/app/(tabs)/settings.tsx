import { AccountSettings } from '../../components/settings/AccountSettings';
import { PreferenceSettings } from '../../components/settings/PreferenceSettings';
import { WatchSettings } from '../../components/settings/WatchSettings';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Page } from '../../components/ui/Page';
import { useRuntime } from '../../hooks/useRuntime';

export default function SettingsRoute() {
  const { appVersion } = useRuntime().services;
  return (
    <Page
      header={{ isTab: true, overline: `Loadline ${appVersion}`, title: 'Settings' }}
      banner={<SyncBanner />}
    >
      <PreferenceSettings />
      <WatchSettings />
      <AccountSettings />
    </Page>
  );
}

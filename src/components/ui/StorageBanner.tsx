import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { Banner } from './Banner';

export function StorageBanner() {
  const { storageHealth } = useRuntime();
  const { hasUnsavedRows, hasUnsavedSamples, hasUnreadableData } = useStore(storageHealth);

  if (hasUnsavedRows || hasUnsavedSamples) {
    return (
      <Banner
        tone="danger"
        icon="hard-drive"
        message="Changes aren’t saved yet. Free up space on this phone and keep Loadline open."
      />
    );
  }
  if (!hasUnreadableData) return null;

  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      message="Some saved data couldn’t be read. It has been kept on this phone."
      action={{
        label: 'Dismiss',
        onPress: () => storageHealth.setState({ hasUnreadableData: false }),
      }}
    />
  );
}

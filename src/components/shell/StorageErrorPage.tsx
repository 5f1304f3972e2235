import { useTransition } from 'react';

import { startRuntime } from '../../actions/runtime';
import { useRuntime } from '../../hooks/useRuntime';
import { Page } from '../ui/Page';
import { StatePanel } from '../ui/StatePanel';

export function StorageErrorPage() {
  const runtime = useRuntime();
  const [isRetrying, startRetry] = useTransition();
  return (
    <Page>
      <StatePanel
        icon="hard-drive"
        tone="danger"
        title="Couldn’t open your data"
        message="Nothing has been changed or deleted. Try again, or restart the phone if this keeps happening."
        action={{
          label: 'Try again',
          icon: 'refresh-cw',
          isLoading: isRetrying,
          onPress: () => startRetry(() => startRuntime(runtime)),
        }}
      />
    </Page>
  );
}

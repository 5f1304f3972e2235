import type { ReactNode } from 'react';

import type { SampleLoad } from '../../hooks/useSamples';
import { LoadingPanel, StatePanel } from '../ui/StatePanel';

interface SampleGateProps {
  load: SampleLoad;
  children: ReactNode;
}

/** Shows `children` once the samples are loaded, so that no partial total is displayed. */
export function SampleGate({ load, children }: SampleGateProps) {
  if (load.status === 'loaded') return children;
  if (load.status === 'loading') return <LoadingPanel message="Adding up the numbers…" />;

  return (
    <StatePanel
      icon="hard-drive"
      tone="danger"
      title="Couldn’t read the numbers"
      message="The recordings are still on this phone, but they couldn’t be opened just now."
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: load.retryLoad }}
    />
  );
}

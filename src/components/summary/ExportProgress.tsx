import { use, useEffect, useEffectEvent, useState } from 'react';

import {
  exportActivity,
  shareSummary,
  type ExportResult,
} from '../../actions/export/exportActivity';
import { useAccount } from '../../hooks/useAccount';
import { Row } from '../ui/Layout';
import { OverlayPresentedContext } from '../ui/Overlay';
import { ProgressBar } from '../ui/ProgressBar';

export type ExportKind = 'archive' | 'summary';

interface ExportProgressProps {
  activityId: string;
  kind: ExportKind;
  onResult: (result: ExportResult) => void;
}

/**
 * Runs an export inside a dialog; unmounting cancels it. Waits until the dialog is presented,
 * because iOS refuses to open the share sheet during another presentation.
 */
export function ExportProgress({ activityId, kind, onResult }: ExportProgressProps) {
  const account = useAccount();
  const isPresented = use(OverlayPresentedContext);
  const [progress, setProgress] = useState(0);
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isPresented) return;
    const controller = new AbortController();
    const runExport = kind === 'archive' ? exportActivity : shareSummary;
    const options = { signal: controller.signal, onProgress: setProgress };
    void runExport(account, activityId, options).then((result) => reportResult(result));
    return () => controller.abort();
  }, [account, activityId, isPresented, kind]);

  return (
    <Row>
      <ProgressBar progressPct={progress * 100} />
    </Row>
  );
}

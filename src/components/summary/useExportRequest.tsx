import { useEffect, useState } from 'react';

import { exportActivity, shareSummary } from '../../actions/export/exportActivity';
import type { ExportErrorCode } from '../../actions/export/exportError';
import { useAccount } from '../../hooks/useAccount';
import { hasPendingDownload } from '../../lib/activities';
import type { Activity } from '../../types/activity';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';

type ExportKind = 'archive' | 'summary';

type ExportState =
  | { step: 'confirm'; kind: ExportKind }
  | { step: 'running'; controller: AbortController }
  | { step: 'failed'; kind: ExportKind; code: Exclude<ExportErrorCode, 'cancelled'> };

const ERROR_MESSAGES: Record<Exclude<ExportErrorCode, 'cancelled'>, string> = {
  'not-found': 'This activity has been deleted.',
  'still-live': 'End the activity first.',
  'no-local-data': 'The numbers are on the phone that recorded this activity.',
  'unreadable-samples': 'The recordings couldn’t be read just now.',
  'disk-full': 'This phone is full. Free up space and try again.',
  'share-failed': 'The share sheet couldn’t be opened.',
  unexpected: 'Something went wrong. Your data is unchanged.',
};

/** Runs an export, and renders its confirmation, progress or error dialog. */
export function useExportRequest(activity: Activity, onDownload: () => void) {
  const account = useAccount();
  const [state, setState] = useState<ExportState | null>(null);
  const [progress, setProgress] = useState(0);
  const closeDialog = () => setState(null);

  // Closing the progress dialog, or leaving the screen, cancels the export.
  useEffect(
    () => (state?.step === 'running' ? () => state.controller.abort() : undefined),
    [state],
  );

  async function runExport(kind: ExportKind): Promise<void> {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: setProgress };
    setProgress(0);
    setState({ step: 'running', controller });
    const result = await (kind === 'archive' ? exportActivity : shareSummary)(
      account,
      activity.id,
      options,
    );
    if (result.ok) closeDialog();
    else if (result.code !== 'cancelled') setState({ step: 'failed', kind, code: result.code });
  }

  function requestExport(kind: ExportKind): void {
    if (hasPendingDownload(activity)) setState({ step: 'confirm', kind });
    else void runExport(kind);
  }

  function downloadFirst(): void {
    closeDialog();
    onDownload();
  }

  const exportDialog = (
    <>
      {state?.step === 'confirm' && (
        <Dialog
          title="Export live data?"
          message="Not every recording is downloaded, so the export uses the live data that this phone received. A download fills any gaps."
          actions={[
            { label: 'Export live data', icon: 'share', onPress: () => void runExport(state.kind) },
            {
              label: 'Download first',
              icon: 'download',
              variant: 'secondary',
              onPress: downloadFirst,
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {state?.step === 'running' && (
        <Dialog
          title="Preparing the export"
          message="The share sheet opens when it’s ready."
          onClose={closeDialog}
        >
          <Row>
            <ProgressBar progressPct={progress * 100} />
          </Row>
        </Dialog>
      )}
      {state?.step === 'failed' && (
        <Dialog
          title="Couldn’t export"
          message={ERROR_MESSAGES[state.code]}
          actions={[{ label: 'Try again', onPress: () => void runExport(state.kind) }]}
          onClose={closeDialog}
        />
      )}
    </>
  );
  return { requestExport, exportDialog };
}

import { useState } from 'react';

import type { ExportResult } from '../../actions/export/exportActivity';
import type { ExportErrorCode } from '../../actions/export/exportError';
import { hasPendingDownload } from '../../lib/activities';
import type { Activity } from '../../types/activity';
import { Dialog } from '../ui/Dialog';
import { ExportProgress, type ExportKind } from './ExportProgress';

type ExportState =
  | { step: 'confirm' | 'running'; kind: ExportKind }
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
  const [state, setState] = useState<ExportState | null>(null);
  const closeDialog = () => setState(null);
  const runExport = (kind: ExportKind) => setState({ step: 'running', kind });

  function requestExport(kind: ExportKind): void {
    setState({ step: hasPendingDownload(activity) ? 'confirm' : 'running', kind });
  }

  function showResult(kind: ExportKind, result: ExportResult): void {
    if (result.ok) closeDialog();
    else if (result.code !== 'cancelled') setState({ step: 'failed', kind, code: result.code });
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
            { label: 'Export live data', icon: 'share', onPress: () => runExport(state.kind) },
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
          <ExportProgress
            activityId={activity.id}
            kind={state.kind}
            onResult={(result) => showResult(state.kind, result)}
          />
        </Dialog>
      )}
      {state?.step === 'failed' && (
        <Dialog
          title="Couldn’t export"
          message={ERROR_MESSAGES[state.code]}
          actions={[{ label: 'Try again', onPress: () => runExport(state.kind) }]}
          onClose={closeDialog}
        />
      )}
    </>
  );
  return { requestExport, exportDialog };
}

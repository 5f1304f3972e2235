import { useState } from 'react';

import {
  mapDevice,
  type MappingQuestion,
  type MappingRequest,
} from '../../actions/mapping/mapDevice';
import { useAccount } from '../../hooks/useAccount';
import { MappingQuestionDialog } from './MappingQuestionDialog';
import { useMappingToast } from './useMappingToast';

/** Runs `mapDevice`, and renders the dialog for any question that it returns. */
export function useMappingRequest(onFinish: () => void) {
  const account = useAccount();
  const showMappingToast = useMappingToast();
  const [pending, setPending] = useState<{
    request: MappingRequest;
    question: MappingQuestion;
  } | null>(null);

  function describeMapping({ serial, athleteId }: MappingRequest): string {
    const deviceName = account.stores.devices.getState().devicesBySerial[serial]?.name;
    const athlete =
      athleteId === null ? undefined : account.stores.athletes.getState().athletesById[athleteId];
    return athlete ? `${deviceName} mapped to ${athlete.name}` : `${deviceName} unmapped`;
  }

  function submitRequest(request: MappingRequest): void {
    const result = mapDevice(account, request);
    if (result.ok) showMappingToast(describeMapping(request), result.undo);
    else if (result.code === 'not-found')
      showMappingToast('That device or athlete is no longer available.', null);
    else return setPending({ request, question: result.code });
    onFinish();
  }

  const questionDialog = pending && (
    <MappingQuestionDialog
      {...pending}
      onAnswer={(answer) => submitRequest({ ...pending.request, ...answer })}
      onClose={onFinish}
    />
  );
  return { submitRequest, questionDialog };
}

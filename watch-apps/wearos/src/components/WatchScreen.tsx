import type { DisplayState } from '../displayStore';
import { ActivityScreen } from './ActivityScreen';
import { AlertScreen } from './AlertScreen';
import { MessageScreen } from './MessageScreen';

export function WatchScreen({ snapshot, isStale, isUpdateRequired, alert }: DisplayState) {
  if (isUpdateRequired) {
    return (
      <MessageScreen title="Update Loadline" message="Use the same version on phone and watch." />
    );
  }
  if (!snapshot) {
    return (
      <MessageScreen title="Waiting for phone" message="Open Loadline on your paired phone." />
    );
  }
  if (snapshot.phase === 'unlinked') {
    return (
      <MessageScreen
        title="Waiting for phone"
        message="Choose an athlete in Loadline’s settings."
      />
    );
  }
  if (snapshot.phase === 'idle') {
    return (
      <MessageScreen
        overline="Ready"
        title={snapshot.athleteName}
        message="Start an activity on your paired phone."
      />
    );
  }
  return alert ? (
    <AlertScreen {...alert} />
  ) : (
    <ActivityScreen snapshot={snapshot} isStale={isStale} />
  );
}

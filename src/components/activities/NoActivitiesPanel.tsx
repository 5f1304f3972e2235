import { MAX_DEVICE_COUNT } from '../../lib/activities';
import { StatePanel } from '../ui/StatePanel';
import { useStartAction } from './useStartAction';

export function NoActivitiesPanel() {
  return (
    <StatePanel
      icon="activity"
      title="No activities yet"
      message={`Start one to see speed, distance and load for up to ${MAX_DEVICE_COUNT} athletes as they train.`}
      action={useStartAction()}
    />
  );
}

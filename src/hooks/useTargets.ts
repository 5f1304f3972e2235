import { useStore } from 'zustand';

import { isOriginalActivity } from '../lib/activities';
import type { Target, TargetScope } from '../types/target';
import { useAccount } from './useAccount';
import { useActivity } from './useActivities';
import { useSetting } from './useSettings';

/** The scope's targets and the name of their owner. Undefined for an activity that is not on this phone. */
export function useTargets(
  scope: TargetScope,
): { ownerName: string; targets: Target[] } | undefined {
  const { stores, installationId } = useAccount();
  const defaultTargets = useSetting('defaultTargets');
  const draft = useStore(stores.draft, (state) => state.draft);
  const activity = useActivity(scope.kind === 'activity' ? scope.activityId : '');

  if (scope.kind === 'default') return { ownerName: 'For new activities', targets: defaultTargets };
  if (scope.kind === 'draft')
    return { ownerName: draft.name.trim() || 'New activity', targets: draft.targets };
  return activity && isOriginalActivity(activity, installationId)
    ? { ownerName: activity.name, targets: activity.targets }
    : undefined;
}

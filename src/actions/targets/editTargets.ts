import type { AccountData } from '../../store/accountData';
import type { Target, TargetScope } from '../../types/target';

export type TargetFields = Pick<Target, 'athleteId' | 'metric' | 'direction' | 'value'>;

function updateTargets(
  { stores }: AccountData,
  scope: TargetScope,
  applyUpdate: (targets: Target[]) => Target[],
): void {
  if (scope.kind === 'default') {
    const { settings, updateSettings } = stores.settings.getState();
    updateSettings({ defaultTargets: applyUpdate(settings.defaultTargets) });
  } else if (scope.kind === 'draft') {
    const { draft, updateDraft } = stores.draft.getState();
    updateDraft({ targets: applyUpdate(draft.targets) });
  } else {
    stores.activities.getState().updateActivity(scope.activityId, (activity) => ({
      ...activity,
      targets: applyUpdate(activity.targets),
    }));
  }
}

/**
 * Replaces `editedTargetId` and any target with the same athlete and metric.
 * The saved target has a new id, so an alert that was dismissed for the old value shows again.
 */
export function saveTarget(
  account: AccountData,
  scope: TargetScope,
  fields: TargetFields,
  editedTargetId?: string,
): void {
  const activityId = scope.kind === 'activity' ? scope.activityId : null;
  const savedTarget: Target = { ...fields, id: account.services.ids.createUuid(), activityId };
  const isReplaced = ({ id, athleteId, metric }: Target) =>
    id === editedTargetId || (athleteId === fields.athleteId && metric === fields.metric);
  updateTargets(account, scope, (targets) => [
    ...targets.filter((target) => !isReplaced(target)),
    savedTarget,
  ]);
}

export function deleteTarget(account: AccountData, scope: TargetScope, targetId: string): void {
  updateTargets(account, scope, (targets) => targets.filter(({ id }) => id !== targetId));
}

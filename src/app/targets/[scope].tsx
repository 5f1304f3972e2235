import { useLocalSearchParams } from 'expo-router';

import { NotFoundPage } from '../../components/shell/NotFoundPage';
import { TargetEditor } from '../../components/targets/TargetEditor';
import { Page } from '../../components/ui/Page';
import { useTargets } from '../../hooks/useTargets';
import type { TargetScope } from '../../types/target';

/** The `scope` parameter is "default", "draft" or an activity id. */
export default function TargetsRoute() {
  const parameter = useLocalSearchParams<{ scope: string }>().scope;
  const scope: TargetScope =
    parameter === 'default' || parameter === 'draft'
      ? { kind: parameter }
      : { kind: 'activity', activityId: parameter };
  const owner = useTargets(scope);
  if (!owner) return <NotFoundPage subject="activity" />;

  return (
    <Page
      header={{
        overline: owner.ownerName,
        title: scope.kind === 'default' ? 'Default targets' : 'Targets',
      }}
    >
      <TargetEditor scope={scope} targets={owner.targets} />
    </Page>
  );
}

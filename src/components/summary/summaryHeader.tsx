import { format } from 'date-fns/format';

import { ACTIVITY_TYPE_LABELS } from '../../lib/activities';
import type { Activity } from '../../types/activity';
import { IconButton } from '../ui/IconButton';
import type { MenuItem } from '../ui/MenuSheet';
import type { PageHeaderProps } from '../ui/PageHeader';
import { ActivityMenu } from './ActivityMenu';

/** The actions that need the activity's local data. */
interface LocalActions {
  onRepeat: () => void;
  extraItems: MenuItem[];
}

export function buildSummaryHeader(
  activity: Activity,
  localActions?: LocalActions,
): PageHeaderProps {
  return {
    overline: `${ACTIVITY_TYPE_LABELS[activity.type]} · ${format(activity.startedAt, 'EEE d MMM, HH:mm')}`,
    title: activity.name,
    actions: (
      <>
        {localActions && (
          <IconButton icon="repeat" label="Repeat activity" onPress={localActions.onRepeat} />
        )}
        <ActivityMenu activity={activity} extraItems={localActions?.extraItems ?? []} />
      </>
    ),
  };
}

import { useState } from 'react';

import { deleteActivity, renameActivity } from '../../actions/activities/editActivity';
import { useAccount } from '../../hooks/useAccount';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import { isOriginalActivity } from '../../lib/activities';
import { activityNameSchema } from '../../lib/names';
import type { Activity } from '../../types/activity';
import { Dialog } from '../ui/Dialog';
import { MenuButton } from '../ui/MenuButton';
import type { MenuItem } from '../ui/MenuSheet';
import { NameSheet } from '../ui/NameSheet';

interface ActivityMenuProps {
  activity: Activity;
  extraItems: MenuItem[];
}

export function ActivityMenu({ activity, extraItems }: ActivityMenuProps) {
  const account = useAccount();
  const navigateBack = useNavigateBack();
  const [overlay, setOverlay] = useState<'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function saveName(name: string): void {
    renameActivity(account, activity.id, name);
    closeOverlay();
  }

  function confirmDeletion(): void {
    navigateBack();
    deleteActivity(account, activity.id);
  }

  return (
    <>
      <MenuButton
        label="Activity options"
        title={activity.name}
        items={[
          ...extraItems,
          { label: 'Rename', icon: 'edit-2', onPress: () => setOverlay('rename') },
          {
            label: 'Delete activity',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'rename' && (
        <NameSheet
          title="Rename activity"
          initialName={activity.name}
          nameSchema={activityNameSchema}
          onSave={saveName}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <Dialog
          title="Delete this activity?"
          message={
            isOriginalActivity(activity, account.installationId)
              ? 'Its periods, numbers and downloaded files are removed from this phone and the cloud. This can’t be undone.'
              : 'It and its periods are removed from the cloud. The phone that recorded it keeps its numbers. This can’t be undone.'
          }
          actions={[{ label: 'Delete activity', variant: 'danger', onPress: confirmDeletion }]}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

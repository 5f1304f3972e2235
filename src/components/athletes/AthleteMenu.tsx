import { useState } from 'react';

import { deleteAthlete } from '../../actions/athletes/editAthlete';
import { useAccount } from '../../hooks/useAccount';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import type { Athlete } from '../../types/athlete';
import { Dialog } from '../ui/Dialog';
import { MenuButton } from '../ui/MenuButton';
import { AthleteFormSheet } from './AthleteFormSheet';

export function AthleteMenu({ athlete }: { athlete: Athlete }) {
  const account = useAccount();
  const navigateBack = useNavigateBack();
  const [overlay, setOverlay] = useState<'edit' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function confirmDeletion(): void {
    navigateBack();
    deleteAthlete(account, athlete.id);
  }

  return (
    <>
      <MenuButton
        label="Athlete options"
        title={athlete.name}
        items={[
          { label: 'Edit athlete', icon: 'edit-2', onPress: () => setOverlay('edit') },
          {
            label: 'Delete athlete',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'edit' && <AthleteFormSheet athlete={athlete} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <Dialog
          title={`Delete ${athlete.name}?`}
          message="Their device is unmapped. Their past numbers stay, under “Deleted athlete”. This can’t be undone."
          actions={[{ label: 'Delete athlete', variant: 'danger', onPress: confirmDeletion }]}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

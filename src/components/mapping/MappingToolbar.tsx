import { useState } from 'react';

import { autoAssignDevices, clearMappings } from '../../actions/mapping/bulkMapping';
import { useAccount } from '../../hooks/useAccount';
import { formatCount } from '../../lib/text';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layoutStyles } from '../ui/Layout';
import { useMappingToast } from './useMappingToast';

export function MappingToolbar({ hasMappings }: { hasMappings: boolean }) {
  const account = useAccount();
  const showMappingToast = useMappingToast();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function assignFreeDevices(): void {
    const { deviceCount, undo } = autoAssignDevices(account);
    showMappingToast(
      deviceCount > 0
        ? `${formatCount(deviceCount, 'device')} mapped in jersey order`
        : 'Auto-assign needs a free device and an athlete without one.',
      undo,
    );
  }

  function confirmClear(): void {
    setIsConfirmingClear(false);
    const { deviceCount, undo } = clearMappings(account);
    showMappingToast(`${formatCount(deviceCount, 'device')} unmapped`, undo);
  }

  return (
    <>
      <Button
        label="Auto-assign"
        icon="shuffle"
        onPress={assignFreeDevices}
        style={layoutStyles.fill}
      />
      <Button
        label="Clear all"
        variant="secondary"
        isDisabled={!hasMappings}
        onPress={() => setIsConfirmingClear(true)}
      />
      {isConfirmingClear && (
        <Dialog
          title="Unmap every device?"
          message="Devices in a live activity keep their athletes. Finished activities stay as they are."
          actions={[{ label: 'Unmap all', variant: 'danger', onPress: confirmClear }]}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

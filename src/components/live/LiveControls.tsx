import { useState } from 'react';

import { endActivity } from '../../actions/activities/endActivity';
import { endPeriod, startPeriod } from '../../actions/periods/livePeriods';
import { useAccount } from '../../hooks/useAccount';
import { findOpenPeriod } from '../../lib/periods';
import type { Activity } from '../../types/activity';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layoutStyles } from '../ui/Layout';

export function LiveControls({ activity }: { activity: Activity }) {
  const account = useAccount();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const openPeriod = findOpenPeriod(activity.periods);

  return (
    <>
      {openPeriod ? (
        <Button
          label="End Period"
          icon="square"
          onPress={() => endPeriod(account, activity.id)}
          style={layoutStyles.fill}
        />
      ) : (
        <Button
          label="Start Period"
          icon="play"
          onPress={() => startPeriod(account, activity.id)}
          style={layoutStyles.fill}
        />
      )}
      <Button label="End activity" variant="secondary" onPress={() => setIsConfirmingEnd(true)} />
      {isConfirmingEnd && (
        <Dialog
          title="End this activity?"
          message={`${openPeriod ? `“${openPeriod.name}” closes now and the` : 'The'} devices stop recording. An ended activity can’t be resumed.`}
          actions={[{ label: 'End and save', onPress: () => endActivity(account, activity.id) }]}
          closeLabel="Keep going"
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}

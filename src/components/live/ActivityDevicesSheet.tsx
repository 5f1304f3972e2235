import { useState } from 'react';

import { useParticipantData } from '../../hooks/useParticipantData';
import { MAX_DEVICE_COUNT } from '../../lib/activities';
import { listActiveParticipants } from '../../lib/participants';
import { joinDetails } from '../../lib/text';
import type { Activity } from '../../types/activity';
import type { Assignment, Participant } from '../../types/assignment';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { IconTile, JerseyTile } from '../ui/Tile';
import { AddDeviceFlow } from './AddDeviceFlow';
import { AssignmentMenu, type AssignmentMenuStep } from './AssignmentMenu';
import { getCardStatus } from './cardStatus';

interface ParticipantRowProps {
  activity: Activity;
  participant: Participant;
  onOpenMenu: (initialStep: AssignmentMenuStep) => void;
}

function ParticipantRow({ activity, participant, onOpenMenu }: ParticipantRowProps) {
  const data = useParticipantData(activity, participant);
  const status = getCardStatus(data, 'distance');
  const { deviceName, athleteId } = participant.lastAssignment;
  return (
    <ListRow
      title={data.name}
      subtitle={joinDetails([athleteId === null ? 'No athlete' : deviceName, status?.label])}
      subtitleColor={status?.tone === 'warning' ? 'warning' : 'secondary'}
      leading={<JerseyTile jerseyNumber={data.jerseyNumber} />}
      controls={
        <>
          <Button
            label="Replace"
            accessibilityLabel={`Replace ${deviceName}`}
            variant="secondary"
            isCompact
            onPress={() => onOpenMenu('replace')}
          />
          <IconButton
            icon="more-horizontal"
            label={`Options for ${deviceName}`}
            onPress={() => onOpenMenu('menu')}
          />
        </>
      }
    />
  );
}

interface ActivityDevicesSheetProps {
  activity: Activity;
  onClose: () => void;
}

export function ActivityDevicesSheet({ activity, onClose }: ActivityDevicesSheetProps) {
  const [isAdding, setIsAdding] = useState(false);
  const [menu, setMenu] = useState<{
    assignment: Assignment;
    initialStep: AssignmentMenuStep;
  } | null>(null);

  if (menu) return <AssignmentMenu activityId={activity.id} {...menu} onClose={onClose} />;
  if (isAdding) return <AddDeviceFlow activityId={activity.id} onClose={onClose} />;

  return (
    <BottomSheet
      title={`Devices · ${activity.deviceSerials.length} of ${MAX_DEVICE_COUNT}`}
      onClose={onClose}
    >
      <ListRow
        title="Add device"
        titleColor="accent"
        leading={<IconTile icon="plus" />}
        onPress={() => setIsAdding(true)}
      />
      {listActiveParticipants(activity.assignments).map((participant) => (
        <ParticipantRow
          key={participant.key}
          activity={activity}
          participant={participant}
          onOpenMenu={(initialStep) =>
            setMenu({ assignment: participant.lastAssignment, initialStep })
          }
        />
      ))}
    </BottomSheet>
  );
}

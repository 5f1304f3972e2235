import { useState } from 'react';

import { correctAthlete } from '../../actions/mapping/correctAthlete';
import { useAccount } from '../../hooks/useAccount';
import { useAthletesById, useRoster } from '../../hooks/useAthletes';
import { getWearerLabel, listParticipants } from '../../lib/participants';
import type { Activity } from '../../types/activity';
import type { Participant } from '../../types/assignment';
import { AthletePickerSheet } from '../athletes/AthletePickerSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { JerseyTile } from '../ui/Tile';
import { useShowToast } from '../ui/Toast';

interface CorrectAthletesFlowProps {
  activity: Activity;
  onClose: () => void;
}

function listDeviceNames({ assignments }: Participant): string {
  return [...new Set(assignments.map(({ deviceName }) => deviceName))].join(', ');
}

export function CorrectAthletesFlow({ activity, onClose }: CorrectAthletesFlowProps) {
  const account = useAccount();
  const showToast = useShowToast();
  const athletesById = useAthletesById();
  const roster = useRoster();
  const [selectedParticipant, setSelectedParticipant] = useState<Participant | null>(null);

  function applyCorrection({ key }: Participant, athleteId: string): void {
    correctAthlete(account, activity.id, key, athleteId);
    showToast({ message: 'Corrected in this activity only' });
    onClose();
  }

  if (selectedParticipant) {
    return (
      <AthletePickerSheet
        title={`Who wore ${listDeviceNames(selectedParticipant)}?`}
        subtitle="An athlete who is already in this activity swaps numbers."
        athletes={roster.filter(({ id }) => id !== selectedParticipant.athleteId)}
        onSelect={(athleteId) => applyCorrection(selectedParticipant, athleteId)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title="Correct athletes"
      subtitle="Whose numbers belong to someone else?"
      onClose={onClose}
    >
      {listParticipants(activity.assignments).map((participant) => {
        const { name, jerseyNumber } = getWearerLabel(participant.lastAssignment, athletesById);
        return (
          <ListRow
            key={participant.key}
            title={name}
            subtitle={
              participant.athleteId === null ? 'No athlete' : `Wore ${listDeviceNames(participant)}`
            }
            leading={<JerseyTile jerseyNumber={jerseyNumber} />}
            hasChevron
            onPress={() => setSelectedParticipant(participant)}
          />
        );
      })}
    </BottomSheet>
  );
}

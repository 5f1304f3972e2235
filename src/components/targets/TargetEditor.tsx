import { useState } from 'react';

import { useRoster } from '../../hooks/useAthletes';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { DIRECTION_LABELS, listEffectiveTargets } from '../../lib/targets';
import type { Athlete } from '../../types/athlete';
import type { Target, TargetScope } from '../../types/target';
import { AthletePickerSheet } from '../athletes/AthletePickerSheet';
import { QuantityFigure } from '../metrics/QuantityFigure';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { JerseyTile } from '../ui/Tile';
import { TargetFormSheet } from './TargetFormSheet';

interface TargetRowProps {
  target: Target;
  athlete?: Athlete;
  onPress: () => void;
}

function TargetRow({ target, athlete, onPress }: TargetRowProps) {
  const metricLabel = METRIC_DEFINITIONS[target.metric].label;
  const directionLabel = DIRECTION_LABELS[target.direction];
  return (
    <ListRow
      title={athlete?.name ?? metricLabel}
      subtitle={athlete ? `${metricLabel}, ${directionLabel.toLowerCase()}` : directionLabel}
      leading={athlete && <JerseyTile jerseyNumber={athlete.jerseyNumber} />}
      trailing={<QuantityFigure quantity={target.metric} value={target.value} />}
      hasChevron
      onPress={onPress}
    />
  );
}

interface TargetEditorProps {
  scope: TargetScope;
  targets: Target[];
}

export function TargetEditor({ scope, targets }: TargetEditorProps) {
  const roster = useRoster();
  const [isPickingAthlete, setIsPickingAthlete] = useState(false);
  const [form, setForm] = useState<{ athleteId: string | null; target?: Target } | null>(null);
  const groupTargets = listEffectiveTargets(targets, null);
  const overrides = roster.flatMap((athlete) =>
    targets
      .filter(({ athleteId }) => athleteId === athlete.id)
      .map((target) => ({ athlete, target })),
  );

  function addOverride(athleteId: string): void {
    setIsPickingAthlete(false);
    setForm({ athleteId });
  }

  return (
    <>
      <SectionHeading
        title="Whole group"
        action={{
          label: '+ Add',
          accessibilityLabel: 'Add group target',
          onPress: () => setForm({ athleteId: null }),
        }}
      />
      {groupTargets.map((target) => (
        <TargetRow
          key={target.id}
          target={target}
          onPress={() => setForm({ athleteId: null, target })}
        />
      ))}
      {groupTargets.length === 0 && (
        <Hint>
          Set a minimum for everyone to reach, or a limit that vibrates this phone when it is
          passed.
        </Hint>
      )}

      <SectionHeading
        title="Individual overrides"
        action={{
          label: '+ Add',
          accessibilityLabel: 'Add individual override',
          onPress: () => setIsPickingAthlete(true),
        }}
      />
      {overrides.map(({ athlete, target }) => (
        <TargetRow
          key={target.id}
          target={target}
          athlete={athlete}
          onPress={() => setForm({ athleteId: athlete.id, target })}
        />
      ))}
      {overrides.length === 0 && (
        <Hint>An athlete’s own target replaces the group’s for that metric.</Hint>
      )}

      {isPickingAthlete && (
        <AthletePickerSheet
          title="Target for whom?"
          athletes={roster}
          onSelect={addOverride}
          onClose={() => setIsPickingAthlete(false)}
        />
      )}
      {form && (
        <TargetFormSheet scope={scope} targets={targets} {...form} onClose={() => setForm(null)} />
      )}
    </>
  );
}

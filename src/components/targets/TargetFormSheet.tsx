import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { deleteTarget, saveTarget, type TargetFields } from '../../actions/targets/editTargets';
import { useAccount } from '../../hooks/useAccount';
import { useAthlete } from '../../hooks/useAthletes';
import { useDisplayFormat } from '../../hooks/useSettings';
import { buildTargetFormSchema } from '../../lib/measurementForms';
import { formatNumberInput } from '../../lib/numbers';
import { describeTarget, DIRECTION_LABELS } from '../../lib/targets';
import { convertFromSi, getUnitSymbol } from '../../lib/units';
import { METRICS, type Metric } from '../../types/metric';
import type { Target, TargetScope } from '../../types/target';
import { MetricBar } from '../metrics/MetricBar';
import { AppText } from '../ui/AppText';
import { ChoiceBar } from '../ui/ChoiceBar';
import { buildChoices } from '../ui/choices';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

const SUGGESTED_METRICS: Metric[] = ['distance', ...METRICS];

interface TargetFormSheetProps {
  scope: TargetScope;
  targets: Target[];
  athleteId: string | null;
  /** Omitted to add a target. */
  target?: Target;
  onClose: () => void;
}

export function TargetFormSheet({
  scope,
  targets,
  athleteId,
  target,
  onClose,
}: TargetFormSheetProps) {
  const account = useAccount();
  const format = useDisplayFormat();
  const athlete = useAthlete(athleteId);
  const otherTargets = targets.filter((other) => other !== target && other.athleteId === athleteId);
  const freeMetric = SUGGESTED_METRICS.find(
    (metric) => !otherTargets.some((other) => other.metric === metric),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildTargetFormSchema(format)),
    defaultValues: {
      metric: target?.metric ?? freeMetric ?? 'distance',
      direction: target?.direction ?? 'min',
      value: target
        ? formatNumberInput(convertFromSi(target.metric, target.value, format), format.locale)
        : '',
    },
  });
  const metric = useWatch({ control, name: 'metric' });
  const replacedTarget = otherTargets.find((other) => other.metric === metric);

  function storeTarget(fields: Omit<TargetFields, 'athleteId'>): void {
    saveTarget(account, scope, { ...fields, athleteId }, target?.id);
    onClose();
  }
  const submitForm = () => void handleSubmit(storeTarget)();

  function removeTarget({ id }: Target): void {
    deleteTarget(account, scope, id);
    onClose();
  }

  return (
    <FormSheet
      title={athlete ? `Target for ${athlete.name}` : 'Group target'}
      control={control}
      submitAction={{
        label: replacedTarget ? 'Replace target' : 'Save target',
        onPress: submitForm,
      }}
      secondaryAction={
        target && { label: 'Remove target', icon: 'trash-2', onPress: () => removeTarget(target) }
      }
      onClose={onClose}
    >
      <Controller
        control={control}
        name="metric"
        render={({ field }) => <MetricBar value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="direction"
        render={({ field }) => (
          <ChoiceBar
            choices={buildChoices(DIRECTION_LABELS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="value"
        label="Value"
        unit={getUnitSymbol(metric, format)}
        keyboardType="decimal-pad"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {replacedTarget && (
        <AppText
          variant="captionStrong"
          color="warning"
        >{`A metric has one target. This replaces “${describeTarget(replacedTarget, format)}”.`}</AppText>
      )}
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useDisplayFormat, useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { buildThresholdFormSchema } from '../../lib/measurementForms';
import { formatNumberInput } from '../../lib/numbers';
import { convertFromSi, getUnitSymbol } from '../../lib/units';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

export function ThresholdSheet({ onClose }: { onClose: () => void }) {
  const format = useDisplayFormat();
  const thresholdMs = useSetting('highSpeedThresholdMs');
  const updateSettings = useUpdateSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildThresholdFormSchema(format)),
    defaultValues: {
      threshold: formatNumberInput(convertFromSi('speed', thresholdMs, format), format.locale),
    },
  });

  function saveThreshold({ threshold }: { threshold: number }): void {
    updateSettings({ highSpeedThresholdMs: threshold });
    onClose();
  }
  const submitForm = () => void handleSubmit(saveThreshold)();

  return (
    <FormSheet
      title="High-speed threshold"
      subtitle="Distance at or above this speed counts as high-speed. A change applies to new activities."
      control={control}
      submitAction={{ label: 'Save threshold', onPress: submitForm }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="threshold"
        label="Speed"
        unit={getUnitSymbol('speed', format)}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

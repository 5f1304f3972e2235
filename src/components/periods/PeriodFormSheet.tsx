import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { editPeriod } from '../../actions/periods/editPeriod';
import { useAccount } from '../../hooks/useAccount';
import { buildPeriodFormSchema } from '../../lib/periodForm';
import type { PeriodTimes, PeriodTimesErrorCode } from '../../lib/periodTimes';
import { formatDuration } from '../../lib/timeText';
import type { Activity } from '../../types/activity';
import type { Period } from '../../types/period';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { NameSuggestions } from './NameSuggestions';

const FIELD_ERRORS: Record<PeriodTimesErrorCode, { field: keyof PeriodTimes; message: string }> = {
  'outside-activity': { field: 'endAt', message: 'A period must stay inside the activity.' },
  'too-short': { field: 'endAt', message: 'The end must be at least 1 second after the start.' },
  'start-overlaps': { field: 'startAt', message: 'This overlaps an earlier period.' },
  'end-overlaps': { field: 'endAt', message: 'This overlaps a later period.' },
};

interface PeriodFormSheetProps {
  activity: Activity;
  period: Period;
  onClose: () => void;
}

export function PeriodFormSheet({ activity, period, onClose }: PeriodFormSheetProps) {
  const account = useAccount();
  const formatOffset = (time: number | null) =>
    formatDuration((time ?? period.startAt) - activity.startedAt);
  const { control, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(buildPeriodFormSchema(activity, period)),
    defaultValues: {
      name: period.name,
      startAt: formatOffset(period.startAt),
      endAt: formatOffset(period.endAt),
    },
  });

  function savePeriod(fields: PeriodTimes & { name: string }): void {
    const result = editPeriod(account, period, fields);
    if (result.ok) return onClose();
    const { field, message } = FIELD_ERRORS[result.code];
    setError(field, { message });
  }
  const submitForm = () => void handleSubmit(savePeriod)();

  return (
    <FormSheet
      title={`Edit period ${period.index}`}
      subtitle={`Times count from the activity’s start, up to ${formatOffset(activity.endedAt)}.`}
      control={control}
      submitAction={{ label: 'Save period', onPress: submitForm }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('startAt')}
      />
      <NameSuggestions
        onSelect={(name) => setValue('name', name, { shouldDirty: true, shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="startAt"
        label="Start"
        unit="min:sec"
        keyboardType="numbers-and-punctuation"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('endAt')}
      />
      <FormTextField
        control={control}
        name="endAt"
        label="End"
        unit="min:sec"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

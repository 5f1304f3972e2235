import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { addAthlete, updateAthlete } from '../../actions/athletes/editAthlete';
import { useAccount } from '../../hooks/useAccount';
import { athleteFormSchema, type AthleteFields } from '../../lib/athleteForm';
import { pickFields } from '../../lib/records';
import type { Athlete } from '../../types/athlete';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

interface AthleteFormSheetProps {
  /** Omitted to add an athlete. */
  athlete?: Athlete;
  initialName?: string;
  onAdd?: (athleteId: string) => void;
  onClose: () => void;
}

export function AthleteFormSheet({
  athlete,
  initialName = '',
  onAdd,
  onClose,
}: AthleteFormSheetProps) {
  const account = useAccount();
  const { control, handleSubmit, setFocus, getFieldState } = useForm({
    resolver: zodResolver(athleteFormSchema),
    defaultValues: {
      name: athlete?.name ?? initialName,
      jerseyNumber: String(athlete?.jerseyNumber ?? ''),
      position: athlete?.position ?? '',
    },
  });

  function saveAthlete(fields: AthleteFields): void {
    onClose();
    // Another phone may have changed the other fields while the form was open.
    const editedFields = athleteFormSchema
      .keyof()
      .options.filter((name) => getFieldState(name).isDirty);
    if (athlete) return updateAthlete(account, athlete.id, pickFields(fields, editedFields));
    const athleteId = addAthlete(account, fields);
    onAdd?.(athleteId);
  }
  const submitForm = () => void handleSubmit(saveAthlete)();

  return (
    <FormSheet
      title={athlete ? 'Edit athlete' : 'New athlete'}
      control={control}
      submitAction={{ label: 'Save athlete', onPress: submitForm }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!athlete}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('jerseyNumber')}
      />
      <FormTextField
        control={control}
        name="jerseyNumber"
        label="Jersey number"
        placeholder="Optional"
        keyboardType="number-pad"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('position')}
      />
      <FormTextField
        control={control}
        name="position"
        label="Position"
        placeholder="Optional"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

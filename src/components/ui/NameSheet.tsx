import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

interface NameSheetProps {
  title: string;
  initialName: string;
  nameSchema: z.ZodString;
  children?: ReactNode;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({
  title,
  initialName,
  nameSchema,
  children,
  onSave,
  onClose,
}: NameSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const submitForm = () => void handleSubmit(({ name }) => onSave(name))();
  return (
    <FormSheet
      title={title}
      control={control}
      submitAction={{ label: 'Save name', onPress: submitForm }}
      onClose={onClose}
    >
      {children}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

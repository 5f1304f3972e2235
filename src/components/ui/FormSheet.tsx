import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { Column, layoutStyles } from './Layout';

interface FormSheetProps<Input extends FieldValues, Output> extends Pick<
  BottomSheetProps,
  'title' | 'subtitle' | 'onClose'
> {
  control: Control<Input, unknown, Output>;
  submitAction: ButtonProps;
  secondaryAction?: ButtonProps;
  children: ReactNode;
}

/** A form in a bottom sheet. Asks before discarding changes. */
export function FormSheet<Input extends FieldValues, Output>({
  control,
  submitAction,
  secondaryAction,
  children,
  onClose,
  ...sheetProps
}: FormSheetProps<Input, Output>) {
  const { isDirty } = useFormState({ control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <BottomSheet {...sheetProps} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
        <Column gap="lg" style={[layoutStyles.block, styles.form]}>
          {children}
          <Column gap="sm">
            <Button {...submitAction} />
            {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          </Column>
        </Column>
      </BottomSheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ form: { paddingTop: SPACING.xs } });

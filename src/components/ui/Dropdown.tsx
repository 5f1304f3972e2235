import { useState } from 'react';

import { ChoiceSheet, type ChoiceSheetProps } from './ChoiceSheet';
import { TextButton } from './TextButton';

/** Shows the selected choice, and opens the others in a sheet. */
export function Dropdown<Value extends string>(props: Omit<ChoiceSheetProps<Value>, 'onClose'>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.choices.find((choice) => choice.value === props.value)?.label ?? props.title;
  return (
    <>
      <TextButton
        label={label}
        accessibilityLabel={`${props.title}: ${label}`}
        variant="captionStrong"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

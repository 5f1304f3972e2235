import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { ChoiceProps } from './choices';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export type ChoiceSheetProps<Value> = ChoiceProps<Value> &
  Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose'>;

/** Closes after a choice. */
export function ChoiceSheet<Value extends string>({
  choices,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      {choices.map((choice) => (
        <ListRow
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          title={choice.label}
          trailing={choice.value === value && <Icon name="check" color="accent" />}
          onPress={() => {
            onChange(choice.value);
            sheetProps.onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}

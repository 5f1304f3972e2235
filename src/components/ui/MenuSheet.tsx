import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface MenuSheetProps extends Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose'> {
  items: MenuItem[];
}

/** An item's `onPress` is responsible for closing or replacing the sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      {items
        .filter((item) => !item.isHidden)
        .map(({ label, icon, description, isDestructive, onPress }) => {
          const color = isDestructive ? 'danger' : 'text';
          return (
            <ListRow
              key={label}
              title={label}
              titleColor={color}
              subtitle={description}
              leading={<Icon name={icon} color={color} />}
              onPress={onPress}
            />
          );
        })}
    </BottomSheet>
  );
}

import { useState } from 'react';

import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface MenuButtonProps {
  label: string;
  title: string;
  items: MenuItem[];
}

/** Opens a menu that closes when an item is chosen. */
export function MenuButton({ label, title, items }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closingItems = items.map((item) => ({
    ...item,
    onPress() {
      setIsOpen(false);
      item.onPress();
    },
  }));

  return (
    <>
      <IconButton icon="more-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={closingItems} onClose={() => setIsOpen(false)} />}
    </>
  );
}

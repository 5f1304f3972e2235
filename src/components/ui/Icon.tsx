import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

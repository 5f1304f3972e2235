import { createContext, use } from 'react';

import { PALETTES } from '../../../src/theme/palette';
import type { TargetStatus } from '../../../src/types/target';

/** Sizes in this app are for the smallest round watch, and grow with the diameter. */
const BASE_DIAMETER = 192;

export const COLORS = { ...PALETTES.dark, background: '#000000', text: PALETTES.dark.heroText };

export const STATUS_COLORS: Record<TargetStatus, string> = {
  inProgress: COLORS.accent,
  withinLimit: COLORS.accent,
  met: COLORS.success,
  exceeded: COLORS.danger,
};

export const DiameterContext = createContext(BASE_DIAMETER);

export function useScale(): number {
  return use(DiameterContext) / BASE_DIAMETER;
}

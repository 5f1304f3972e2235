import Feather from '@expo/vector-icons/Feather';

import type { WatchAlert } from '../../../../src/types/watchSnapshot';
import { STATUS_COLORS } from '../theme';

const ICON_NAMES = { met: 'check', exceeded: 'alert-triangle' } as const;

export function StatusIcon({ status, size }: { status: WatchAlert['status']; size: number }) {
  return (
    <Feather aria-hidden name={ICON_NAMES[status]} size={size} color={STATUS_COLORS[status]} />
  );
}

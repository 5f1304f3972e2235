import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useAccount';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge } from '../../lib/timeText';
import type { WatchStatus } from '../../store/watchStore';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const JUST_NOW_MS = 20_000;

const STATUS_TEXTS: Record<WatchStatus, { badge: BadgeProps; hint?: string }> = {
  connected: { badge: { label: 'Connected', tone: 'success', icon: 'check' } },
  checking: { badge: { label: 'Checking…' }, hint: 'Looking for your watch' },
  unreachable: {
    badge: { label: 'Not reachable', tone: 'warning', icon: 'wifi-off' },
    hint: 'Open Loadline on your watch',
  },
  appNotInstalled: {
    badge: { label: 'No watch app', tone: 'warning', icon: 'download' },
    hint: 'Install Loadline on your watch',
  },
  notPaired: { badge: { label: 'Not paired' }, hint: 'Pair a watch with this phone' },
  unsupported: { badge: { label: 'Not available' }, hint: 'This phone isn’t set up for a watch' },
};

export function WatchStatusRow() {
  const { kind, status, lastAcknowledgedAt } = useStore(useAccount().watchRelay.store);
  const now = useCurrentTime(5_000);
  const ageMs = now - (lastAcknowledgedAt ?? now);
  const { badge, hint } = STATUS_TEXTS[status];

  return (
    <ListRow
      title={kind === 'appleWatch' ? 'Apple Watch' : 'Wear OS watch'}
      subtitle={hint ?? `Updated ${ageMs < JUST_NOW_MS ? 'just now' : `${formatAge(ageMs)} ago`}`}
      leading={<Icon name="watch" />}
      trailing={<Badge {...badge} />}
    />
  );
}

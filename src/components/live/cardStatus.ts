import type { ParticipantData } from '../../hooks/useParticipantData';
import { formatAge } from '../../lib/timeText';
import type { Metric } from '../../types/metric';
import type { BadgeProps } from '../ui/Badge';

/** The most important problem of a participant's device while `metric` is shown; null if none. */
export function getCardStatus(
  { signalState, signalAgeS, link, latestSample }: ParticipantData,
  metric: Metric,
): BadgeProps | null {
  switch (signalState) {
    case 'busy':
      return { label: 'On another phone', tone: 'warning', icon: 'smartphone' };
    case 'connectionLimit':
      return { label: 'Can’t connect', tone: 'warning', icon: 'bluetooth' };
    case 'connecting':
      return { label: 'Connecting…', tone: 'accent', icon: 'bluetooth' };
    case 'lost':
      return {
        label: `Signal lost · ${formatAge((signalAgeS ?? 0) * 1000)}`,
        tone: 'warning',
        icon: 'wifi-off',
      };
    case 'inactive':
      return null;
    case 'receiving':
      if (link?.isStorageFull)
        return { label: 'Storage full', tone: 'warning', icon: 'hard-drive' };
      if (metric === 'heartRate')
        return latestSample?.hrBpm === null ? { label: 'No heart rate', icon: 'heart' } : null;
      return link?.hasGpsFix === false
        ? { label: 'No GPS fix', tone: 'warning', icon: 'map-pin' }
        : null;
  }
}

import type { TargetProgress } from '../../lib/targets';
import { formatCount, joinDetails } from '../../lib/text';
import { formatQuantity, getDisplayStep } from '../../lib/units';
import type { ColorRole } from '../../theme/palette';
import type { DisplayFormat } from '../../types/settings';
import type { Target, TargetStatus } from '../../types/target';
import type { IconName } from '../ui/Icon';

export const TARGET_STATUS_STYLES = {
  inProgress: { color: 'accent', icon: null },
  withinLimit: { color: 'accent', icon: null },
  met: { color: 'success', icon: 'check' },
  exceeded: { color: 'danger', icon: 'alert-triangle' },
} satisfies Record<TargetStatus, { color: ColorRole; icon: IconName | null }>;

export function describeTargetCounts(targets: Target[]): string {
  const groupCount = targets.filter((target) => target.athleteId === null).length;
  const overrideCount = targets.length - groupCount;
  return (
    joinDetails([
      groupCount > 0 && formatCount(groupCount, 'group target'),
      overrideCount > 0 && formatCount(overrideCount, 'override'),
    ]) || 'None set'
  );
}

/** "Met", "112 m over", or null for a status without a word. */
export function describeTargetOutcome(
  { target, status, excess }: TargetProgress,
  format: DisplayFormat,
): string | null {
  if (status === 'met') return 'Met';
  if (status !== 'exceeded') return null;

  // An excess below the display precision would read "0 m over".
  const excessText = formatQuantity(
    target.metric,
    Math.max(excess, getDisplayStep(target.metric, format)),
    format,
  );
  return `${excessText} over`;
}

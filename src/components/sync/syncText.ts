import type { SyncOutcome } from '../../sync/syncEngine';
import type { Period, SyncFailureReason } from '../../types/period';
import type { BadgeProps } from '../ui/Badge';

export const SYNC_BADGES: Record<Period['syncState'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'clock' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  synced: { label: 'Synced', tone: 'success', icon: 'check' },
};

export const SYNC_FAILURE_MESSAGES: Record<SyncFailureReason, string> = {
  timeout: 'The cloud took too long.',
  refused: 'The cloud didn’t accept it.',
  'end-before-start': 'It ends before it starts. Edit its times.',
  'duplicate-index': 'Its number is taken. Retry gives it the next free one.',
};

export const SYNC_OUTCOME_MESSAGES: Record<SyncOutcome, string> = {
  synced: 'Synced to the cloud',
  failed: 'Not everything could be synced. It’s all saved on this phone.',
  offline: 'You’re offline. The periods are waiting and will sync when you reconnect.',
  signedOut: 'Sign in again to sync. Everything is saved on this phone.',
};

/** The most urgent count as a badge; null if nothing is queued. */
export function getQueueBadge(counts: Record<'pending' | 'failed', number>): BadgeProps | null {
  if (counts.failed > 0) return { ...SYNC_BADGES.failed, label: `${counts.failed} failed` };
  return counts.pending > 0 ? { ...SYNC_BADGES.pending, label: `${counts.pending} pending` } : null;
}

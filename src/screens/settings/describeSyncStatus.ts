import type { IconName } from '../../components/Icon';
import { formatCount, formatTimestamp } from '../../domain/formatting';
import type { SyncState } from '../../services/sync/syncEngine';
import type { ColorName } from '../../theme/palettes';

interface SyncConditions extends SyncState {
  isOnline: boolean;
  isSessionExpired: boolean;
  hasRejectedEdits: boolean;
}

interface SyncSummary {
  icon: IconName;
  color: ColorName;
  title: string;
}

function summarizeSync(conditions: SyncConditions): SyncSummary {
  if (conditions.isSessionExpired) {
    return { icon: 'cloud-alert-outline', color: 'warning', title: 'Sign in again to sync' };
  }
  if (!conditions.isOnline) {
    return { icon: 'cloud-off-outline', color: 'onSurfaceVariant', title: "You're offline" };
  }
  if (conditions.hasFailed && !conditions.isSyncing) {
    return {
      icon: 'cloud-alert-outline',
      color: 'warning',
      title: "Couldn't sync. We'll keep trying.",
    };
  }
  if (conditions.isSyncing || conditions.pendingCount > 0 || !conditions.isFirstPullComplete) {
    return { icon: 'cloud-sync-outline', color: 'primary', title: 'Syncing…' };
  }
  const title = conditions.hasRejectedEdits ? 'Everything else is synced' : 'Everything is synced';
  return { icon: 'cloud-check-outline', color: 'success', title };
}

export function describeSyncStatus(
  conditions: SyncConditions,
  currentTime: number,
): SyncSummary & { subtitle: string } {
  const { pendingCount, lastSyncedAt } = conditions;
  const lastSync =
    lastSyncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatTimestamp(lastSyncedAt, currentTime)}`;
  const subtitle =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting to sync` : lastSync;
  return { ...summarizeSync(conditions), subtitle };
}

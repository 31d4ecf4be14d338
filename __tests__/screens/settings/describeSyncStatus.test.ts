import { describeSyncStatus } from '../../../src/screens/settings/describeSyncStatus';

const SYNCED = {
  isOnline: true,
  isSessionExpired: false,
  hasRejectedEdits: false,
  isSyncing: false,
  hasFailed: false,
  isFirstPullComplete: true,
  lastSyncedAt: 0,
  pendingCount: 0,
};

test.each([
  [{}, 'Everything is synced'],
  [{ hasRejectedEdits: true }, 'Everything else is synced'],
  [{ pendingCount: 1 }, 'Syncing…'],
  [{ isFirstPullComplete: false }, 'Syncing…'],
  [{ hasFailed: true }, "Couldn't sync. We'll keep trying."],
  [{ hasFailed: true, isOnline: false }, "You're offline"],
  [{ isSessionExpired: true }, 'Sign in again to sync'],
])('%j has the title "%s"', (changes, expected) => {
  expect(describeSyncStatus({ ...SYNCED, ...changes }, 0).title).toBe(expected);
});

test('the subtitle gives the pending count', () => {
  expect(describeSyncStatus({ ...SYNCED, pendingCount: 1200 }, 0).subtitle).toBe(
    '1,200 changes waiting to sync',
  );
});

import { getTableName } from 'drizzle-orm';
import type { ServicePlatform } from '../../platform/platform';
import { ApiError } from '../api/ApiError';
import type { Session } from '../auth/session';
import type { Database } from '../database/database';
import { outbox } from '../database/schema/outbox';
import { readStoredValue } from '../database/storedValues';
import { reportUnexpectedError } from '../reportUnexpectedError';
import { createStateStore, type StateStore } from '../stateStore';
import { getRetryDelayMs } from './backoff';
import { LiveUpdates } from './liveUpdates';
import { countPendingMutations } from './outbox';
import { runSync } from './syncRun';
import { LAST_SYNCED_AT, SYNC_CURSOR } from './syncValues';

/** Lets a burst of edits share one request. */
const EDIT_DELAY_MS = 150;
export const MAX_BATCH_SIZE = 2000;
const MIN_BATCH_SIZE = 25;

export interface SyncState {
  isSyncing: boolean;
  /** True from a failed sync until the next successful one. The engine retries by itself. */
  hasFailed: boolean;
  /** Device time of the last complete sync. */
  lastSyncedAt: number | null;
  /** False until the device has all of the account's rows: an empty table proves nothing yet. */
  isFirstPullComplete: boolean;
  /** The number of edits that the server has not acknowledged. */
  pendingCount: number;
}

const INITIAL_STATE: SyncState = {
  isSyncing: false,
  hasFailed: false,
  lastSyncedAt: null,
  isFirstPullComplete: false,
  pendingCount: 0,
};

/** Decides when to sync, and runs one sync at a time. */
export class SyncEngine {
  private readonly store = createStateStore(INITIAL_STATE);
  readonly state: StateStore<SyncState> = this.store;

  private readonly liveUpdates: LiveUpdates;
  /** Exists while the session is signed in. */
  private controller: AbortController | null = null;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private batchSize = MAX_BATCH_SIZE;
  private isForeground = true;
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly platform: ServicePlatform,
    private readonly database: Database,
    private readonly session: Session,
  ) {
    this.liveUpdates = new LiveUpdates({
      apiBaseUrl: platform.apiBaseUrl,
      transport: platform.transport,
      getToken: () => session.getToken(),
      onVersion: version => void this.syncIfVersionDiffers(version).catch(this.recordError),
      // The response to the sync tells the session whether it expired or was deleted.
      onUnauthorized: () => this.scheduleSync(0),
    });
  }

  async start(): Promise<void> {
    const lastSyncedAt = await readStoredValue(this.database.reader, LAST_SYNCED_AT);
    this.updateState({ lastSyncedAt, isFirstPullComplete: lastSyncedAt !== null });
    await this.refreshPendingCount();
    this.unsubscribers = [
      this.session.state.subscribe(() => this.handleSessionChange()),
      this.platform.network.subscribe(() => this.handleAvailabilityChange()),
      this.platform.lifecycle.subscribe(isForeground => {
        this.isForeground = isForeground;
        this.handleAvailabilityChange();
      }),
      this.database.subscribe(tableNames => {
        if (tableNames.has(getTableName(outbox))) {
          this.handleOutboxChange().catch(this.recordError);
        }
      }),
    ];
    this.handleSessionChange();
  }

  /** Resolves when the sync in progress, if any, has ended. */
  stop(): Promise<void> {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    this.abortSync();
    this.liveUpdates.stop();
    return this.lastRun;
  }

  /**
   * Runs a sync that starts after this call, whatever the network status says.
   * It never rejects: a failure shows in `state`.
   */
  syncNow(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isRunQueued = false;
        return this.runOnce();
      });
    }
    return this.lastRun;
  }

  private async runOnce(): Promise<void> {
    const signal = this.controller?.signal;
    if (!signal) {
      return;
    }
    clearTimeout(this.timer);
    this.updateState({ isSyncing: true });
    try {
      const { database, batchSize, platform, session } = this;
      const getTime = (): number => platform.getTime();
      const lastSyncedAt = await runSync({
        api: session.api,
        database,
        getTime,
        signal,
        batchSize,
      });
      this.failureCount = 0;
      this.batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
      if (!signal.aborted) {
        this.updateState({ hasFailed: false, lastSyncedAt, isFirstPullComplete: true });
        await session.renewTokenIfDue().catch(this.recordError);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.handleFailure(error);
      }
    }
    await this.refreshPendingCount().catch(this.recordError);
    this.updateState({ isSyncing: false });
  }

  private handleFailure(error: unknown): void {
    this.recordError(error);
    // A smaller request can succeed on a slow connection, and when long notes exceed the body limit.
    if (error instanceof ApiError && (error.code === 'timeout' || error.status === 413)) {
      this.batchSize = Math.max(Math.floor(this.batchSize / 4), MIN_BATCH_SIZE);
    }
    this.updateState({ hasFailed: true });
    this.scheduleSync(getRetryDelayMs(++this.failureCount));
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.controller && this.platform.network.isOnline()) {
      this.timer = setTimeout(() => void this.syncNow(), delayMs);
    }
  }

  private async syncIfVersionDiffers(version: number): Promise<void> {
    await this.lastRun;
    // The version is below the cursor after the server was restored from a backup.
    if (version !== (await readStoredValue(this.database.reader, SYNC_CURSOR))) {
      this.scheduleSync(0);
    }
  }

  private async handleOutboxChange(): Promise<void> {
    if ((await this.refreshPendingCount()) > 0) {
      await this.lastRun;
      // After a failure the retry timer decides, so that edits do not defeat the backoff.
      const { pendingCount, hasFailed } = this.store.getState();
      if (pendingCount > 0 && !hasFailed) {
        this.scheduleSync(EDIT_DELAY_MS);
      }
    }
  }

  private handleSessionChange(): void {
    const { status } = this.session.state.getState();
    if (status === 'signedIn') {
      this.controller ??= new AbortController();
    } else {
      this.abortSync();
    }
    if (status === 'signedOut') {
      this.store.setState(INITIAL_STATE);
    }
    this.handleAvailabilityChange();
  }

  private handleAvailabilityChange(): void {
    if (this.controller && this.isForeground && this.platform.network.isOnline()) {
      this.liveUpdates.start();
    } else {
      this.liveUpdates.stop();
    }
    this.failureCount = 0;
    if (this.isForeground || this.store.getState().pendingCount > 0) {
      this.scheduleSync(0);
    }
  }

  private abortSync(): void {
    clearTimeout(this.timer);
    this.controller?.abort();
    this.controller = null;
  }

  private async refreshPendingCount(): Promise<number> {
    const pendingCount = await countPendingMutations(this.database.reader);
    if (pendingCount !== this.store.getState().pendingCount) {
      this.updateState({ pendingCount });
    }
    return pendingCount;
  }

  private updateState(changes: Partial<SyncState>): void {
    this.store.setState({ ...this.store.getState(), ...changes });
  }

  private readonly recordError = (error: unknown): void => {
    reportUnexpectedError(this.platform.crashReporter, error);
  };
}

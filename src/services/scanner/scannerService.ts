import { getTableName } from 'drizzle-orm';
import type { RecognitionIndex } from '../../domain/recognition/Recognizer';
import type { ServicePlatform } from '../../platform/platform';
import type { Session } from '../auth/session';
import type { CatalogueService } from '../catalogue/catalogueService';
import type { Database } from '../database/database';
import { cards, sets } from '../database/schema/catalogue';
import { SerialQueue } from '../SerialQueue';
import { createStateStore, type StateStore } from '../stateStore';
import { loadRecognitionIndex } from './loadRecognitionIndex';
import { hasScanWithoutMatch, retryUnmatchedScans } from './unmatchedScans';

interface ScannerState {
  /** Null until the catalogue is complete and indexed. A partial one would give wrong printings. */
  index: RecognitionIndex | null;
  hasIndexingFailed: boolean;
}

/** A price update writes only `printings`, and does not affect the index. */
const INDEXED_TABLE_NAMES = [cards, sets].map(getTableName);

/** Keeps the recognition index current in the background, and retries the text that was queued offline. */
export class ScannerService {
  private readonly store = createStateStore<ScannerState>({
    index: null,
    hasIndexingFailed: false,
  });
  readonly state: StateStore<ScannerState> = this.store;

  private isIndexStale = true;
  private isRetryDue = false;
  private readonly queue = new SerialQueue();
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly platform: Pick<ServicePlatform, 'network' | 'crashReporter'>,
    private readonly database: Database,
    private readonly session: Pick<Session, 'state'>,
    private readonly catalogue: Pick<CatalogueService, 'state' | 'refresh'>,
  ) {}

  start(): void {
    const requestRetry = (): void => void this.enqueue(() => this.requestRetry());
    this.unsubscribers = [
      this.database.subscribe(tableNames => {
        this.isIndexStale ||= INDEXED_TABLE_NAMES.some(name => tableNames.has(name));
      }),
      this.catalogue.state.subscribe(() => void this.update()),
      this.session.state.subscribe(() => void this.update()),
      this.platform.network.subscribe(requestRetry),
    ];
    requestRetry();
  }

  async stop(): Promise<void> {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    await this.queue.waitForPendingTasks();
  }

  /** Does the work that is due. It never rejects: a failure to index shows in `state`. */
  update(): Promise<void> {
    return this.enqueue(() => this.runDueWork());
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(task).catch(error => this.platform.crashReporter.recordError(error));
  }

  /** The retry itself waits until the catalogue update that this starts has ended. */
  private async requestRetry(): Promise<void> {
    if (this.platform.network.isOnline() && (await hasScanWithoutMatch(this.database.reader))) {
      this.isRetryDue = true;
      void this.catalogue.refresh({ isForced: true });
    }
    await this.runDueWork();
  }

  private async runDueWork(): Promise<void> {
    const { isComplete, isRefreshing, hasRefreshFailed } = this.catalogue.state.getState();
    if (!isComplete) {
      this.isIndexStale = true;
      this.store.setState({ index: null, hasIndexingFailed: false });
      return;
    }
    if (this.session.state.getState().status === 'signedOut') {
      return;
    }
    if (this.isIndexStale && !(isRefreshing && this.store.getState().index)) {
      await this.buildIndex();
    }
    const { index } = this.store.getState();
    const isCatalogueCurrent =
      this.platform.network.isOnline() && !isRefreshing && !hasRefreshFailed;
    if (index && this.isRetryDue && isCatalogueCurrent) {
      this.isRetryDue = false;
      await retryUnmatchedScans(this.database, index);
    }
  }

  private async buildIndex(): Promise<void> {
    this.isIndexStale = false;
    try {
      const index = await loadRecognitionIndex(this.database.reader);
      this.store.setState({ index, hasIndexingFailed: false });
      this.isRetryDue = true;
    } catch (error) {
      this.isIndexStale = true;
      this.store.setState({ ...this.store.getState(), hasIndexingFailed: true });
      throw error;
    }
  }
}

import { millisecondsInDay } from 'date-fns/constants';
import debounce from 'lodash-es/debounce';
import { normalizeName } from '../../domain/normalizeName';
import type { ServicePlatform } from '../../platform/platform';
import type { Session } from '../auth/session';
import type { Database } from '../database/database';
import { readStoredValue } from '../database/storedValues';
import { reportUnexpectedError } from '../reportUnexpectedError';
import { createStateStore, type StateStore } from '../stateStore';
import { fetchSearchResults } from './catalogueApi';
import { CATALOGUE_CURSOR, downloadCatalogue, type CatalogueCursor } from './catalogueDownload';
import { storeSearchResults } from './catalogueWrites';
import { hasMissingPrinting, hasPulledPrintingReferences } from './missingPrintings';
import { MAX_QUERY_LENGTH, searchCards, type CardSearchResult } from './searchCards';

const REFRESH_INTERVAL_MS = millisecondsInDay;
const RETRY_DELAYS_MS = [1000, 2000, 4000];
/** Lets the pages of one sync share one check. */
const MISSING_PRINTING_CHECK_DELAY_MS = 1000;

export interface CatalogueState {
  /** False until the first download has ended. */
  isComplete: boolean;
  /** The stored share of the first download, from 0 to 1. */
  downloadProgress: number;
  /** The feed's time, in epoch milliseconds. */
  pricesAsOf: number | null;
  /** True during a refresh, including the delays between its attempts. */
  isRefreshing: boolean;
  /** True from a failed attempt until one makes progress. Being offline is not a failure. */
  hasRefreshFailed: boolean;
}

type ServiceSession = Pick<Session, 'api' | 'state'>;

function describeCursor(
  cursor: CatalogueCursor,
): Pick<CatalogueState, 'isComplete' | 'downloadProgress' | 'pricesAsOf'> {
  const { version, pricesAsOf, fetchedAt, pendingDownload } = cursor;
  const storedShare = pendingDownload
    ? pendingDownload.storedPageCount / pendingDownload.manifest.pages.length
    : 0;
  return {
    isComplete: fetchedAt !== null,
    downloadProgress: version > 0 ? 1 : storedShare,
    pricesAsOf,
  };
}

/** Decides when the device's catalogue is downloaded, and searches it. */
export class CatalogueService {
  private cursor = CATALOGUE_CURSOR.defaultValue;
  private readonly store = createStateStore<CatalogueState>({
    ...describeCursor(this.cursor),
    isRefreshing: false,
    hasRefreshFailed: false,
  });
  readonly state: StateStore<CatalogueState> = this.store;

  private readonly controller = new AbortController();
  private readonly serverQueries = new Map<string, Promise<void>>();
  private activeRefresh: Promise<void> | null = null;
  /** Outlives an attempt, so that a forced refresh also happens after a reconnect. */
  private isRefreshForced = false;
  private retryCount = 0;
  private endRetryDelay: (() => void) | null = null;
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly platform: Pick<
      ServicePlatform,
      'getTime' | 'network' | 'lifecycle' | 'crashReporter'
    >,
    private readonly database: Database,
    private readonly session: ServiceSession,
  ) {}

  async start(): Promise<void> {
    this.cursor = await readStoredValue(this.database.reader, CATALOGUE_CURSOR);
    this.updateState(describeCursor(this.cursor));
    const checkPrintings = debounce(
      () => this.refreshIfPrintingMissing().catch(this.recordError),
      MISSING_PRINTING_CHECK_DELAY_MS,
    );
    this.unsubscribers = [
      this.session.state.subscribe(() => void this.refresh()),
      this.platform.network.subscribe(() => void this.refresh()),
      this.platform.lifecycle.subscribe(isForeground => {
        if (isForeground) {
          void this.refresh();
        }
      }),
      this.database.subscribe(tableNames => {
        if (hasPulledPrintingReferences(tableNames)) {
          void checkPrintings();
        }
      }),
      checkPrintings.cancel,
    ];
    void this.refresh();
  }

  /** Resolves when the refresh in progress, if any, has ended. */
  async stop(): Promise<void> {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    this.controller.abort();
    this.endRetryDelay?.();
    await this.activeRefresh;
  }

  /**
   * Downloads changes if the last successful fetch is 24 hours old, or if `isForced`.
   * A call during a refresh joins it. It never rejects: a failure shows in `state`.
   */
  refresh({ isForced = false } = {}): Promise<void> {
    this.isRefreshForced ||= isForced;
    if (!this.activeRefresh && this.canRequest() && this.isRefreshDue()) {
      this.activeRefresh = this.downloadWithRetries().finally(() => {
        this.activeRefresh = null;
        this.updateState({ isRefreshing: false });
      });
      this.updateState({ isRefreshing: true });
    }
    return this.activeRefresh ?? Promise.resolve();
  }

  /**
   * Searches the device's catalogue. Until that is complete, the server's matches are stored
   * first, so that every result can be opened and added like any other printing.
   */
  async searchCards(query: string): Promise<CardSearchResult[]> {
    const serverQuery = normalizeName(query).slice(0, MAX_QUERY_LENGTH);
    if (serverQuery && !this.store.getState().isComplete && this.canRequest()) {
      // Storing reruns the screen's query, so each query is sent only once.
      if (!this.serverQueries.has(serverQuery)) {
        this.serverQueries.set(serverQuery, this.storeServerMatches(serverQuery));
      }
      await this.serverQueries.get(serverQuery);
    }
    return searchCards(this.database.reader, query);
  }

  private async storeServerMatches(query: string): Promise<void> {
    try {
      const results = await fetchSearchResults(this.session.api, query);
      await this.database.transaction(tx => storeSearchResults(tx, results));
    } catch (error) {
      this.serverQueries.delete(query);
      this.recordError(error);
    }
  }

  private canRequest(): boolean {
    return (
      !this.controller.signal.aborted &&
      this.platform.network.isOnline() &&
      this.session.state.getState().status === 'signedIn'
    );
  }

  private isRefreshDue(): boolean {
    const { fetchedAt, pendingDownload } = this.cursor;
    return (
      this.isRefreshForced ||
      pendingDownload !== null ||
      fetchedAt === null ||
      Math.abs(this.platform.getTime() - fetchedAt) >= REFRESH_INTERVAL_MS
    );
  }

  private async downloadWithRetries(): Promise<void> {
    this.retryCount = 0;
    while (this.canRequest()) {
      try {
        await downloadCatalogue({
          api: this.session.api,
          database: this.database,
          signal: this.controller.signal,
          onProgress: cursor => this.handleProgress(cursor),
        });
        this.isRefreshForced = false;
        return;
      } catch (error) {
        this.recordError(error);
      }
      if (!this.canRequest()) {
        return;
      }
      this.updateState({ hasRefreshFailed: true });
      const delayMs = RETRY_DELAYS_MS[this.retryCount++];
      if (delayMs === undefined) {
        return;
      }
      await this.waitForRetry(delayMs);
    }
  }

  private handleProgress(cursor: CatalogueCursor): void {
    this.cursor = cursor;
    this.retryCount = 0;
    this.updateState({ ...describeCursor(cursor), hasRefreshFailed: false });
  }

  private waitForRetry(delayMs: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, delayMs);
      this.endRetryDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private async refreshIfPrintingMissing(): Promise<void> {
    if (this.store.getState().isComplete && (await hasMissingPrinting(this.database.reader))) {
      await this.refresh({ isForced: true });
    }
  }

  private updateState(changes: Partial<CatalogueState>): void {
    this.store.setState({ ...this.store.getState(), ...changes });
  }

  private readonly recordError = (error: unknown): void => {
    reportUnexpectedError(this.platform.crashReporter, error);
  };
}

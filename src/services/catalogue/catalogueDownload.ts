import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/ApiError';
import type { Database, Transaction } from '../database/database';
import { deviceValues } from '../database/schema/storedValues';
import { readStoredValue, writeStoredValue, type StoredValue } from '../database/storedValues';
import { fetchManifest, fetchPage, type DownloadManifest } from './catalogueApi';
import { clearCatalogue, storePage } from './catalogueWrites';

/** How far the device's copy has come. It commits together with each page. */
export interface CatalogueCursor {
  /** The server's version that the copy has reached; 0 before the first download ends. */
  version: number;
  /** The feed's time. */
  pricesAsOf: number | null;
  /** Device time at which the copy was last up to date; null while it is incomplete. */
  fetchedAt: number | null;
  pendingDownload: { manifest: DownloadManifest; storedPageCount: number } | null;
}

export const CATALOGUE_CURSOR: StoredValue<CatalogueCursor> = {
  table: deviceValues,
  key: 'catalogueCursor',
  defaultValue: { version: 0, pricesAsOf: null, fetchedAt: null, pendingDownload: null },
};

/** Pages requested ahead of the one being stored, so that network and disk work overlap. */
const PREFETCH_PAGE_COUNT = 2;

interface DownloadOptions {
  api: ApiClient;
  database: Database;
  signal?: AbortSignal;
  /** Called after each commit. */
  onProgress?(cursor: CatalogueCursor): void;
}

/**
 * Brings the device's catalogue up to date, starting with an interrupted download if there is one.
 * It asks for changes until there are none, because an import may commit during a download.
 */
export async function downloadCatalogue(options: DownloadOptions): Promise<void> {
  let cursor = await readStoredValue(options.database.reader, CATALOGUE_CURSOR);
  do {
    cursor = await storePendingPages(options, cursor);
    const manifest = await fetchManifest(options.api, cursor.version, options.signal);
    cursor = await commitCursor(options, tx => startDownload(tx, cursor, manifest));
  } while (cursor.pendingDownload);
}

async function startDownload(
  tx: Transaction,
  cursor: CatalogueCursor,
  manifest: DownloadManifest,
): Promise<CatalogueCursor> {
  const { since, version, pricesAsOf, pages } = manifest;
  if (pages.length === 0) {
    return { version, pricesAsOf, fetchedAt: tx.startedAt, pendingDownload: null };
  }
  const pendingDownload = { manifest, storedPageCount: 0 };
  if (since > 0) {
    return { ...cursor, pendingDownload };
  }
  // An earlier copy came from a version that the server does not know, so its keys are invalid.
  if (cursor.pricesAsOf !== null) {
    await clearCatalogue(tx);
  }
  return { version: 0, pricesAsOf, fetchedAt: null, pendingDownload };
}

async function storePendingPages(
  options: DownloadOptions,
  cursor: CatalogueCursor,
): Promise<CatalogueCursor> {
  if (!cursor.pendingDownload) {
    return cursor;
  }
  const { manifest, storedPageCount } = cursor.pendingDownload;
  try {
    await storePages(options, cursor, manifest, storedPageCount);
  } catch (error) {
    if (hasErrorCode(error, 'version_not_found')) {
      // The manifest's version was lost in a restore, and so were the keys of its stored pages.
      return { ...cursor, version: 0, pendingDownload: null };
    }
    throw error;
  }
  const { version, pricesAsOf } = manifest;
  return commitCursor(options, async () => ({
    ...cursor,
    version,
    pricesAsOf,
    pendingDownload: null,
  }));
}

async function storePages(
  options: DownloadOptions,
  cursor: CatalogueCursor,
  manifest: DownloadManifest,
  firstPageIndex: number,
): Promise<void> {
  const pages = manifest.pages.slice(firstPageIndex);
  const requests: Promise<string>[] = [];
  for (const [offset, { kind }] of pages.entries()) {
    for (const page of pages.slice(offset + requests.length, offset + PREFETCH_PAGE_COUNT + 1)) {
      const request = fetchPage(options.api, manifest, page, options.signal);
      // A failure is thrown when its turn comes; until then it must not count as unhandled.
      request.catch(() => undefined);
      requests.push(request);
    }
    const pageJson = await (requests.shift() as Promise<string>);
    await commitCursor(options, async tx => {
      await storePage(tx, kind, pageJson);
      return {
        ...cursor,
        pendingDownload: { manifest, storedPageCount: firstPageIndex + offset + 1 },
      };
    });
  }
}

/** Runs `write` and stores the cursor that it returns, in one transaction. */
async function commitCursor(
  { database, onProgress }: DownloadOptions,
  write: (tx: Transaction) => Promise<CatalogueCursor>,
): Promise<CatalogueCursor> {
  const cursor = await database.transaction(async tx => {
    const nextCursor = await write(tx);
    await writeStoredValue(tx, CATALOGUE_CURSOR, nextCursor);
    return nextCursor;
  });
  onProgress?.(cursor);
  return cursor;
}

import type { ServicePlatform } from '../platform/platform';
import type { ApiClient } from './api/apiClient';
import { Session } from './auth/session';
import { CatalogueService } from './catalogue/catalogueService';
import type { Database } from './database/database';
import { openDatabase } from './database/openDatabase';
import { ScannerService } from './scanner/scannerService';
import { SyncEngine } from './sync/syncEngine';

export interface Services {
  database: Database;
  api: ApiClient;
  session: Session;
  sync: SyncEngine;
  catalogue: CatalogueService;
  scanner: ScannerService;
  /** Ends all timers, sockets and background requests. */
  stop(): Promise<void>;
}

/** Opens the database, resumes the stored session and starts background work. Needs no network. */
export async function createServices(platform: ServicePlatform): Promise<Services> {
  const database = await openDatabase(await platform.openSqlDriver(), () => platform.getTime());
  const session = new Session(platform, database);
  await session.restore();
  const sync = new SyncEngine(platform, database, session);
  await sync.start();
  const catalogue = new CatalogueService(platform, database, session);
  await catalogue.start();
  const scanner = new ScannerService(platform, database, session, catalogue);
  scanner.start();
  return {
    database,
    api: session.api,
    session,
    sync,
    catalogue,
    scanner,
    async stop() {
      await Promise.all([sync.stop(), catalogue.stop(), scanner.stop()]);
    },
  };
}

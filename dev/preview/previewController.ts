import type { Database as SqlJsDatabase } from 'sql.js';
import { normalizeName } from '../../src/domain/normalizeName';
import type { TextFrame } from '../../src/domain/types/textFrame';
import { CATALOGUE_CURSOR } from '../../src/services/catalogue/catalogueDownload';
import { Database } from '../../src/services/database/database';
import { readStoredValue } from '../../src/services/database/storedValues';
import { LAST_SYNCED_AT } from '../../src/services/sync/syncValues';
import { buildCardFrame } from '../fakes/buildCardFrame';
import { deviceLog, postJson } from '../fakes/createFakePlatform';
import { setFontScale } from '../fakes/fakeFontScale';
import { getLastAuthorization } from '../fakes/fakeNetwork';
import { updateFakeSettings, type FakeSettings } from '../fakes/fakeSettings';
import {
  EMPTY_SCENE,
  setCameraScene,
  waitForFrames,
  type CameraScene,
} from '../fakes/FakeTextReader';
import type { PersistentDatabase } from '../fakes/persistentDatabase';
import { sqlFault, type SqlFault } from '../fakes/sqlFaults';

export const CATALOGUE_FAULTS = ['none', '429', '500', 'delay'] as const;
export type CatalogueFault = (typeof CATALOGUE_FAULTS)[number];

export interface CardSelector {
  name: string;
  setCode?: string;
  collectorNumber?: string;
  /** Hides the collector line, so that the printing must be guessed. */
  isFooterHidden?: boolean;
}

/** Drives the fakes. The control panel and the browser tests use it. */
export interface PreviewController {
  /** Holds a card of the downloaded catalogue in view until the scene changes. Throws when none matches. */
  showCard(selector: CardSelector): void;
  showFrames(frames: TextFrame[]): void;
  clearCamera(): void;
  failCamera(): void;
  waitForFrames(frameCount: number): Promise<void>;
  updateSettings(changes: Partial<FakeSettings>): void;
  setCatalogueFault(mode: CatalogueFault): Promise<void>;
  setFontScale(scale: number): void;
  setSqlFault(fault: SqlFault | null): void;
  /** Whether the catalogue download and the account's first pull have completed. */
  isLoaded(): Promise<boolean>;
  waitUntilSaved(): Promise<void>;
  getDeviceLog(): typeof deviceLog;
}

declare global {
  interface Window {
    preview: PreviewController;
  }
}

function buildCardScene(connection: SqlJsDatabase, selector: CardSelector): CameraScene {
  const [result] = connection.exec(
    `SELECT faces ->> '$[0].name', faces ->> '$[0].typeLine', set_code, collector_number, language,
            coalesce(artist, ''), coalesce(image_url, '')
     FROM cards JOIN printings USING (oracle_id)
     WHERE (normalized_name = ?1 OR normalized_name GLOB ?1 || ' *')
       AND set_code = coalesce(?2, set_code) AND collector_number = coalesce(?3, collector_number)
     ORDER BY normalized_name, is_regular DESC, released_at DESC LIMIT 1`,
    [
      normalizeName(selector.name),
      selector.setCode?.toLowerCase() ?? null,
      selector.collectorNumber ?? null,
    ],
  );
  if (!result) {
    throw new Error(`The downloaded catalogue has no printing for ${JSON.stringify(selector)}`);
  }
  const [
    title = '',
    typeLine = '',
    setCode = '',
    collectorNumber = '',
    language = '',
    artist = '',
    imageUrl,
  ] = result.values.flat().map(String);
  const footer = selector.isFooterHidden
    ? undefined
    : { setCode, collectorNumber, language, artist };
  return { frames: [buildCardFrame({ title, typeLine, footer })], imageUrl };
}

async function isLoaded(database: PersistentDatabase): Promise<boolean> {
  const { reader } = new Database(database.driver, Date.now);
  const { fetchedAt } = await readStoredValue(reader, CATALOGUE_CURSOR);
  return fetchedAt !== null && (await readStoredValue(reader, LAST_SYNCED_AT)) !== null;
}

export function createPreviewController(
  apiBaseUrl: string,
  database: PersistentDatabase,
): PreviewController {
  return {
    showCard: selector => setCameraScene(buildCardScene(database.connection, selector)),
    showFrames: frames => setCameraScene({ frames }),
    clearCamera: () => setCameraScene(EMPTY_SCENE),
    failCamera: () => setCameraScene({ ...EMPTY_SCENE, hasError: true }),
    waitForFrames,
    updateSettings: updateFakeSettings,
    async setCatalogueFault(mode) {
      const response = await postJson(
        `${apiBaseUrl}/dev/catalogue-fault`,
        { mode },
        { Authorization: getLastAuthorization() },
      );
      if (!response.ok) {
        throw new Error(
          `The catalogue fault switch needs a signed-in user (status ${response.status})`,
        );
      }
    },
    setFontScale,
    setSqlFault: sqlFault.setState,
    isLoaded: () => isLoaded(database),
    waitUntilSaved: database.waitUntilSaved,
    getDeviceLog: () => deviceLog,
  };
}

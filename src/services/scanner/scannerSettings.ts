import type { Condition } from '../../domain/types/collection';
import type { ScanMode } from '../database/schema/scanner';
import { accountValues } from '../database/schema/storedValues';
import type { StoredValue } from '../database/storedValues';

export interface ScannerSettings {
  mode: ScanMode;
  setCodeFilter: string | null;
  isFoil: boolean;
  condition: Condition;
  locationId: string | null;
}

export const SCANNER_SETTINGS: StoredValue<ScannerSettings> = {
  table: accountValues,
  key: 'scannerSettings',
  defaultValue: {
    mode: 'collection',
    setCodeFilter: null,
    isFoil: false,
    condition: 'NM',
    locationId: null,
  },
};

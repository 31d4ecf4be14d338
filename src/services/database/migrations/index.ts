import { createCatalogue } from './createCatalogue';
import { createDerivedEntries } from './createDerivedEntries';
import { createImports } from './createImports';
import { createOwnedEntries } from './createOwnedEntries';
import { createOutbox } from './createOutbox';
import { createScanner } from './createScanner';
import { createStoredValues } from './createStoredValues';
import { createUserData } from './createUserData';
import { createValuation } from './createValuation';
import { splitOutboxColumns } from './splitOutboxColumns';

/**
 * Each migration is a list of single statements. `PRAGMA user_version` holds the number applied,
 * so a released migration is never edited or reordered: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  createStoredValues,
  createCatalogue,
  createUserData,
  createOutbox,
  createOwnedEntries,
  createImports,
  createScanner,
  createValuation,
  splitOutboxColumns,
  createDerivedEntries,
];

import type { UseQueryResult } from '@tanstack/react-query';
import type { SetPrinting } from '../domain/sets/setPrintings';
import type { SetProgress } from '../domain/sets/setProgress';
import type { CardSet } from '../domain/types/catalogue';
import { getSet } from '../services/catalogue/printingQueries';
import { cards, printings, sets } from '../services/database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../services/database/schema/ownedEntries';
import {
  getSetOwnership,
  listSetPrintings,
  listSetProgress,
  type SetOwnership,
} from '../services/sets/setQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

interface SetContents {
  set: CardSet | null;
  printings: SetPrinting[];
}

export function useSetProgressList(): UseQueryResult<SetProgress[]> {
  return useDatabaseQuery({
    queryKey: ['setProgressList'],
    tables: [sets, ...OWNED_ENTRY_SOURCE_TABLES],
    queryFn: listSetProgress,
  });
}

/** Reads only the catalogue, so that an edit never reloads a large set. */
export function useSetContents(setCode: string): UseQueryResult<SetContents> {
  return useDatabaseQuery({
    queryKey: ['setContents', setCode],
    tables: [sets, printings, cards],
    queryFn: async db => ({
      set: await getSet(db, setCode),
      printings: await listSetPrintings(db, setCode),
    }),
  });
}

export function useSetOwnership(setCode: string): UseQueryResult<SetOwnership> {
  return useDatabaseQuery({
    queryKey: ['setOwnership', setCode],
    tables: OWNED_ENTRY_SOURCE_TABLES,
    queryFn: db => getSetOwnership(db, setCode),
  });
}

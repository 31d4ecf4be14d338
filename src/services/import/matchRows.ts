import groupBy from 'lodash-es/groupBy';
import { forEachBatch } from '../../domain/import/batches';
import { buildImportRow, enforceQuantityLimits } from '../../domain/import/importRows';
import {
  buildQuery,
  listCollectorNumbers,
  matchByIdentifier,
  matchByName,
  type PrintingQuery,
} from '../../domain/import/matchPrinting';
import { SetResolver } from '../../domain/import/SetResolver';
import type {
  CandidatePrinting,
  ImportRow,
  PrintingMatch,
  ProgressCallback,
  SourceRow,
} from '../../domain/import/types';
import type { Queryable } from '../database/database';
import {
  listCandidatesByCardId,
  listCandidatesByNumber,
  listCandidatesByTcgplayerId,
  listSetIdentities,
} from './candidateQueries';
import { NameLookup } from './NameLookup';

type CandidateGetter = (query: PrintingQuery) => CandidatePrinting[];

/** What the batches of one file share. */
interface MatchContext {
  setResolver: SetResolver;
  nameLookup: NameLookup;
  printingsById: Map<string, CandidatePrinting>;
}

/** Adds the printings that `queries` name by id and that `printingsById` lacks. */
async function loadByCardId(
  db: Queryable,
  queries: PrintingQuery[],
  printingsById: MatchContext['printingsById'],
): Promise<void> {
  const cardIds = queries
    .map(query => query.reference.cardId)
    .filter(cardId => cardId !== '' && !printingsById.has(cardId));
  for (const printing of await listCandidatesByCardId(db, cardIds)) {
    printingsById.set(printing.cardId, printing);
  }
}

async function loadByTcgplayerId(
  db: Queryable,
  queries: PrintingQuery[],
): Promise<CandidateGetter> {
  const ids = queries.map(query => Number(query.reference.tcgplayerId)).filter(id => id > 0);
  const printingsById = groupBy(await listCandidatesByTcgplayerId(db, ids), 'tcgplayerId');
  return query => printingsById[Number(query.reference.tcgplayerId)] ?? [];
}

function listNumberPairs(query: PrintingQuery): [string, string][] {
  const numbers = listCollectorNumbers(query);
  return query.setCodes.flatMap(setCode =>
    numbers.map<[string, string]>(number => [setCode, number]),
  );
}

async function loadByNumber(db: Queryable, queries: PrintingQuery[]): Promise<CandidateGetter> {
  const printings = await listCandidatesByNumber(db, queries.flatMap(listNumberPairs));
  const printingsByNumber = new Map(
    printings.map(printing => [
      `${printing.setCode}/${printing.collectorNumber.toLowerCase()}`,
      printing,
    ]),
  );
  return query =>
    listNumberPairs(query).flatMap(pair => printingsByNumber.get(pair.join('/')) ?? []);
}

/** Matches by id, then by set and number, then by set and name, then by name. */
async function matchBatch(
  db: Queryable,
  queries: PrintingQuery[],
  { setResolver, nameLookup, printingsById }: MatchContext,
): Promise<(PrintingMatch | null)[]> {
  const matches = new Map<PrintingQuery, PrintingMatch>();
  let pendingQueries = queries;
  const matchPending = (findMatch: (query: PrintingQuery) => PrintingMatch | null): void => {
    pendingQueries = pendingQueries.filter(query => {
      const match = findMatch(query);
      if (match) {
        matches.set(query, match);
      }
      return !match;
    });
  };

  await loadByCardId(db, pendingQueries, printingsById);
  matchPending(query => {
    const printing = printingsById.get(query.reference.cardId);
    return printing ? { printing, isCertain: true } : null;
  });

  const getByTcgplayerId = await loadByTcgplayerId(db, pendingQueries);
  matchPending(query => matchByIdentifier(query, getByTcgplayerId(query)));

  const getByNumber = await loadByNumber(db, pendingQueries);
  matchPending(query => matchByIdentifier(query, getByNumber(query)));

  await nameLookup.loadNames(pendingQueries.map(query => query.reference.name));
  matchPending(query =>
    matchByName(query, nameLookup.getCandidateGroups(query.reference.name), setResolver),
  );

  // The name is unknown, which casts doubt on the number unless the card is in another language.
  matchPending(query => {
    const [printing] = [...getByTcgplayerId(query), ...getByNumber(query)];
    return printing ? { printing, isCertain: query.isTranslated } : null;
  });
  return queries.map(query => matches.get(query) ?? null);
}

export async function matchRows(
  db: Queryable,
  sourceRows: readonly SourceRow[],
  onProgress: ProgressCallback,
): Promise<ImportRow[]> {
  const setResolver = new SetResolver(await listSetIdentities(db));
  const context: MatchContext = {
    setResolver,
    nameLookup: new NameLookup(db),
    printingsById: new Map(),
  };
  const rows: ImportRow[] = [];
  await forEachBatch(sourceRows, onProgress, async batch => {
    const queries = batch.map(row => buildQuery(row, setResolver));
    const matches = await matchBatch(db, queries, context);
    batch.forEach((row, index) =>
      rows.push(buildImportRow(row, matches[index] ?? null, rows.length)),
    );
  });
  return enforceQuantityLimits(rows);
}

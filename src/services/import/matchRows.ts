import flatMap from 'lodash-es/flatMap';
import groupBy from 'lodash-es/groupBy';
import { forEachBatch } from '../../domain/import/batches';
import { buildImportRow, enforceQuantityLimits } from '../../domain/import/importRows';
import {
  buildQuery,
  listCollectorNumbers,
  matchByIdentifier,
  type PrintingQuery,
} from '../../domain/import/matchPrinting';
import { SetResolver } from '../../domain/import/SetResolver';
import type {
  CandidatePrinting,
  CardReference,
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
  type NumberPair,
} from './candidateQueries';
import { NameLookup } from './NameLookup';

type CandidateGetter = (query: PrintingQuery) => CandidatePrinting[];

/** Adds the printings that `rows` name by id and that `printingsById` lacks. */
async function loadByCardId(
  db: Queryable,
  rows: SourceRow[],
  printingsById: Map<string, CandidatePrinting>,
): Promise<void> {
  const cardIds = rows
    .map(row => row.reference.cardId)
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

function listNumberPairs(query: PrintingQuery): NumberPair[] {
  const numbers = listCollectorNumbers(query);
  const pairs: NumberPair[] = [];
  for (const setCode of query.setCodes) {
    for (const number of numbers) {
      pairs.push([setCode, number]);
    }
  }
  return pairs;
}

async function loadByNumber(db: Queryable, queries: PrintingQuery[]): Promise<CandidateGetter> {
  const printingsByNumber = new Map<string, CandidatePrinting>();
  for (const printing of await listCandidatesByNumber(db, flatMap(queries, listNumberPairs))) {
    printingsByNumber.set(
      `${printing.setCode}/${printing.collectorNumber.toLowerCase()}`,
      printing,
    );
  }
  return query =>
    listNumberPairs(query)
      .map(pair => printingsByNumber.get(`${pair[0]}/${pair[1]}`))
      .filter(printing => printing !== undefined);
}

/** Matches by TCGplayer's id, then by set and number, then by set and name, then by name. */
async function matchQueries(
  db: Queryable,
  queries: PrintingQuery[],
  nameLookup: NameLookup,
): Promise<Map<CardReference, PrintingMatch>> {
  const matches = new Map<CardReference, PrintingMatch>();
  let pendingQueries = queries;
  const matchPending = (findMatch: (query: PrintingQuery) => PrintingMatch | null): void => {
    pendingQueries = pendingQueries.filter(query => {
      const match = findMatch(query);
      if (match) {
        matches.set(query.reference, match);
      }
      return !match;
    });
  };

  const getByTcgplayerId = await loadByTcgplayerId(db, pendingQueries);
  matchPending(query => matchByIdentifier(query, getByTcgplayerId(query)));

  const getByNumber = await loadByNumber(db, pendingQueries);
  matchPending(query => matchByIdentifier(query, getByNumber(query)));

  await nameLookup.loadNames(pendingQueries.map(query => query.reference.name));
  matchPending(query => nameLookup.findMatch(query));

  // The name is unknown, which casts doubt on the number unless the card is in another language.
  matchPending(query => {
    const [printing] = [...getByTcgplayerId(query), ...getByNumber(query)];
    return printing ? { printing, isCertain: query.isTranslated } : null;
  });
  return matches;
}

/** Matches each row by its printing's id, or else by its other columns. */
export async function matchRows(
  db: Queryable,
  sourceRows: readonly SourceRow[],
  onProgress: ProgressCallback,
): Promise<ImportRow[]> {
  const setResolver = new SetResolver(await listSetIdentities(db));
  const nameLookup = new NameLookup(db, setResolver);
  const printingsById = new Map<string, CandidatePrinting>();
  const rows: ImportRow[] = [];
  await forEachBatch(sourceRows, onProgress, async batch => {
    await loadByCardId(db, batch, printingsById);
    const queries = batch
      .filter(row => !printingsById.has(row.reference.cardId))
      .map(row => buildQuery(row, setResolver));
    const matches = await matchQueries(db, queries, nameLookup);
    for (const row of batch) {
      const printing = printingsById.get(row.reference.cardId);
      const match = printing ? { printing, isCertain: true } : matches.get(row.reference);
      rows.push(buildImportRow(row, match ?? null, rows.length));
    }
  });
  return enforceQuantityLimits(rows);
}

import { and, between, desc, or, sql, type SQL } from 'drizzle-orm';
import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import { normalizeName } from '../../domain/normalizeName';
import { analyzeTypoQuery, getTypoCount } from '../../domain/typoMatching';
import type { Card } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { cards, printings } from '../database/schema/catalogue';
import { listPrintingOptions, type PrintingOption } from './printingQueries';

export const MAX_QUERY_LENGTH = 160;
const MAX_CARD_COUNT = 20;
/** The number of cards whose edit distance is computed in JavaScript. */
const TYPO_CANDIDATE_COUNT = 60;

export interface CardSearchResult {
  card: Card;
  /** Every printing of the card, newest first. Never empty. */
  printings: PrintingOption[];
}

/** Columns of the covering index `cards_by_search_text`, which spares reading the wide rows. */
const matchColumns = {
  rowId: sql<number>`rowid`,
  searchText: cards.searchText,
};

interface Match {
  rowId: number;
  searchText: string;
}

function buildContainsSql(text: string): SQL {
  return sql`(instr(${cards.searchText}, ${text}) > 0)`;
}

/** `instr` is several times slower with a leading space, so most rows are rejected without it. */
function buildPrefilteredContainsSql(text: string): SQL {
  return sql`(${buildContainsSql(text.trimStart())} AND ${buildContainsSql(text)})`;
}

/** A range of the index. The card's name is the first title, and U+FFFF sorts after any letter. */
function buildNamePrefixSql(query: string): SQL {
  return sql`(${between(cards.searchText, `| ${query}`, `| ${query}\uffff`)})`;
}

/**
 * Finds cards with a word that starts with each word of `query`: whole titles first, then names
 * that start with it, then the most reprinted. A single letter matches only the start of a name.
 */
function findWordMatches(db: Queryable, query: string): Promise<Match[]> {
  const longestWordsFirst = sortBy(query.split(' '), word => -word.length);
  const wordFilters = longestWordsFirst.map(word => buildPrefilteredContainsSql(` ${word}`));
  return db
    .select(matchColumns)
    .from(cards)
    .where(query.length === 1 ? buildNamePrefixSql(query) : and(...wordFilters))
    .orderBy(
      desc(buildContainsSql(`| ${query} |`)),
      desc(cards.isPlayable),
      desc(buildNamePrefixSql(query)),
      desc(cards.printingCount),
      cards.searchText,
    )
    .limit(MAX_CARD_COUNT);
}

async function findTypoMatches(db: Queryable, query: string): Promise<Match[]> {
  const typoQuery = analyzeTypoQuery(query);
  if (!typoQuery) {
    return [];
  }
  const candidates = await db
    .select(matchColumns)
    .from(cards)
    .where(or(...typoQuery.segments.map(buildPrefilteredContainsSql)))
    .orderBy(
      desc(sql.join(typoQuery.fragments.map(buildContainsSql), sql` + `)),
      desc(cards.printingCount),
    )
    .limit(TYPO_CANDIDATE_COUNT);
  const matches = candidates
    .map(match => ({ ...match, typoCount: getTypoCount(typoQuery, match.searchText) }))
    .filter(match => match.typoCount <= typoQuery.maxTypoCount);
  return sortBy(matches, match => match.typoCount).slice(0, MAX_CARD_COUNT);
}

async function loadResults(db: Queryable, rowIds: number[]): Promise<CardSearchResult[]> {
  const rows = await db
    .select({ rowId: matchColumns.rowId, card: cards })
    .from(cards)
    .where(buildInListSql(matchColumns.rowId, rowIds));
  const oracleIds = rows.map(row => row.card.oracleId);
  const options = await listPrintingOptions(db, buildInListSql(printings.oracleId, oracleIds));
  const optionsByCard = groupBy(options, option => option.oracleId);
  return sortBy(rows, [row => !row.card.isPlayable, row => rowIds.indexOf(row.rowId)])
    .map(({ card }) => ({ card, printings: optionsByCard[card.oracleId] ?? [] }))
    .filter(result => result.printings.length > 0);
}

/**
 * Searches names, face names and alternative titles on the device. Playable cards come before
 * tokens. When nothing matches as typed, the cards within a few typos are returned.
 */
export async function searchCards(db: Queryable, text: string): Promise<CardSearchResult[]> {
  const query = normalizeName(text).slice(0, MAX_QUERY_LENGTH).trim();
  if (!query) {
    return [];
  }
  const matches = await findWordMatches(db, query);
  if (matches.length === 0) {
    matches.push(...(await findTypoMatches(db, query)));
  }
  return loadResults(
    db,
    matches.map(match => match.rowId),
  );
}

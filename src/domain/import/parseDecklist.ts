import sumBy from 'lodash-es/sumBy';
import { COMMANDER_DECK_SIZE } from '../decks/commanderRules';
import { MAX_SIDEBOARD_SIZE, MIN_MAIN_DECK_SIZE } from '../decks/deckRules';
import { normalizeName } from '../normalizeName';
import { assignBoard, parseDeckLine, type Board, type ParsedDeckLine } from './parseDeckLine';
import { createSetAside } from './sourceRows';
import type { ParsedFile, SourceRow } from './types';
import { indexSpellings, toVocabularyKey } from './vocabulary';

const BOARD_HEADINGS = indexSpellings<Board>({
  commander: 'commander commanders',
  companion: 'companion',
  main: 'deck main mainboard maindeck',
  side: 'sideboard side sb',
  maybeboard: 'maybeboard considering',
});
const CARD_TYPE_PATTERN =
  /^(creature|artifact|enchantment|instant|land|planeswalker|battle|spell|token|other)s?$|^sorcer(y|ies)$|^about$/;
const HEADING_PUNCTUATION_PATTERN = /^\[[^\]]*\]$|^\D.*:$/;
const COMMENT_PATTERN = /^(\/\/|#)/;
const DECK_NAME_PATTERN = /^(?:\/\/\s*name\s*:|name:?\s)\s*(.+?)(?: from \S+\.\w+)?$/i;
const MAX_COMMANDER_COUNT = 2;

const REPEATED_COMPANION = createSetAside(
  'The companion is in the sideboard too, and counts once.',
);
const HEADING = createSetAside('Read as a heading, not a card.');

type Token =
  | { type: 'blank' | 'comment' | 'category' }
  | { type: 'board'; board: Board }
  | { type: 'deckName'; deckName: string }
  | ({ type: 'card' } & ParsedDeckLine);

function tokenizeLine(line: string, index: number, lines: string[]): Token {
  if (/^[-=_*`]*$/.test(line)) {
    return { type: 'blank' };
  }
  const isComment = COMMENT_PATTERN.test(line);
  const isMetadata = isComment || line.includes(':') || /^about$/i.test(lines[index - 1] ?? '');
  const deckName = isMetadata && DECK_NAME_PATTERN.exec(line)?.[1];
  if (deckName) {
    return { type: 'deckName', deckName };
  }
  const headingKey = /^\d/.test(line) ? '' : toVocabularyKey(line.replace(/[#\d]|cards?/gi, ''));
  const board = BOARD_HEADINGS.get(headingKey);
  if (board) {
    return { type: 'board', board };
  }
  if (isComment) {
    return { type: 'comment' };
  }
  if (CARD_TYPE_PATTERN.test(headingKey) || HEADING_PUNCTUATION_PATTERN.test(line)) {
    return { type: 'category' };
  }
  return { type: 'card', ...parseDeckLine(line, index + 1) };
}

/**
 * Finds user-named headings such as "Sacrifice", which may also be card names: lines without a
 * count that each start a block of counted lines. A single one among no other headings is a card.
 */
function findCustomHeadings(tokens: Token[]): Set<Token> {
  const candidates = tokens.filter((token, index) => {
    const nextToken = tokens[index + 1];
    return (
      token.type === 'card' &&
      token.row.quantity === null &&
      token.row.reference.setCode === '' &&
      (tokens[index - 1]?.type ?? 'blank') === 'blank' &&
      nextToken?.type === 'card' &&
      nextToken.row.quantity !== null
    );
  });
  const hasCategories = candidates.length > 1 || tokens.some(token => token.type === 'category');
  return new Set(hasCategories ? candidates : []);
}

function countCopies(rows: SourceRow[]): number {
  return sumBy(rows, row => row.quantity ?? 0);
}

/** Assigns boards in a list that marks none, where `blocks` are the runs between blank lines. */
function inferBoards(blocks: SourceRow[][]): void {
  const [firstBlock = [], secondBlock = []] = blocks;
  const totalCount = countCopies(blocks.flat());
  if (blocks.length === 2) {
    if (totalCount === COMMANDER_DECK_SIZE && countCopies(firstBlock) <= MAX_COMMANDER_COUNT) {
      firstBlock.forEach(row => assignBoard(row, 'commander'));
    } else if (totalCount > 0 && countCopies(secondBlock) <= countCopies(firstBlock)) {
      secondBlock.forEach(row => assignBoard(row, 'side'));
    }
  } else if (totalCount <= MIN_MAIN_DECK_SIZE + MAX_SIDEBOARD_SIZE) {
    let mainCount = 0;
    for (const block of blocks) {
      if (mainCount >= MIN_MAIN_DECK_SIZE) {
        block.forEach(row => assignBoard(row, 'side'));
      }
      mainCount += countCopies(block);
    }
  }
}

function excludeRepeatedCompanions(rows: SourceRow[], companions: Set<SourceRow>): void {
  const sideboardNames = rows
    .filter(row => row.section === 'side' && !companions.has(row))
    .map(row => normalizeName(row.reference.name));
  for (const companion of companions) {
    if (sideboardNames.includes(normalizeName(companion.reference.name))) {
      companion.exclusion = REPEATED_COMPANION;
    }
  }
}

/** Returns the board that is in effect after a line that is neither a card nor a board heading. */
function getBoardAfterBreak(board: Board, isCategory: boolean): Board {
  return isCategory || board === 'commander' || board === 'companion' ? 'main' : board;
}

/** Parses a text decklist whose line separator is "\n". */
export function parseDecklist(text: string): ParsedFile {
  const tokens = text
    .split('\n')
    .map(line => line.trim())
    .map(tokenizeLine);
  const customHeadings = findCustomHeadings(tokens);
  const rows: SourceRow[] = [];
  const blocks: SourceRow[][] = [[]];
  const companions = new Set<SourceRow>();
  let deckName: string | null = null;
  let board: Board = 'main';
  let hasBoardCards = false;
  let hasMarkedBoards = customHeadings.size > 0;

  for (const token of tokens) {
    if (token.type === 'deckName') {
      deckName = token.deckName;
    } else if (token.type === 'board') {
      board = token.board;
      hasBoardCards = false;
    } else if (token.type === 'card' && !customHeadings.has(token)) {
      const rowBoard = token.board ?? board;
      assignBoard(token.row, rowBoard);
      rows.push(token.row);
      hasBoardCards = true;
      hasMarkedBoards ||= rowBoard === 'side' || rowBoard === 'commander';
      if (rowBoard === 'companion') {
        companions.add(token.row);
      } else if (rowBoard === 'main') {
        blocks.at(-1)?.push(token.row);
      }
    } else {
      if (token.type === 'card') {
        rows.push({ ...token.row, section: 'main', exclusion: HEADING });
      }
      if (hasBoardCards) {
        board = getBoardAfterBreak(board, token.type === 'category' || token.type === 'card');
        hasMarkedBoards ||= token.type !== 'blank';
      }
      if (token.type === 'blank') {
        blocks.push([]);
      }
    }
  }

  if (!hasMarkedBoards) {
    inferBoards(blocks.filter(block => countCopies(block) > 0));
  }
  excludeRepeatedCompanions(rows, companions);
  return { rows, deckName, ambiguity: null, notices: [] };
}

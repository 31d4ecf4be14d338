import type { DeckSection } from '../types/deck';
import { createSetAside, createSourceRow, ZERO_QUANTITY } from './sourceRows';
import type { SourceRow } from './types';

/** A part of a decklist as the file marks it. */
export type Board = DeckSection | 'companion' | 'maybeboard';

export interface ParsedDeckLine {
  row: SourceRow;
  /** The board that the line itself names, which overrides the heading above it. */
  board: Board | null;
}

const MAYBEBOARD = createSetAside('In the maybeboard.');

export function assignBoard(row: SourceRow, board: Board): void {
  if (board === 'maybeboard') {
    row.section = 'main';
    row.exclusion = MAYBEBOARD;
  } else {
    row.section = board === 'companion' ? 'side' : board;
  }
}

function findBoard(markers: string): Board | null {
  if (/[[,]\s*commander\s*[{,\]]|#\s*!commander\s*($|[#!])|\*cmdr\*/i.test(markers)) {
    return 'commander';
  }
  if (/^sb:|[[,]\s*sideboard\s*[{,\]]/i.test(markers)) {
    return 'side';
  }
  return /\[(\s*maybeboard|[^,]*\{nodeck\})/i.test(markers) ? 'maybeboard' : null;
}

/** Parses a card line of any supported syntax, such as "SB: 2x Opt (ELD) 59 *F* [Draw] #tag". */
export function parseDeckLine(sourceText: string, lineNumber: number): ParsedDeckLine {
  const row = createSourceRow(lineNumber, sourceText);
  const { reference } = row;
  let remainder = sourceText.replace(/\s+/g, ' ');
  const extract = (pattern: RegExp): (string | undefined)[] => {
    const [match, ...groups] = pattern.exec(remainder) ?? [];
    remainder = match ? remainder.replace(match, ' ').trim() : remainder;
    return groups;
  };

  const [prefix = ''] = extract(/^(sb:)|^[-•*] /i);
  const [leadingCount] = extract(/^x?(\d{1,9}) ?[x×]? /i);
  const [leadingSet, leadingNumber] = extract(/^\[(\w*)(?:[#:]([^\]]+))?\]/);
  extract(/\^[^^]*\^/);
  const [tags = ''] = extract(/ (#(?!\d).*)$/);
  const [categories = ''] = extract(/(\[[^\]]*\])/);
  const [commanderMarker = ''] = extract(/(\*cmdr\*)/i);
  const [finishMarker] = extract(/[*(](f|e|foil|etched)[*)]/i);
  extract(/<[^>]*>/);
  const [trailingCount] = leadingCount ? [] : extract(/ [x×] ?(\d{1,9})$/i);
  // A capitalized word in parentheses belongs to the name: "Hazmat Suit (Used)".
  const [setCode, collectorNumber] = extract(
    / \((?![A-Z][a-z]{3,}\))([\w-]{2,10})\)(?: #?(\S+))?$/,
  );

  const count = leadingCount ?? trailingCount;
  row.quantity = count ? Number(count) : null;
  row.exclusion = row.quantity === 0 ? ZERO_QUANTITY : null;
  reference.name = remainder;
  reference.setCode = setCode ?? leadingSet ?? /^\[([A-Z\d]{2,5})\]$/.exec(categories)?.[1] ?? '';
  reference.collectorNumber = collectorNumber ?? leadingNumber ?? '';
  if (finishMarker) {
    reference.finish = /^e/i.test(finishMarker) ? 'etched' : 'foil';
  }
  return { row, board: findBoard(prefix + categories + commanderMarker + tags) };
}

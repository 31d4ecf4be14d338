import { COMMANDER_DECK_SIZE } from '../../domain/decks/commanderRules';
import { canBeCommander, isValidCommanderPair } from '../../domain/decks/commanders';
import { sumQuantities } from '../../domain/decks/deckLine';
import { isIncluded, replaceRows } from '../../domain/import/importRows';
import type { ImportRow } from '../../domain/import/types';
import { getCard } from '../catalogue/printingQueries';
import type { Queryable } from '../database/database';

/** Returns the one or two leading rows that can command a deck together. */
async function findLeadingCommanders(db: Queryable, rows: ImportRow[]): Promise<ImportRow[]> {
  const [first, second] = await Promise.all(
    rows
      .slice(0, 2)
      .map(row =>
        isIncluded(row) && row.quantity === 1 ? getCard(db, row.printing.oracleId) : null,
      ),
  );
  if (first && second && isValidCommanderPair(first, second)) {
    return rows.slice(0, 2);
  }
  return first && canBeCommander(first) ? rows.slice(0, 1) : [];
}

/**
 * Finds the commander of a 100-card list that marks none: Moxfield writes it on the first line, and
 * Magic Online as the sideboard.
 */
export async function inferCommanders(db: Queryable, rows: ImportRow[]): Promise<ImportRow[]> {
  if (rows.some(row => row.section === 'commander')) {
    return rows;
  }
  const deckRows = rows.filter(row => row.exclusion?.kind !== 'setAside');
  const mainRows = deckRows.filter(row => row.section === 'main');
  const sideRows = deckRows.filter(row => row.section === 'side');
  const mainCount = sumQuantities(mainRows);
  const commanders = await findLeadingCommanders(
    db,
    mainCount === COMMANDER_DECK_SIZE ? mainRows : sideRows,
  );
  if (mainCount !== COMMANDER_DECK_SIZE && mainCount + commanders.length !== COMMANDER_DECK_SIZE) {
    return rows;
  }
  return replaceRows(
    rows,
    commanders.map(row => ({ ...row, section: 'commander' })),
  );
}

import capitalize from 'lodash-es/capitalize';
import { CARD_TYPE_FLAGS } from '../schema/ownedEntries';

// The trailing space restricts a match to a whole word, so that "Land" does not match "Lander".
const TYPE_FLAGS = Object.entries(CARD_TYPE_FLAGS)
  .map(([type, flag]) => `iif(instr(type_line || ' ', '${capitalize(type)} '), ${flag}, 0)`)
  .join(' + ');

function buildUnitPrice(printingAlias: string): string {
  return `CASE finish WHEN 'nonfoil' THEN ${printingAlias}.nonfoil_cents
    WHEN 'foil' THEN ${printingAlias}.foil_cents ELSE ${printingAlias}.etched_cents END`;
}

/** Builds the statement that derives rows from the entries that match `condition`. */
function buildInsert(condition: string): string {
  return `INSERT INTO owned_entries (
      entry_id, card_id, finish, location_id, quantity, is_printing_certain, added_at, unit_price_cents,
      oracle_id, set_code, collector_sort_key, rarity, normalized_name, colors, type_flags
    )
    SELECT
      id, entries.card_id, finish, location_id, quantity, is_printing_certain, added_at, ${buildUnitPrice('printings')},
      printings.oracle_id, set_code, collector_sort_key, rarity, normalized_name, colors, ${TYPE_FLAGS}
    FROM entries
    LEFT JOIN printings ON printings.card_id = entries.card_id
    LEFT JOIN cards ON cards.oracle_id = printings.oracle_id
    WHERE ${condition} AND quantity > 0;`;
}

/**
 * Builds the statement that adds the `owned_entries` rows that match `condition` to the totals.
 * An insert trigger on `owned_entries` would make SQLite create a temporary table for each entry.
 */
function buildTotalsAddition(condition: string): string {
  return `INSERT INTO location_totals
    SELECT coalesce(location_id, ''), 1, quantity, iif(unit_price_cents IS NULL, quantity, 0), line_value_cents
    FROM owned_entries WHERE ${condition}
    ON CONFLICT DO UPDATE SET
      entry_count = entry_count + 1,
      copy_count = copy_count + excluded.copy_count,
      unpriced_copy_count = unpriced_copy_count + excluded.unpriced_copy_count,
      value_cents = value_cents + excluded.value_cents;`;
}

const INSERT_NEW_ENTRY = `${buildInsert('entries.rowid = NEW.rowid')}
  ${buildTotalsAddition('rowid = last_insert_rowid() AND NEW.quantity > 0')}`;

const DELETE_OLD_ENTRY =
  'DELETE FROM owned_entries WHERE card_id = OLD.card_id AND entry_id = OLD.id;';

function buildPrintingRefresh(row: 'OLD' | 'NEW'): string {
  return `DELETE FROM owned_entries WHERE card_id = ${row}.card_id;
    ${buildInsert(`entries.card_id = ${row}.card_id`)}
    ${buildTotalsAddition(`card_id = ${row}.card_id`)}`;
}

function buildCardRefresh(row: 'OLD' | 'NEW'): string {
  return `UPDATE owned_entries SET (normalized_name, colors, type_flags) =
      (SELECT normalized_name, colors, ${TYPE_FLAGS}
        FROM (SELECT 1) LEFT JOIN cards ON oracle_id = ${row}.oracle_id)
    WHERE oracle_id = ${row}.oracle_id;`;
}

// This never inserts a row, so sign-out can empty the tables in any order.
const SUBTRACT_FROM_TOTALS = `UPDATE location_totals SET
    entry_count = entry_count - 1,
    copy_count = copy_count - OLD.quantity,
    unpriced_copy_count = unpriced_copy_count - iif(OLD.unit_price_cents IS NULL, OLD.quantity, 0),
    value_cents = value_cents - OLD.line_value_cents
  WHERE location_key = coalesce(OLD.location_id, '');`;

export const createOwnedEntries = [
  `CREATE TABLE owned_entries (
    quantity INTEGER NOT NULL,
    unit_price_cents INTEGER,
    line_value_cents INTEGER GENERATED ALWAYS AS (quantity * coalesce(unit_price_cents, 0)) STORED,
    added_at INTEGER NOT NULL,
    is_printing_certain INTEGER NOT NULL,
    finish TEXT NOT NULL,
    rarity TEXT,
    colors TEXT,
    set_code TEXT,
    type_flags INTEGER NOT NULL,
    normalized_name TEXT,
    collector_sort_key TEXT,
    location_id TEXT,
    entry_id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    oracle_id TEXT
  )`,
  'CREATE INDEX owned_entries_by_printing ON owned_entries (card_id)',
  'CREATE INDEX owned_entries_by_card ON owned_entries (oracle_id, quantity)',
  'CREATE INDEX owned_entries_by_value ON owned_entries (line_value_cents)',
  'CREATE INDEX owned_entries_by_name ON owned_entries (normalized_name)',
  'CREATE INDEX owned_entries_by_date ON owned_entries (added_at)',
  'CREATE INDEX owned_entries_by_set ON owned_entries (set_code, collector_sort_key, card_id)',
  `CREATE TABLE location_totals (
    location_key TEXT PRIMARY KEY,
    entry_count INTEGER NOT NULL,
    copy_count INTEGER NOT NULL,
    unpriced_copy_count INTEGER NOT NULL,
    value_cents INTEGER NOT NULL
  ) WITHOUT ROWID`,

  // INSERT OR REPLACE fires no delete trigger, so every insert trigger also removes the old rows.
  // A read of `owned_entries` before the insert would make SQLite create a temporary table each time.
  `CREATE TRIGGER entry_inserted AFTER INSERT ON entries BEGIN
    ${INSERT_NEW_ENTRY}
    DELETE FROM owned_entries WHERE card_id = NEW.card_id AND entry_id = NEW.id
      AND (NEW.quantity = 0 OR rowid <> last_insert_rowid());
  END`,
  // The id determines the printing, finish and location, so an update never changes them.
  `CREATE TRIGGER entry_updated AFTER UPDATE ON entries
  WHEN OLD.quantity > 0 AND NEW.quantity > 0 BEGIN
    UPDATE owned_entries
    SET quantity = NEW.quantity, is_printing_certain = NEW.is_printing_certain, added_at = NEW.added_at
    WHERE card_id = NEW.card_id AND entry_id = NEW.id;
  END`,
  `CREATE TRIGGER entry_restored AFTER UPDATE ON entries WHEN OLD.quantity = 0
  BEGIN ${INSERT_NEW_ENTRY} END`,
  `CREATE TRIGGER entry_emptied AFTER UPDATE ON entries WHEN NEW.quantity = 0
  BEGIN ${DELETE_OLD_ENTRY} END`,
  `CREATE TRIGGER entry_deleted AFTER DELETE ON entries BEGIN ${DELETE_OLD_ENTRY} END`,

  `CREATE TRIGGER printing_inserted AFTER INSERT ON printings
  WHEN EXISTS (SELECT 1 FROM owned_entries WHERE card_id = NEW.card_id)
  BEGIN ${buildPrintingRefresh('NEW')} END`,
  `CREATE TRIGGER printing_updated
  AFTER UPDATE OF card_id, oracle_id, set_code, collector_sort_key, rarity ON printings
  WHEN (OLD.card_id, OLD.oracle_id, OLD.set_code, OLD.collector_sort_key, OLD.rarity)
    IS NOT (NEW.card_id, NEW.oracle_id, NEW.set_code, NEW.collector_sort_key, NEW.rarity)
  BEGIN ${buildPrintingRefresh('OLD')} ${buildPrintingRefresh('NEW')} END`,
  `CREATE TRIGGER printing_repriced
  AFTER UPDATE OF nonfoil_cents, foil_cents, etched_cents ON printings
  WHEN EXISTS (SELECT 1 FROM owned_entries WHERE card_id = NEW.card_id) BEGIN
    UPDATE owned_entries SET unit_price_cents = ${buildUnitPrice('NEW')}
    WHERE card_id = NEW.card_id AND unit_price_cents IS NOT ${buildUnitPrice('NEW')};
  END`,
  `CREATE TRIGGER printing_deleted AFTER DELETE ON printings BEGIN ${buildPrintingRefresh('OLD')} END`,

  `CREATE TRIGGER card_inserted AFTER INSERT ON cards BEGIN ${buildCardRefresh('NEW')} END`,
  `CREATE TRIGGER card_updated AFTER UPDATE OF normalized_name, colors, type_line ON cards
  BEGIN ${buildCardRefresh('NEW')} END`,
  `CREATE TRIGGER card_deleted AFTER DELETE ON cards BEGIN ${buildCardRefresh('OLD')} END`,

  `CREATE TRIGGER owned_entry_updated AFTER UPDATE OF quantity, unit_price_cents ON owned_entries
  BEGIN
    UPDATE location_totals SET
      copy_count = copy_count + NEW.quantity - OLD.quantity,
      unpriced_copy_count = unpriced_copy_count
        + iif(NEW.unit_price_cents IS NULL, NEW.quantity, 0)
        - iif(OLD.unit_price_cents IS NULL, OLD.quantity, 0),
      value_cents = value_cents + NEW.line_value_cents - OLD.line_value_cents
    WHERE location_key = coalesce(NEW.location_id, '');
  END`,
  `CREATE TRIGGER owned_entry_deleted AFTER DELETE ON owned_entries BEGIN ${SUBTRACT_FROM_TOTALS} END`,
];

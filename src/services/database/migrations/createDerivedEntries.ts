import capitalize from 'lodash-es/capitalize';
import { CARD_TYPE_FLAGS } from '../schema/ownedEntries';

// The trailing space restricts a match to a whole word, so that "Land" does not match "Lander".
const TYPE_FLAGS = Object.entries(CARD_TYPE_FLAGS)
  .map(([type, flag]) => `iif(instr(type_line || ' ', '${capitalize(type)} '), ${flag}, 0)`)
  .join(' + ');

/** Builds the statement that copies the `derived_entries` rows that match `condition`. */
function buildInsert(condition: string): string {
  return `INSERT INTO owned_entries SELECT * FROM derived_entries WHERE ${condition};`;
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

const INSERT_NEW_ENTRY = `${buildInsert('entry_id = NEW.id')}
  ${buildTotalsAddition('rowid = last_insert_rowid() AND NEW.quantity > 0')}`;

function buildPrintingRefresh(row: 'OLD' | 'NEW'): string {
  return `DELETE FROM owned_entries WHERE card_id = ${row}.card_id;
    ${buildInsert(`card_id = ${row}.card_id`)}
    ${buildTotalsAddition(`card_id = ${row}.card_id`)}`;
}

function buildCardRefresh(row: 'OLD' | 'NEW'): string {
  return `UPDATE owned_entries SET (normalized_name, colors, type_flags) =
      (SELECT normalized_name, colors, coalesce(cards.type_flags, 0)
        FROM (SELECT 1) LEFT JOIN cards ON oracle_id = ${row}.oracle_id)
    WHERE oracle_id = ${row}.oracle_id;`;
}

// INSERT OR REPLACE fires no delete trigger, so every insert trigger also removes the old rows.
// A read of `owned_entries` before the insert would make SQLite create a temporary table each time.
const REPLACED_TRIGGERS = {
  entry_inserted: `AFTER INSERT ON entries BEGIN
    ${INSERT_NEW_ENTRY}
    DELETE FROM owned_entries WHERE card_id = NEW.card_id AND entry_id = NEW.id
      AND (NEW.quantity = 0 OR rowid <> last_insert_rowid());
  END`,
  entry_restored: `AFTER UPDATE ON entries WHEN OLD.quantity = 0 BEGIN ${INSERT_NEW_ENTRY} END`,

  printing_inserted: `AFTER INSERT ON printings
  WHEN EXISTS (SELECT 1 FROM owned_entries WHERE card_id = NEW.card_id)
  BEGIN ${buildPrintingRefresh('NEW')} END`,
  printing_updated: `AFTER UPDATE OF card_id, oracle_id, set_code, collector_sort_key, rarity ON printings
  WHEN (OLD.card_id, OLD.oracle_id, OLD.set_code, OLD.collector_sort_key, OLD.rarity)
    IS NOT (NEW.card_id, NEW.oracle_id, NEW.set_code, NEW.collector_sort_key, NEW.rarity)
  BEGIN ${buildPrintingRefresh('OLD')} ${buildPrintingRefresh('NEW')} END`,
  printing_deleted: `AFTER DELETE ON printings BEGIN ${buildPrintingRefresh('OLD')} END`,

  card_inserted: `AFTER INSERT ON cards BEGIN ${buildCardRefresh('NEW')} END`,
  card_updated: `AFTER UPDATE OF normalized_name, colors, type_line ON cards
  BEGIN ${buildCardRefresh('NEW')} END`,
  card_deleted: `AFTER DELETE ON cards BEGIN ${buildCardRefresh('OLD')} END`,
};

/** Defines the content of `owned_entries` as a view, which the triggers and bulk writes share. */
export const createDerivedEntries = [
  `ALTER TABLE cards ADD COLUMN type_flags INTEGER GENERATED ALWAYS AS (${TYPE_FLAGS}) VIRTUAL`,
  // A covering index spares reading the wide rows. SQLite prefers the primary key without INDEXED BY.
  `CREATE INDEX card_summaries
    ON cards (oracle_id, name, is_playable, normalized_name, colors, type_flags)`,
  // The columns are in the order of `owned_entries`.
  `CREATE VIEW derived_entries AS
    SELECT
      quantity,
      CASE finish WHEN 'nonfoil' THEN nonfoil_cents WHEN 'foil' THEN foil_cents ELSE etched_cents END
        AS unit_price_cents,
      added_at, is_printing_certain, finish, rarity, colors, set_code,
      coalesce(type_flags, 0) AS type_flags,
      normalized_name, collector_sort_key, location_id, id AS entry_id,
      entries.card_id AS card_id, printings.oracle_id AS oracle_id
    FROM entries
    LEFT JOIN printings ON printings.card_id = entries.card_id
    LEFT JOIN cards INDEXED BY card_summaries ON cards.oracle_id = printings.oracle_id
    WHERE quantity > 0`,
  ...Object.entries(REPLACED_TRIGGERS).flatMap(([name, definition]) => [
    `DROP TRIGGER ${name}`,
    `CREATE TRIGGER ${name} ${definition}`,
  ]),
];

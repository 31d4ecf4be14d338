"""SQL fragments for statements that join entries to their printings' prices and price blocks."""

from ninepocket.valuation.models import BLOCK_SIZE

BLOCK_INDEX_SQL = f"printing_key / {BLOCK_SIZE}"


def build_price_sql(table_alias: str, subscript: str = "") -> str:
    """Return the price column of `table_alias` that the row's `finish` selects."""
    return f"""CASE finish WHEN 'foil' THEN {table_alias}.foil_cents{subscript}
        WHEN 'etched' THEN {table_alias}.etched_cents{subscript}
        ELSE {table_alias}.nonfoil_cents{subscript} END"""


def build_block_price_sql(block_alias: str) -> str:
    """Return the price of the row's `printing_key` and `finish` in the block `block_alias`."""
    return build_price_sql(block_alias, f"[printing_key % {BLOCK_SIZE} + 1]")

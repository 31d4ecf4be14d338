"""SQL for a binder's lines: computed from the entries, or a snapshot plus the later edits."""

from ninepocket.valuation.price_sql import build_price_sql

LINE_COLUMNS_SQL = """printing_key, card_key, set_rank, name_rank, unit_cents, finish, condition,
    language, quantity, added_at"""


def build_computed_lines_sql(entry_filter: str) -> str:
    """Select `LINE_COLUMNS_SQL`. Entries that differ only in location form one line.

    The arguments of `min` are constant in a group; grouping by them would be slower.
    """
    return f"""
        SELECT printing_key, min(card_key) AS card_key, min(set_rank) AS set_rank,
            min(name_rank) AS name_rank, min({build_price_sql("printing_summaries")}) AS unit_cents,
            finish, condition, language, sum(quantity) AS quantity, max(added_at) AS added_at
        FROM entries JOIN printing_summaries USING (card_id)
        WHERE user_id = :user_id AND quantity > 0 AND {entry_filter}
        GROUP BY printing_key, finish, condition, language
    """


COMPUTED_LINES_SQL = build_computed_lines_sql("true")
IS_CHANGED_SQL = "card_id = ANY (CAST(:changed_card_ids AS uuid[]))"
CHANGED_LINES_SQL = build_computed_lines_sql(IS_CHANGED_SQL)
CHANGED_PRINTING_KEYS_SQL = f"SELECT printing_key FROM printing_summaries WHERE {IS_CHANGED_SQL}"
SNAPSHOT_LINES_SQL = f"""
    SELECT {LINE_COLUMNS_SQL} FROM binder_snapshot_lines
    WHERE user_id = :user_id AND printing_key NOT IN ({CHANGED_PRINTING_KEYS_SQL})
    UNION ALL {CHANGED_LINES_SQL}
"""

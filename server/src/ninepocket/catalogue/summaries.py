"""`printing_summaries`: a materialized view with each printing's keys, prices and sort ranks.

Its rows are a tenth as wide as those of `printings`, so statements over a whole collection join
it instead. `set_rank` and `name_rank` are unique, and valid only for one catalogue version.
"""

from sqlalchemy import text
from sqlmodel import Session

# A refresh without CONCURRENTLY blocks readers, and shows its rows to transactions that began
# before it and still see the previous `printings`.
REFRESH_SQL = """
    REFRESH MATERIALIZED VIEW CONCURRENTLY printing_summaries;
    ANALYZE printing_summaries
"""


def refresh_printing_summaries(session: Session) -> None:
    session.connection().execute(text(REFRESH_SQL))

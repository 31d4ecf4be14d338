"""`printing_summaries`: a materialized view with each printing's keys, prices and sort ranks.

Its rows are a tenth as wide as those of `printings`, so statements over a whole collection join
it instead. `set_rank` and `name_rank` are unique, and valid only for one catalogue version.
"""

from sqlalchemy import text
from sqlmodel import Session

REFRESH_SQL = "REFRESH MATERIALIZED VIEW printing_summaries; ANALYZE printing_summaries"


def refresh_printing_summaries(session: Session) -> None:
    """Readers of the view wait until the transaction ends, so call this last."""
    session.connection().execute(text(REFRESH_SQL))

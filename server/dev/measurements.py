"""`python -m dev.measurements COMMAND`: the server-side parts of the API benchmark, as JSON."""

import json
import resource
import subprocess
import sys
from time import perf_counter
from uuid import uuid4

from sqlalchemy import text
from sqlmodel import col, func, select

from dev.catalogue_loader import remove_other_catalogue
from dev.sample_history import YEAR_DAY_COUNT, simulate_price_history
from ninepocket.auth.models import User
from ninepocket.catalogue.models import Card, Printing
from ninepocket.database import open_session
from ninepocket.sync.models import Entry
from ninepocket.valuation.collection_values import record_collection_values

REPEAT_PRICE_DAYS_SQL = """
INSERT INTO price_blocks
SELECT newest_day - age, block_index, nonfoil_cents, foil_cents, etched_cents
FROM (SELECT max(day) AS newest_day FROM price_blocks) AS newest
CROSS JOIN generate_series(CAST(:year_day_count AS int), :distinct_day_count + 1, -1) AS age
CROSS JOIN LATERAL (
    SELECT * FROM price_blocks WHERE day = newest_day - 1 - age % :distinct_day_count OFFSET 0
) AS source
"""

PRICE_STORAGE_SQL = """
SELECT pg_total_relation_size('price_blocks') AS "byteCount",
    (SELECT count(DISTINCT day) FROM price_blocks) AS "dayCount",
    (SELECT sum(num_nonnulls(nonfoil_cents, foil_cents, etched_cents)) FROM printings)
        AS "dailyPriceCount"
"""


def measure_import(feed_path: str) -> object:
    """Replace the sample catalogue with the feed, imported by the command in its own process."""
    remove_other_catalogue(is_sample_expected=False)
    command = [sys.executable, "-m", "ninepocket.catalogue", "--cards", feed_path]
    start_time = perf_counter()
    subprocess.run(command, check=True, stdout=subprocess.DEVNULL)
    seconds = perf_counter() - start_time
    peak_size = resource.getrusage(resource.RUSAGE_CHILDREN).ru_maxrss
    # macOS reports bytes and Linux kibibytes.
    return {"seconds": seconds, "peakBytes": peak_size * (1 if sys.platform == "darwin" else 1024)}


def measure_orm_writes(row_count: str) -> object:
    """The baseline: look each entry up and insert it through the ORM, in one transaction."""
    user = User()
    with open_session() as session:
        session.add(user)
    start_time = perf_counter()
    with open_session() as session:
        for version in range(int(row_count)):
            entry_id = uuid4()
            entry = session.get(Entry, (user.id, entry_id)) or Entry(
                user_id=user.id,
                id=entry_id,
                card_id=uuid4(),
                finish="nonfoil",
                condition="NM",
                language="en",
                location_id=None,
                quantity=0,
                is_printing_certain=True,
                purchase_price_cents=None,
                purchase_currency=None,
                note=None,
                added_at=0,
                updated_at=0,
                version=version,
            )
            entry.quantity += 1
            session.add(entry)
            session.flush()
    return {"seconds": perf_counter() - start_time}


def sample_printings(row_count: str) -> object:
    """Return printings in an order that is arbitrary, and the same in every run."""
    statement = (
        select(Printing.card_id, Card.name)
        .join(Card, col(Card.oracle_id) == Printing.oracle_id)
        .order_by(func.md5(func.text(Printing.card_id)))
        .limit(int(row_count))
    )
    with open_session() as session:
        return [{"cardId": str(card_id), "name": name} for card_id, name in session.exec(statement)]


def simulate_price_year(distinct_day_count: str) -> object:
    """Fill a year by repeating simulated days, one day after another as imports write them.

    Blocks are not compressed, so repeated prices take as much space as distinct ones.
    """
    day_count = int(distinct_day_count)
    with open_session() as session:
        simulate_price_history(session, day_count)
        connection = session.connection()
        parameters = {"year_day_count": YEAR_DAY_COUNT, "distinct_day_count": day_count}
        connection.execute(text(REPEAT_PRICE_DAYS_SQL), parameters)
        connection.execute(text("ANALYZE price_blocks (day, block_index)"))
        return dict(connection.execute(text(PRICE_STORAGE_SQL)).mappings().one())


def measure_value_job(expected_row_count: str) -> object:
    start_time = perf_counter()
    row_count = record_collection_values()
    if row_count != int(expected_row_count):
        raise ValueError(f"The job wrote {row_count} rows; expected {expected_row_count}")
    return {"seconds": perf_counter() - start_time}


COMMANDS = {
    "measure-import": measure_import,
    "measure-orm-writes": measure_orm_writes,
    "measure-value-job": measure_value_job,
    "sample-printings": sample_printings,
    "simulate-price-year": simulate_price_year,
}

if __name__ == "__main__":
    print(json.dumps(COMMANDS[sys.argv[1]](sys.argv[2])))

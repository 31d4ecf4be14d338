"""`python -m dev.measurements COMMAND`: the server-side parts of the API benchmark, as JSON."""

import json
import resource
import subprocess
import sys
from time import perf_counter
from uuid import uuid4

from sqlmodel import col, func, select

from dev.catalogue_loader import remove_other_catalogue
from ninepocket.auth.models import User
from ninepocket.catalogue.models import Card, Printing
from ninepocket.database import open_session
from ninepocket.sync.models import Entry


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


COMMANDS = {
    "measure-import": measure_import,
    "measure-orm-writes": measure_orm_writes,
    "sample-printings": sample_printings,
}

if __name__ == "__main__":
    print(json.dumps(COMMANDS[sys.argv[1]](sys.argv[2])))

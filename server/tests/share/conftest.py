from datetime import date
from uuid import uuid4

import pytest

from ninepocket.catalogue.models import Card, CardSet, Printing
from ninepocket.catalogue.names import build_collector_sort_key, build_search_text, normalize_name
from ninepocket.catalogue.summaries import refresh_printing_summaries
from ninepocket.sync.models import Entry

RELEASE_DATE = date(2020, 1, 1)
SHARE_ID = "AbCdEf123456"
BINDER_PATH = f"/b/{SHARE_ID}"


@pytest.fixture
def share_binder(client, user):
    client.post("/share", json={"shareId": SHARE_ID}, headers=user.headers)


@pytest.fixture
def add_printing(session):
    session.add(
        CardSet(set_code="tst", name="Test", set_type="core", released_at=RELEASE_DATE, version=1)
    )

    def insert_printing(name, collector_number="1", **fields):
        card = Card(
            oracle_id=uuid4(),
            name=name,
            normalized_name=normalize_name(name),
            search_text=build_search_text(normalize_name(name), []),
            printing_count=1,
            is_playable=True,
            layout="normal",
            mana_cost="{1}{R}",
            mana_value=2,
            type_line="Instant",
            colors="R",
            color_identity="R",
            faces=[],
            legalities={},
            version=1,
        )
        printing = Printing(
            card_id=uuid4(),
            oracle_id=card.oracle_id,
            set_code="tst",
            collector_number=collector_number,
            collector_sort_key=build_collector_sort_key(collector_number),
            rarity="common",
            language="en",
            finishes=["nonfoil", "foil", "etched"],
            released_at=RELEASE_DATE,
            frame="2015",
            is_regular=True,
            version=1,
            **fields,
        )
        session.add_all([card, printing])
        session.flush()
        refresh_printing_summaries(session)
        session.commit()
        return printing

    return insert_printing


@pytest.fixture
def add_entry(session, user):
    def insert_entry(printing, **fields):
        defaults = {
            "user_id": user.id,
            "finish": "nonfoil",
            "condition": "NM",
            "language": "en",
            "quantity": 1,
            "is_printing_certain": True,
            "added_at": 0,
            "updated_at": 0,
        }
        session.add(Entry(id=uuid4(), card_id=printing.card_id, version=1, **defaults | fields))
        session.commit()

    return insert_entry

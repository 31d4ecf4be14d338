from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from PIL import Image
from sqlmodel import func, select

from dev import catalogue_fault
from dev.catalogue_loader import load_catalogue
from dev.lived_in import fill_lived_in_account
from dev.sample_catalogue import images
from ninepocket.catalogue.models import Card, CardSet, Printing
from tests.support.feeds import build_record, encode_lines, write_feed


@pytest.fixture(autouse=True)
def sample_catalogue(empty_tables, settings):
    load_catalogue(settings)


def test_sample_has_a_set_of_250_distinct_cards(session):
    card_count = select(func.count(Printing.oracle_id.distinct())).where(Printing.set_code == "blb")
    assert session.exec(card_count).one() == 250
    assert session.exec(select(CardSet.card_count).where(CardSet.set_code == "blb")).one() == 250


def test_a_configured_feed_replaces_the_sample(tmp_path, session, settings):
    settings.catalogue_feed = write_feed(tmp_path, encode_lines([build_record()])).cards_location
    load_catalogue(settings)
    assert session.exec(select(Card.name)).all() == ["Opt"]


def test_lived_in_account_has_decks_of_the_intended_sizes(client, session, user):
    fill_lived_in_account(session, user.id)
    session.commit()

    rows = client.get("/sync?since=0", headers=user.headers).json()["rows"]

    card_counts = {
        deck["format"]: sum(
            card["quantity"] for card in rows["deckCards"] if card["deckId"] == deck["id"]
        )
        for deck in rows["decks"]
    }
    assert card_counts == {"modern": 58 + 15, "commander": 100}


def test_serves_the_back_picture_of_a_double_faced_card(app, session, tmp_path, monkeypatch):
    monkeypatch.setattr(images, "CACHE_DIRECTORY", tmp_path)
    app.include_router(images.router, prefix="/dev")
    url = session.exec(select(func.max(Printing.back_image_url))).one()

    assert Image.open(BytesIO(TestClient(app).get(url).content)).size == (488, 680)


def test_a_catalogue_fault_affects_only_its_user(app, user, other_user):
    app.include_router(catalogue_fault.router, prefix="/dev")
    client = TestClient(catalogue_fault.CatalogueFaultMiddleware(app))

    client.post("/dev/catalogue-fault", json={"mode": "429"}, headers=user.headers)

    assert client.get("/catalogue/sets", headers=user.headers).status_code == 429
    assert client.get("/catalogue/sets", headers=other_user.headers).status_code == 200

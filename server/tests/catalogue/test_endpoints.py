from uuid import uuid4

import pytest

from tests.support.feeds import build_record, import_records

BOLT = build_record("Lightning Bolt", "149", usd="1.65")
RECORDS = [BOLT, build_record("Opt")]


@pytest.fixture(autouse=True)
def catalogue_import(empty_tables, tmp_path):
    return import_records(tmp_path, RECORDS)


def test_gets_a_printing_with_its_card_and_set(client, user):
    body = client.get(f"/catalogue/cards/{BOLT['id']}", headers=user.headers).json()
    assert body["printing"]["nonfoilCents"] == 165
    assert (body["card"]["name"], body["set"]["setCode"]) == ("Lightning Bolt", "tst")


def test_unknown_printing_is_not_found(client, user):
    response = client.get(f"/catalogue/cards/{uuid4()}", headers=user.headers)
    assert (response.status_code, response.json()["code"]) == (404, "card_not_found")


def test_lists_sets(client, user):
    [card_set] = client.get("/catalogue/sets", headers=user.headers).json()
    assert (card_set["cardCount"], card_set["iconUrl"]) == (2, "https://images.example/tst.svg")


def test_lists_the_prices_of_known_printings(client, user):
    body = {"cardIds": [BOLT["id"], str(uuid4())]}
    response = client.post("/catalogue/prices", json=body, headers=user.headers)
    assert response.json()["prices"] == [
        {"cardId": BOLT["id"], "nonfoilCents": 165, "foilCents": None, "etchedCents": None}
    ]


def test_refuses_too_many_price_lookups(client, user):
    body = {"cardIds": [BOLT["id"]] * 5001}
    assert client.post("/catalogue/prices", json=body, headers=user.headers).status_code == 422

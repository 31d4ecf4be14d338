from uuid import uuid4

import pytest

from tests.support.feeds import build_record, import_records

BOLT = build_record("Lightning Bolt", "149", usd="1.65")
FIRE_ICE_FACES = [{"name": "Fire"}, {"name": "Ice"}]
RECORDS = [
    BOLT,
    build_record("Chain Lightning"),
    build_record("Lightning", type_line="Token Creature — Elemental"),
    build_record("Lim-Dûl's Vault"),
    build_record("Fire // Ice", layout="split", card_faces=FIRE_ICE_FACES),
]


@pytest.fixture(autouse=True)
def catalogue_import(empty_tables, tmp_path):
    return import_records(tmp_path, RECORDS)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("light", ["Lightning Bolt", "Chain Lightning", "Lightning"]),
        ("bolt light", ["Lightning Bolt"]),
        ("lim-dul's", ["Lim-Dûl's Vault"]),
        ("ice", ["Fire // Ice"]),
        ("lim duls valut", ["Lim-Dûl's Vault"]),
        ("zzzzzz", []),
        ("%_'", []),
    ],
)
def test_search_ranks_cards(client, user, query, expected):
    response = client.get("/catalogue/search", params={"q": query}, headers=user.headers)
    assert [card["name"] for card in response.json()["cards"]] == expected


def test_search_includes_printings_and_their_sets(client, user):
    body = client.get("/catalogue/search?q=bolt", headers=user.headers).json()
    assert [printing["cardId"] for printing in body["printings"]] == [BOLT["id"]]
    assert [card_set["name"] for card_set in body["sets"]] == ["Test Set"]


def test_gets_a_printing_with_its_card_and_set(client, user):
    body = client.get(f"/catalogue/cards/{BOLT['id']}", headers=user.headers).json()
    assert body["printing"]["nonfoilCents"] == 165
    assert (body["card"]["name"], body["set"]["setCode"]) == ("Lightning Bolt", "tst")


def test_unknown_printing_is_not_found(client, user):
    response = client.get(f"/catalogue/cards/{uuid4()}", headers=user.headers)
    assert (response.status_code, response.json()["code"]) == (404, "card_not_found")


def test_lists_sets(client, user):
    [card_set] = client.get("/catalogue/sets", headers=user.headers).json()
    assert (card_set["cardCount"], card_set["iconUrl"]) == (5, "https://images.example/tst.svg")


def test_lists_the_prices_of_known_printings(client, user):
    body = {"cardIds": [BOLT["id"], str(uuid4())]}
    response = client.post("/catalogue/prices", json=body, headers=user.headers)
    assert response.json()["prices"] == [
        {"cardId": BOLT["id"], "nonfoilCents": 165, "foilCents": None, "etchedCents": None}
    ]


def test_refuses_too_many_price_lookups(client, user):
    body = {"cardIds": [BOLT["id"]] * 5001}
    assert client.post("/catalogue/prices", json=body, headers=user.headers).status_code == 422

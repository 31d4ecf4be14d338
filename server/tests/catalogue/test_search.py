import pytest

from ninepocket.catalogue.search import MAX_CARD_COUNT
from tests.support.feeds import build_record, import_records

RECORDS = [
    build_record("Lightning Bolt"),
    build_record("Chain Lightning"),
    build_record("Lightning", type_line="Token Creature — Elemental"),
    build_record("Lim-Dûl's Vault"),
    build_record("Fire // Ice", layout="split", card_faces=[{"name": "Fire"}, {"name": "Ice"}]),
    build_record("Ice Storm"),
    build_record("Iceberg"),
    build_record("Iceberg", "2"),
]


def search_cards(client, user, query):
    return client.get("/catalogue/search", params={"q": query}, headers=user.headers).json()


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("light", ["Lightning Bolt", "Chain Lightning", "Lightning"]),
        ("bolt light", ["Lightning Bolt"]),
        ("lim-dul's", ["Lim-Dûl's Vault"]),
        ("ice", ["Fire // Ice", "Iceberg", "Ice Storm"]),
        ("c", ["Chain Lightning"]),
        ("b", []),
        ("lim duls valut", ["Lim-Dûl's Vault"]),
        ("zzzzzz", []),
        ("%_'", []),
    ],
)
def test_cards_are_ranked(client, user, tmp_path, query, expected_names):
    import_records(tmp_path, RECORDS)

    assert [card["name"] for card in search_cards(client, user, query)["cards"]] == expected_names


def test_the_card_limit_keeps_the_best_matches(client, user, tmp_path):
    names = [f"Goblin {number:02}" for number in range(MAX_CARD_COUNT)]
    import_records(tmp_path, map(build_record, ["Angry Goblin", *names]))

    assert [card["name"] for card in search_cards(client, user, "goblin")["cards"]] == names


def test_a_card_comes_with_its_five_newest_printings(client, user, tmp_path):
    records = [build_record("Opt", day, released_at=f"2020-01-0{day}") for day in "123456"]
    import_records(tmp_path, records)

    printings = search_cards(client, user, "opt")["printings"]

    assert [printing["collectorNumber"] for printing in printings] == list("65432")


def test_only_the_sets_of_the_printings_are_included(client, user, tmp_path):
    import_records(tmp_path, [build_record("Opt"), build_record("Shock", set="new")])

    sets = search_cards(client, user, "opt")["sets"]

    assert [card_set["name"] for card_set in sets] == ["Test Set"]

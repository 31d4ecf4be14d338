import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from ninepocket.request_limits import MAX_BODY_BYTES_BY_PATH
from ninepocket.sync.push import push_mutations
from ninepocket.sync.rows import SETTINGS_ID
from ninepocket.sync.schemas import MAX_BATCH_SIZE, PushRequest
from ninepocket.sync.tables import TABLES
from tests.support.sync import (
    build_deck_upsert,
    build_increment,
    build_mutation,
    pull_changes,
    push_changes,
)

CARD_ID = uuid4()


def build_display_name_upsert(display_name, row_id=SETTINGS_ID):
    fields = {"displayName": display_name}
    return build_mutation("upsert", "settings", {"id": row_id}, row_id, fields=fields)


def list_results(response):
    return [result["reason"] or result["status"] for result in response["results"]]


def list_quantities(response):
    return [entry["quantity"] for entry in response["rows"]["entries"]]


def test_a_repeated_batch_is_applied_once(client, user):
    mutations = [build_increment(CARD_ID, 9999), build_increment(CARD_ID)]

    first, second = push_changes(client, user, *mutations), push_changes(client, user, *mutations)

    assert list_results(first) == list_results(second) == ["applied", "quantityLimit"]
    assert list_quantities(second) == [9999]
    assert second["version"] == first["version"]


def test_a_mutation_repeated_within_a_batch_is_applied_once(client, user):
    mutation = build_increment()

    assert list_quantities(push_changes(client, user, mutation, mutation)) == [1]


def test_concurrent_pushes_each_count_once(client, user):
    mutations = [build_increment(CARD_ID) for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda mutation: push_changes(client, user, mutation), mutations * 2))

    assert list_quantities(pull_changes(client, user)) == [8]


@pytest.mark.parametrize(
    "invalid_mutation",
    [
        build_increment(note="x" * 1001),
        build_increment(note="a\x00b"),
        build_increment(note="a\ud83db"),
        build_increment(purchasePriceCents=2**31),
        build_increment(quantity=5),
        build_increment(delta=1.5),
        build_increment() | {"rowId": str(uuid4())},
        build_increment() | {"rowId": "1}", "type": "merge"},
        build_increment() | {"table": ["users"]},
        build_increment() | {"updatedAt": 2**63},
        build_deck_upsert(name="", format="modern"),
        build_deck_upsert(name="x" * 61, format="modern"),
        build_display_name_upsert("x" * 41),
        build_display_name_upsert("   "),
        build_deck_upsert(name="Burn", format="limited"),
        {"id": str(uuid4())},
    ],
)
def test_an_invalid_mutation_is_rejected_alone(client, user, invalid_mutation):
    mutations = [build_increment(CARD_ID), invalid_mutation, build_increment(CARD_ID)]

    response = client.post(
        "/sync",
        content=json.dumps({"mutations": mutations}),
        headers={**user.headers, "Content-Type": "application/json"},
    ).json()

    assert list_results(response) == ["applied", "invalid", "applied"]
    assert list_quantities(response) == [2]


def test_the_row_that_an_invalid_mutation_names_is_returned(client, user):
    push_changes(client, user, build_increment(CARD_ID, 3))

    assert list_quantities(push_changes(client, user, build_increment(CARD_ID, note="\x00"))) == [3]


def test_a_second_settings_row_is_rejected(client, user):
    upsert = build_display_name_upsert("B", row_id=str(uuid4()))

    assert list_results(push_changes(client, user, upsert)) == ["invalid"]


def test_text_is_stored_verbatim(client, user):
    name = "<b>\"100%\"</b> 'x' \\u0000 :id 🃏"

    push_changes(client, user, build_deck_upsert(name=name, format="casual"))

    assert pull_changes(client, user)["rows"]["decks"][0]["name"] == name


def test_an_oversized_batch_is_refused(client, user):
    body = {"mutations": [build_increment(CARD_ID)] * (MAX_BATCH_SIZE + 1)}

    response = client.post("/sync", json=body, headers=user.headers)

    assert response.status_code == 422
    assert str(MAX_BATCH_SIZE) in response.json()["message"]


def test_a_full_batch_of_the_longest_notes_is_within_the_body_limit(client, user):
    mutations = [build_increment(note="🃏" * 1000) for _ in range(MAX_BATCH_SIZE)]

    assert set(list_results(push_changes(client, user, *mutations))) == {"applied"}


def test_an_oversized_body_is_refused(client, user):
    content = bytes(MAX_BODY_BYTES_BY_PATH["/sync"] + 1)

    response = client.post("/sync", content=content, headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def push_new_entries(session, user, entry_count):
    body = PushRequest(mutations=[build_increment() for _ in range(entry_count)])
    push_mutations(session, user.id, body.mutations)


def count_rows_read(session):
    query = "SELECT sum(seq_tup_read + coalesce(idx_tup_fetch, 0)) FROM pg_stat_xact_user_tables"
    return session.scalar(text(query))


def test_a_plan_cached_for_small_tables_does_not_scan_them_for_each_mutation(session, user):
    push_new_entries(session, user, 20)
    session.exec(text("ANALYZE entries, mutation_records"))
    # By default psycopg prepares a statement at its sixth use; five more uses cache its plan.
    for _ in range(12):
        push_new_entries(session, user, 5)
    push_new_entries(session, user, 1000)
    initial_count = count_rows_read(session)

    push_new_entries(session, user, 1000)

    assert count_rows_read(session) - initial_count < 20_000


def test_the_row_limit_rejects_only_new_rows(client, user, monkeypatch):
    monkeypatch.setattr(TABLES["entries"], "max_row_count", 2)
    push_changes(client, user, build_increment(CARD_ID))

    response = push_changes(
        client, user, build_increment(), build_increment(), build_increment(CARD_ID)
    )

    assert list_results(response) == ["applied", "rowLimit", "applied"]


def test_another_users_row_id_does_not_reach_their_row(client, user, other_user):
    creation = build_deck_upsert(name="Burn", format="modern")
    push_changes(client, user, creation)

    response = push_changes(
        client, other_user, build_deck_upsert(creation["rowId"], isDeleted=True)
    )

    assert (list_results(response), response["rows"]["decks"]) == (["missingRow"], [])
    assert pull_changes(client, user)["rows"]["decks"][0]["isDeleted"] is False


def test_a_move_from_another_users_entry_takes_no_copy(client, user, other_user):
    source, target = build_increment(CARD_ID), build_increment(CARD_ID, finish="foil")
    push_changes(client, user, source)
    move = build_mutation("move", "entries", source["key"], source["rowId"], quantity=1)
    move |= {"targetKey": target["key"], "targetRowId": target["rowId"]}

    response = push_changes(client, other_user, move)

    assert (list_results(response), list_quantities(response)) == (["applied"], [])
    assert list_quantities(pull_changes(client, user)) == [1]


def test_another_users_mutation_id_is_independent(client, user, other_user):
    mutation = build_increment()
    push_changes(client, user, mutation, build_increment(mutation["key"]["cardId"]))

    assert list_quantities(push_changes(client, other_user, mutation)) == [1]

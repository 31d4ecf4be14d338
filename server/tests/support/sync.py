from uuid import uuid4

from ninepocket.clock import get_current_time, to_epoch_milliseconds
from ninepocket.sync.rows import EntryKey


def build_mutation(mutation_type, table, key, row_id, **properties):
    return {
        "id": str(uuid4()),
        "type": mutation_type,
        "table": table,
        "key": key,
        "rowId": row_id,
        "updatedAt": to_epoch_milliseconds(get_current_time()),
        **properties,
    }


def build_increment(card_id=None, delta=1, finish="nonfoil", condition="NM", **fields):
    key = {
        "cardId": str(card_id or uuid4()),
        "finish": finish,
        "condition": condition,
        "language": "en",
        "locationId": None,
    }
    row_id = EntryKey.model_validate(key).get_row_id()
    return build_mutation("increment", "entries", key, row_id, delta=delta, fields=fields)


def build_deck_upsert(deck_id=None, **fields):
    row_id = deck_id or str(uuid4())
    return build_mutation("upsert", "decks", {"id": row_id}, row_id, fields=fields)


def push_changes(client, user, *mutations):
    response = client.post("/sync", json={"mutations": mutations}, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()


def pull_changes(client, user, **query):
    response = client.get("/sync", params=query, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()

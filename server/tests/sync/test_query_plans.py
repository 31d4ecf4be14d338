from uuid import uuid4

from sqlalchemy import text

from ninepocket.sync.tables import build_id_lookup, format_uuid_array

INSERT_DECKS = text("""
    INSERT INTO decks (user_id, id, version, updated_at, name, format, is_deleted, created_at)
    SELECT :user_id, gen_random_uuid(), version, 0, 'Burn', 'modern', false, 0
    FROM generate_series(1, :row_count) AS version
""")


def explain_for_new_user(session, known_user, new_user, statement, **parameters):
    """Return the plan for a user whose rows were all inserted after the last ANALYZE."""
    connection = session.connection()
    connection.execute(INSERT_DECKS, {"user_id": known_user.id, "row_count": 150})
    connection.execute(text("ANALYZE decks"))
    connection.execute(INSERT_DECKS, {"user_id": new_user.id, "row_count": 10_000})
    plan = connection.scalars(text(f"EXPLAIN {statement}"), {"user_id": new_user.id, **parameters})
    return "\n".join(plan)


def test_a_lookup_by_id_uses_the_primary_key(session, user, other_user):
    statement = f"SELECT * FROM {build_id_lookup('decks')}"
    ids = format_uuid_array([str(uuid4())])

    plan = explain_for_new_user(session, other_user, user, statement, ids=ids)

    assert "decks_pkey" in plan


def test_a_first_pull_uses_the_version_index(session, user, other_user):
    statement = """SELECT version FROM decks WHERE user_id = :user_id AND version > :since
        ORDER BY version LIMIT 1000"""

    plan = explain_for_new_user(session, other_user, user, statement, since=0)

    assert "ix_decks_version" in plan

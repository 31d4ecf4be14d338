import pytest
from sqlmodel import delete, update

from ninepocket.auth.models import User
from ninepocket.sync.models import PastVersion
from tests.support.sync import build_deck_upsert, build_increment, pull_changes, push_changes


def list_row_ids(response):
    return [row["id"] for rows in response["rows"].values() for row in rows]


def test_pull_is_not_cacheable(client, user):
    assert client.get("/sync", headers=user.headers).headers["Cache-Control"] == "no-store"


def test_a_new_account_has_its_display_name(client, user):
    assert [row["displayName"] for row in pull_changes(client, user)["rows"]["settings"]] == [
        "Alex"
    ]


def test_pull_returns_no_row_of_another_user(client, user, other_user):
    push_changes(client, user, build_increment())

    assert pull_changes(client, other_user)["rows"]["entries"] == []


def test_pages_cover_every_row_once(client, user):
    cursor = pull_changes(client, user)["cursor"]
    mutations = [build_increment() for _ in range(4)]
    mutations += [build_deck_upsert(name="Burn", format="modern") for _ in range(3)]
    push_changes(client, user, *mutations)

    pages = [pull_changes(client, user, since=cursor, limit=3)]
    while pages[-1]["hasMore"]:
        pages.append(pull_changes(client, user, since=pages[-1]["cursor"], limit=3))

    assert [len(list_row_ids(page)) for page in pages] == [3, 3, 1]
    assert {row_id for page in pages for row_id in list_row_ids(page)} == {
        mutation["rowId"] for mutation in mutations
    }


def test_a_row_that_changes_between_pages_is_sent_again(client, user):
    first_increment = build_increment()
    push_changes(client, user, first_increment, build_increment())
    first_page = pull_changes(client, user, limit=2)
    push_changes(client, user, build_increment(first_increment["key"]["cardId"]))

    second_page = pull_changes(client, user, since=first_page["cursor"])

    assert first_increment["rowId"] in list_row_ids(first_page)
    assert first_increment["rowId"] in list_row_ids(second_page)


def restore_first_version(session):
    session.exec(update(User).values(sync_version=1))
    session.exec(delete(PastVersion))
    session.commit()


def test_every_version_that_the_account_had_is_accepted(client, user):
    versions = [pull_changes(client, user)["version"]]
    versions += [push_changes(client, user, build_increment())["version"] for _ in range(2)]

    current_versions = {
        pull_changes(client, user, knownVersion=version)["version"] for version in versions
    }

    assert current_versions == {versions[-1]}


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_a_lost_version_is_refused_even_after_later_writes(client, session, user, method):
    query = {"knownVersion": push_changes(client, user, build_increment())["version"]}
    restore_first_version(session)
    push_changes(client, user, build_increment())

    response = client.request(
        method, "/sync", params=query, json={"mutations": []}, headers=user.headers
    )

    assert (response.status_code, response.json()["code"]) == (409, "version_lost")


def test_a_past_version_of_another_user_is_refused(client, user, other_user):
    query = {"knownVersion": push_changes(client, user, build_increment())["version"]}
    push_changes(client, user, build_increment())

    assert client.get("/sync", params=query, headers=other_user.headers).status_code == 409


def test_versions_pass_an_old_cursor_after_a_restore(client, session, user):
    cursor = push_changes(client, user, build_increment())["version"]
    restore_first_version(session)
    increment = build_increment()

    push_changes(client, user, increment)

    assert list_row_ids(pull_changes(client, user, since=cursor)) == [increment["rowId"]]

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import delete_account

SHARE_ID = "AbCdEf123456"
SECOND_SHARE_ID = "ZyXwVu654321"


def enable_sharing(client, user, share_id=SHARE_ID):
    return client.post("/share", json={"shareId": share_id}, headers=user.headers)


def get_link(client, user):
    return client.get("/share", headers=user.headers).json()["link"]


def test_sharing_is_off_for_a_new_account(client, user):
    assert get_link(client, user) is None


def test_link_uses_the_public_base_url(client, user):
    link = enable_sharing(client, user).json()["link"]

    assert link["url"] == f"https://ninepocket.example/b/{SHARE_ID}"
    assert get_link(client, user) == link


@pytest.mark.parametrize("share_id", [SHARE_ID, SECOND_SHARE_ID], ids=["retry", "second device"])
def test_enabling_again_keeps_the_active_link(client, user, share_id):
    enable_sharing(client, user)

    assert enable_sharing(client, user, share_id).json()["link"]["shareId"] == SHARE_ID


def test_concurrent_requests_agree_on_one_link(client, user):
    share_ids = [f"concurrent{index:02}" for index in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda id: enable_sharing(client, user, id), share_ids))

    assert [response.json()["link"] for response in responses] == [get_link(client, user)] * 4


def test_sharing_again_gives_a_new_link(client, user):
    enable_sharing(client, user)
    client.delete("/share", headers=user.headers)

    enable_sharing(client, user, SECOND_SHARE_ID)

    assert get_link(client, user)["shareId"] == SECOND_SHARE_ID


def test_revoked_id_is_refused(client, user):
    enable_sharing(client, user)
    client.delete("/share", headers=user.headers)

    response = enable_sharing(client, user)

    assert (response.status_code, response.json()["code"]) == (409, "share_id_used")


def test_id_of_another_user_is_refused(client, user, other_user):
    enable_sharing(client, user)

    assert enable_sharing(client, other_user).status_code == 409
    assert get_link(client, other_user) is None


def test_id_of_a_deleted_account_is_refused(client, user, other_user):
    enable_sharing(client, user)
    delete_account(client, user)

    assert enable_sharing(client, other_user).status_code == 409


def test_disabling_keeps_the_link_of_another_user(client, user, other_user):
    enable_sharing(client, user)

    assert client.delete("/share", headers=other_user.headers).status_code == 204
    assert get_link(client, user)["shareId"] == SHARE_ID


@pytest.mark.parametrize("share_id", ["short", "x" * 13, "with/slash12", "x" * 12 + "\n", "é" * 12])
def test_malformed_id_is_refused(client, user, share_id):
    assert enable_sharing(client, user, share_id).status_code == 422

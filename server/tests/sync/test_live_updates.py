import pytest
from fastapi import WebSocketDisconnect

from ninepocket.sync import live_updates
from ninepocket.sync.live_updates import UNAUTHORIZED_CLOSE_CODE
from tests.support.accounts import delete_account
from tests.support.sync import build_increment, push_changes


@pytest.fixture
def socket(client, user):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_text(user.token)
        assert socket.receive_json() == {"version": 1}
        yield socket


def receive_new_version(socket):
    """Skip the messages that repeat the account's first version."""
    while (version := socket.receive_json()["version"]) == 1:
        continue
    return version


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        receive_new_version(socket)
    return error.value.code


def test_a_push_reports_only_the_own_accounts_version(client, user, other_user, socket):
    push_changes(client, other_user, build_increment())

    version = push_changes(client, user, build_increment())["version"]

    assert receive_new_version(socket) == version


@pytest.mark.parametrize("message", [{"text": "not a token"}, {"bytes": b"\xff"}])
def test_an_invalid_token_closes_the_socket(client, message):
    with client.websocket_connect("/sync/live") as socket:
        socket.send({"type": "websocket.receive", **message})

        assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_a_socket_that_sends_no_token_is_closed(client, monkeypatch):
    monkeypatch.setattr(live_updates, "TOKEN_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/live") as socket:
        assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_signing_out_closes_the_socket(client, user, socket):
    client.post("/auth/logout", headers=user.headers)

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_deleting_the_account_closes_the_socket(client, user, socket):
    delete_account(client, user)

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE

from tests.support.accounts import log_in


def test_logout_revokes_only_that_device(client, user):
    second_device = log_in(client, user.email)

    client.post("/auth/logout", headers=user.headers)

    assert client.post("/auth/refresh", headers=user.headers).json()["code"] == "session_expired"
    assert client.post("/auth/refresh", headers=second_device.headers).status_code == 200

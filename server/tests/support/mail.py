import re
from urllib.parse import parse_qs, urlsplit


def get_mailed_url(outbox):
    return re.search(r"https://\S+", outbox.mails[0].text)[0]


def get_mailed_token(outbox):
    return parse_qs(urlsplit(get_mailed_url(outbox)).query)["token"][0]


def request_reset_token(client, outbox, email):
    client.post("/auth/password-reset", json={"email": email})
    return get_mailed_token(outbox)


def request_deletion_token(client, outbox, email):
    client.post("/delete-account", data={"email": email})
    return get_mailed_token(outbox)

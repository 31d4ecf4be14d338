import asyncio
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP
from fastapi_mail.errors import ConnectionErrors

from ninepocket.mail.messages import create_password_reset_mail
from ninepocket.mail.senders import SmtpMailSender
from ninepocket.settings import SmtpSettings

URL = "https://ninepocket.example/reset-password?token=abc"


class EnvelopeRecorder:
    def __init__(self):
        self.envelopes = []
        # aiosmtpd finds its hooks by their `handle_` prefix and SMTP command.
        self.handle_DATA = self.record_envelope

    async def record_envelope(self, server, session, envelope):
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


async def deliver_mail(mail, security, tls_context=None):
    recorder = EnvelopeRecorder()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(recorder, tls_context=tls_context, require_starttls=security == "starttls"),
        "127.0.0.1",
        0,
        ssl=tls_context if security == "tls" else None,
    )
    async with server:
        port = server.sockets[0].getsockname()[1]
        settings = SmtpSettings(
            host="127.0.0.1", port=port, security=security, sender="no-reply@example.com"
        )
        await SmtpMailSender(settings).send_mail(mail)
    return recorder.envelopes[0]


def test_mail_arrives_with_a_text_and_an_html_part():
    envelope = asyncio.run(deliver_mail(create_password_reset_mail("a@example.com", URL), "none"))

    message = message_from_bytes(envelope.content, policy=policy.default)

    assert message["From"] == "Ninepocket <no-reply@example.com>"
    assert URL in message.get_body(["plain"]).get_content()
    assert f'href="{URL}"' in message.get_body(["html"]).get_content()


@pytest.mark.parametrize("recipient", ["a@example.com", "o'neil+100%@example.com"])
def test_mail_reaches_exactly_its_recipient(recipient):
    envelope = asyncio.run(deliver_mail(create_password_reset_mail(recipient, URL), "none"))

    assert envelope.rcpt_tos == [recipient]


def test_mail_is_not_sent_when_the_server_lacks_starttls():
    with pytest.raises(ConnectionErrors, match="STARTTLS"):
        asyncio.run(deliver_mail(create_password_reset_mail("a@example.com", URL), "starttls"))


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_arrives_over_tls(security, authority, tls_context, monkeypatch):
    mail = create_password_reset_mail("a@example.com", URL)

    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        envelope = asyncio.run(deliver_mail(mail, security, tls_context))

    assert envelope.rcpt_tos == ["a@example.com"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(security, tls_context):
    mail = create_password_reset_mail("a@example.com", URL)

    with pytest.raises(ConnectionErrors, match="CERTIFICATE_VERIFY_FAILED"):
        asyncio.run(deliver_mail(mail, security, tls_context))

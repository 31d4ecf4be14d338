import pytest

from tests.support.accounts import sign_up
from tests.support.mail import get_mailed_url, request_deletion_token, request_reset_token

pytestmark = pytest.mark.parametrize("request_mail", [request_reset_token, request_deletion_token])


def test_mail_contains_no_display_name(client, outbox, request_mail):
    """Anyone can sign up with a stranger's address, so the name must not reach that inbox."""
    user = sign_up(client, "casey@example.com", '<a href="//x">100% 🃏')

    request_mail(client, outbox, user.email)

    [mail] = outbox.mails
    assert "🃏" not in mail.subject + mail.text + mail.html


def test_linked_page_shows_the_email_as_text(client, outbox, request_mail):
    user = sign_up(client, "o'neil&100%@example.com")

    request_mail(client, outbox, user.email)

    assert "o&#39;neil&amp;100%@example.com" in client.get(get_mailed_url(outbox)).text

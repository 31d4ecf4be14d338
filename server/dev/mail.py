"""Keeps mail in memory instead of sending it. Read it at /dev/mail."""

from collections import deque

from fastapi import APIRouter, Request, Response
from fastapi.encoders import jsonable_encoder
from fastapi.responses import HTMLResponse, JSONResponse
from jinja2 import Template

from ninepocket.mail.senders import Mail

MAX_MAIL_COUNT = 200
INBOX_TEMPLATE = Template(
    """<!doctype html>
<html lang="en">
<title>Sent mail</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="stylesheet" href="/static/site.css">
<main class="narrow">
<h1>Sent mail</h1>
{% for mail in mails %}
<p>To {{ mail.recipient }}</p>
<iframe title="{{ mail.subject }}" srcdoc="{{ mail.html }}"
        style="width: 100%; height: 520px; border: 0"></iframe>
{% else %}
<p>No mail has been sent since the server started.</p>
{% endfor %}
</main>""",
    autoescape=True,
)


class MailOutbox:
    """A `MailSender` whose `mails` are newest first."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        self.mails.appendleft(mail)


outbox = MailOutbox()
router = APIRouter()


@router.get("/mail")
async def list_mail(request: Request, recipient: str | None = None) -> Response:
    """A page for browsers, and JSON for other clients."""
    mails = [mail for mail in outbox.mails if recipient in (None, mail.recipient)]
    if "text/html" in request.headers.get("accept", ""):
        return HTMLResponse(INBOX_TEMPLATE.render(mails=mails))
    return JSONResponse(jsonable_encoder(mails))

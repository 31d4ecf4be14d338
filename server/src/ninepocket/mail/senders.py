from dataclasses import dataclass
from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.schemas import MultipartSubtypeEnum
from pydantic import NameEmail

from ninepocket.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings | None) -> None:
        self.settings = settings

    async def send_mail(self, mail: Mail) -> None:
        if self.settings is None:
            raise RuntimeError("SMTP_HOST and SMTP_SENDER must be set to send mail")
        # Mail clients show the last alternative that they support, so the HTML comes second.
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=mail.subject,
            body=mail.text,
            alternative_body=mail.html,
            subtype=MessageType.plain,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        await FastMail(create_connection_config(self.settings)).send_message(message)


def create_connection_config(settings: SmtpSettings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.host,
        MAIL_PORT=settings.port,
        MAIL_STARTTLS=settings.security == "starttls",
        MAIL_SSL_TLS=settings.security == "tls",
        USE_CREDENTIALS=bool(settings.username),
        MAIL_USERNAME=settings.username,
        MAIL_PASSWORD=settings.password,
        MAIL_FROM=settings.sender,
        MAIL_FROM_NAME="Ninepocket",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )

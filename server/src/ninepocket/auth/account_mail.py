"""Mails an account's owner without revealing whether the account exists."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from ninepocket.auth.models import User
from ninepocket.auth.users import find_user_by_email
from ninepocket.database import open_session
from ninepocket.mail.senders import Mail, MailSender
from ninepocket.rate_limits import MAIL_PER_EMAIL, CurrentRateLimiter
from ninepocket.settings import ApiSettings, CurrentSettings

logger = logging.getLogger(__name__)

MailComposer = Callable[[Session, ApiSettings, User, str], Mail]


@dataclass
class AccountMailer:
    request: Request
    settings: CurrentSettings
    rate_limiter: CurrentRateLimiter
    background_tasks: BackgroundTasks

    def schedule_mail(self, email: str, compose_mail: MailComposer) -> None:
        """Even the account lookup runs after the response, so timing reveals nothing."""
        self.rate_limiter.enforce_limit(MAIL_PER_EMAIL, email)
        self.background_tasks.add_task(self.send_mail, email, compose_mail)

    async def send_mail(self, email: str, compose_mail: MailComposer) -> None:
        sender: MailSender = self.request.app.state.mail_sender
        try:
            mail = await run_in_threadpool(self.prepare_mail, email, compose_mail)
            if mail is not None:
                await sender.send_mail(mail)
        except Exception:
            # A raised error would close the connection, which only existing accounts could cause.
            logger.exception("Sending mail failed")

    def prepare_mail(self, email: str, compose_mail: MailComposer) -> Mail | None:
        with open_session() as session:
            user = find_user_by_email(session, email)
            return compose_mail(session, self.settings, user, email) if user else None


CurrentAccountMailer = Annotated[AccountMailer, Depends()]

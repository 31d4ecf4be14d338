"""Account deletion without the app, which Google Play requires, and the privacy page."""

from typing import Annotated

from fastapi import Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from ninepocket.account.service import CurrentAccountDeleter, compose_deletion_mail
from ninepocket.auth.account_mail import CurrentAccountMailer
from ninepocket.auth.email_tokens import get_email_token_user
from ninepocket.auth.models import EmailTokenPurpose
from ninepocket.auth.schemas import Email
from ninepocket.database import DatabaseSession
from ninepocket.rate_limits import MAIL_PER_ADDRESS, limit_by_address
from ninepocket.schemas import StorableText
from ninepocket.settings import CurrentSettings
from ninepocket.web.pages import create_page_router, render_message, render_page

router = create_page_router()
email_adapter = TypeAdapter(Email)


@router.get("/privacy")
def show_privacy_policy(settings: CurrentSettings) -> HTMLResponse:
    return render_page("privacy.html", {"contact_email": settings.contact_email})


@router.get("/delete-account")
def show_deletion_request_form() -> HTMLResponse:
    return render_page("request_deletion.html", {"email": "", "error": None})


@router.post("/delete-account", dependencies=[limit_by_address(MAIL_PER_ADDRESS)])
def request_account_deletion(
    mailer: CurrentAccountMailer, email: Annotated[StorableText, Form()] = ""
) -> HTMLResponse:
    try:
        normalized_email = email_adapter.validate_python(email)
    except ValidationError:
        context = {"email": email, "error": "Enter a valid email address."}
        return render_page("request_deletion.html", context, 422)
    mailer.schedule_mail(normalized_email, compose_deletion_mail)
    return render_message(
        "Check your email",
        "If an account uses that address, we've sent it a link. It works once, within an hour.",
    )


@router.get("/delete-account/confirm")
def show_deletion_confirmation(token: str, session: DatabaseSession) -> HTMLResponse:
    """Opening the link deletes nothing, because mail scanners open links too."""
    user = get_email_token_user(session, token, EmailTokenPurpose.ACCOUNT_DELETION)
    return render_page("confirm_deletion.html", {"email": user.email, "token": token})


@router.post("/delete-account/confirm")
def confirm_account_deletion(
    token: Annotated[StorableText, Form()], session: DatabaseSession, deleter: CurrentAccountDeleter
) -> HTMLResponse:
    deleter.delete_user(get_email_token_user(session, token, EmailTokenPurpose.ACCOUNT_DELETION))
    return render_message(
        "Your account is deleted",
        "Your cards, decks, wanted list and share link are gone from our server.",
    )

from typing import Annotated

from fastapi import Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from ninepocket.auth.apple import CALLBACK_PATH
from ninepocket.auth.credentials import replace_password
from ninepocket.auth.email_tokens import get_email_token_user
from ninepocket.auth.models import EmailTokenPurpose, User
from ninepocket.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from ninepocket.database import DatabaseSession
from ninepocket.schemas import StorableText
from ninepocket.settings import CurrentSettings
from ninepocket.web.pages import create_page_router, render_message, render_page

router = create_page_router()
new_password_adapter = TypeAdapter(NewPassword)


@router.get("/reset-password")
def show_password_reset_form(token: str, session: DatabaseSession) -> HTMLResponse:
    """Opening the link does not use it up, because mail scanners open links too."""
    user = get_email_token_user(session, token, EmailTokenPurpose.PASSWORD_RESET)
    return render_password_form(user, token)


@router.post("/reset-password")
def reset_password(
    token: Annotated[StorableText, Form()],
    session: DatabaseSession,
    settings: CurrentSettings,
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> HTMLResponse:
    user = get_email_token_user(session, token, EmailTokenPurpose.PASSWORD_RESET)
    error = find_password_error(password, confirmation)
    if error is not None:
        return render_password_form(user, token, error)
    replace_password(session, settings, user, password)
    return render_message("Password changed", "Open Ninepocket and sign in with your new password.")


@router.post(CALLBACK_PATH)
def show_apple_callback() -> HTMLResponse:
    """The redirect URI of Apple's web flow. The Android app intercepts the form on its way here."""
    return render_message("Signing in with Apple", "Return to Ninepocket to finish signing in.")


def find_password_error(password: str, confirmation: str) -> str | None:
    try:
        new_password_adapter.validate_python(password)
    except ValidationError:
        return f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
    return None if password == confirmation else "The two passwords don't match."


def render_password_form(user: User, token: str, error: str | None = None) -> HTMLResponse:
    context = {
        "email": user.email,
        "token": token,
        "error": error,
        "min_length": MIN_PASSWORD_LENGTH,
    }
    return render_page("reset_password.html", context, 422 if error else 200)

"""The mail that users receive."""

from ninepocket.mail.senders import Mail
from ninepocket.web.pages import templates


def render_mail(recipient: str, subject: str, **context: str) -> Mail:
    return Mail(
        recipient=recipient,
        subject=subject,
        text=templates.get_template("mail.txt").render(subject=subject, **context),
        html=templates.get_template("mail.html").render(subject=subject, **context),
    )


def create_password_reset_mail(recipient: str, url: str) -> Mail:
    return render_mail(
        recipient,
        "Reset your Ninepocket password",
        body="Choose a new password with the link below. It works once, within an hour.",
        action_label="Choose a new password",
        action_url=url,
        footnote="If you didn't ask for this, ignore this email. Your password stays the same.",
    )


def create_apple_account_mail(recipient: str) -> Mail:
    return render_mail(
        recipient,
        "You sign in to Ninepocket with Apple",
        body="Your account has no password to reset. Open Ninepocket and sign in with Apple.",
        footnote="If you didn't ask for a password reset, ignore this email.",
    )


def create_account_deletion_mail(recipient: str, url: str) -> Mail:
    return render_mail(
        recipient,
        "Confirm deleting your Ninepocket account",
        body="Use the link below to delete your account and everything in it. "
        "It works once, within an hour.",
        action_label="Review and delete",
        action_url=url,
        footnote="If you didn't ask for this, ignore this email. Nothing will be deleted.",
    )

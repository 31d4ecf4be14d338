from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlmodel import Session, col, delete

from ninepocket.account.schemas import AccountDeletionRequest
from ninepocket.auth.apple_accounts import (
    OptionalAppleClient,
    require_apple_client,
    store_apple_grant,
)
from ninepocket.auth.credentials import InvalidCredentialsError, confirm_password
from ninepocket.auth.email_tokens import create_email_token
from ninepocket.auth.models import EmailTokenPurpose, User
from ninepocket.auth.sessions import record_deletion
from ninepocket.database import DatabaseSession
from ninepocket.mail.messages import create_account_deletion_mail
from ninepocket.mail.senders import Mail
from ninepocket.settings import ApiSettings, CurrentSettings
from ninepocket.sync.notifications import notify_after_commit


@dataclass
class AccountDeleter:
    session: DatabaseSession
    settings: CurrentSettings
    apple_client: OptionalAppleClient

    def reauthenticate_user(self, user: User, request: AccountDeletionRequest) -> None:
        if request.apple_credential is not None:
            apple_client = require_apple_client(self.apple_client)
            identity = apple_client.verify_credential(request.apple_credential)
            if identity.subject != user.apple_subject:
                raise InvalidCredentialsError("Use the Apple account that you sign in with.")
            store_apple_grant(user, identity)
        elif request.password is not None:
            confirm_password(self.session, self.settings, user, request.password)
        else:
            raise InvalidCredentialsError("Confirm with your password or with Apple.")

    def delete_user(self, user: User) -> None:
        """Delete the user, and through ON DELETE CASCADE every row that they own.

        Apple's grant is revoked first: afterwards no row would be left to retry from.
        """
        if self.apple_client and user.apple_client_id and user.apple_refresh_token:
            self.apple_client.revoke_token(user.apple_client_id, user.apple_refresh_token)
        self.session.exec(delete(User).where(col(User.id) == user.id))
        record_deletion(self.session, self.settings, user.id)
        notify_after_commit(self.session, user.id)


CurrentAccountDeleter = Annotated[AccountDeleter, Depends()]


def compose_deletion_mail(session: Session, settings: ApiSettings, user: User, email: str) -> Mail:
    token = create_email_token(session, user.id, EmailTokenPurpose.ACCOUNT_DELETION)
    url = f"{settings.public_base_url}/delete-account/confirm?token={token}"
    return create_account_deletion_mail(email, url)

from fastapi import APIRouter

from ninepocket.account.schemas import AccountDeletionRequest, AccountResponse
from ninepocket.account.service import CurrentAccountDeleter
from ninepocket.auth.dependencies import CurrentUser
from ninepocket.clock import to_epoch_milliseconds
from ninepocket.rate_limits import REAUTHENTICATION_PER_USER, CurrentRateLimiter

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> AccountResponse:
    return AccountResponse(
        user_id=user.id,
        email=user.email,
        has_password=user.password_hash is not None,
        created_at=to_epoch_milliseconds(user.created_at),
    )


@router.delete("", status_code=204)
def delete_account(
    body: AccountDeletionRequest,
    user: CurrentUser,
    rate_limiter: CurrentRateLimiter,
    deleter: CurrentAccountDeleter,
) -> None:
    """Deletes the account and all of its data. A failed re-authentication is a 403."""
    rate_limiter.enforce_limit(REAUTHENTICATION_PER_USER, str(user.id))
    deleter.reauthenticate_user(user, body)
    deleter.delete_user(user)

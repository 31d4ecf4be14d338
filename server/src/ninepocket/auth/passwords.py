from functools import cache

from passlib.context import CryptContext

from ninepocket.settings import ApiSettings


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores every byte after the 72nd.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def hash_password(settings: ApiSettings, password: str) -> str:
    return get_crypt_context(settings.password_hash_rounds).hash(password)


def verify_password(settings: ApiSettings, password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no account."""
    return get_crypt_context(settings.password_hash_rounds).verify(password, password_hash)

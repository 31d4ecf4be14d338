from hashlib import sha256

from ninepocket.settings import ApiSettings, get_settings

ADMIN_TOKEN = "ninepocket-development-admin-token"


def create_dev_settings() -> ApiSettings:
    return ApiSettings(
        # Stable across restarts and processes, and no constant to copy into production.
        secret_key=sha256(get_settings().database_url.encode()).hexdigest(),
        admin_token=ADMIN_TOKEN,
        rate_limit_multiplier=10_000,
        password_hash_rounds=4,
    )

"""Rate limits, counted in Redis so that every API process shares them."""

import logging
import math
import time
from dataclasses import dataclass
from hashlib import sha256
from ipaddress import ip_network
from typing import Annotated, cast

from fastapi import Depends, Request, params
from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from ninepocket.errors import ApiError
from ninepocket.settings import ApiSettings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window_minutes: int


SIGN_IN_PER_ADDRESS = RateLimit("sign-in-address", 20, 1)
SIGN_IN_PER_EMAIL = RateLimit("sign-in-email", 20, 15)
SIGN_UP_PER_ADDRESS = RateLimit("sign-up-address", 30, 60)
MAIL_PER_ADDRESS = RateLimit("mail-address", 20, 60)
MAIL_PER_EMAIL = RateLimit("mail-email", 5, 60)
REAUTHENTICATION_PER_USER = RateLimit("reauthentication-user", 10, 15)
SHARING_PER_USER = RateLimit("sharing-user", 60, 60)
PAGE_PER_ADDRESS = RateLimit("page-address", 120, 1)


class RateLimiter:
    """While Redis is unreachable, each process counts in its own memory."""

    def __init__(self, settings: ApiSettings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_key_prefix}:rate-limits",
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.shared_limiter = FixedWindowRateLimiter(storage)
        self.local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self.multiplier = settings.rate_limit_multiplier

    def enforce_limit(self, limit: RateLimit, subject: str) -> None:
        """Count one request by `subject`, and raise a 429 error past the limit."""
        item = RateLimitItemPerMinute(
            limit.request_count * self.multiplier, limit.window_minutes, limit.name
        )
        # Hashed, so that Redis holds no email or address.
        key = sha256(subject.encode()).hexdigest()
        try:
            count_request(self.shared_limiter, item, key)
        except RedisError:
            logger.warning("Redis is unreachable; counting rate limits per process")
            count_request(self.local_limiter, item, key)


def count_request(limiter: FixedWindowRateLimiter, item: RateLimitItem, key: str) -> None:
    if not limiter.hit(item, key):
        delay_seconds = math.ceil(limiter.get_window_stats(item, key).reset_time - time.time())
        headers = {"Retry-After": str(max(1, delay_seconds))}
        raise ApiError(429, "rate_limited", "Too many attempts. Try again later.", headers)


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


CurrentRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]


def get_client_network(request: Request) -> str:
    """Return the client's address, or for IPv6 the /64 that one subscriber controls."""
    host = request.client.host if request.client else ""
    return str(ip_network((host, 64), strict=False)) if ":" in host else host


def limit_by_address(limit: RateLimit) -> params.Depends:
    """Return a route dependency, which runs before the request takes a database connection."""

    def enforce_address_limit(request: Request, rate_limiter: CurrentRateLimiter) -> None:
        rate_limiter.enforce_limit(limit, get_client_network(request))

    return params.Depends(enforce_address_limit)

from typing import Literal

from fastapi import APIRouter
from redis import Redis, RedisError
from sqlmodel import select

from ninepocket.database import DatabaseSession
from ninepocket.rate_limits import REDIS_TIMEOUT_SECONDS
from ninepocket.schemas import ApiModel
from ninepocket.settings import CurrentSettings

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok", "degraded"]


@router.get("")
def get_health(session: DatabaseSession, settings: CurrentSettings) -> HealthResponse:
    """Answers 503 without PostgreSQL, and `degraded` without Redis."""
    session.exec(select(1))
    return HealthResponse(status="ok" if is_redis_reachable(settings.redis_url) else "degraded")


@router.get("/live")
async def get_liveness() -> HealthResponse:
    """Answers whenever the process runs."""
    return HealthResponse(status="ok")


def is_redis_reachable(url: str) -> bool:
    try:
        with Redis.from_url(
            url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        ) as redis:
            return bool(redis.ping())
    except RedisError:
        return False

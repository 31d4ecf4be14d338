"""Tells every API process, through Redis, that an account or its sessions changed.

Notifications only reduce latency: when Redis is down, they are dropped and nothing else fails.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from uuid import UUID

import redis
import redis.asyncio
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import event
from sqlmodel import Session

from ninepocket.settings import get_settings

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15


def get_channel_name() -> str:
    return f"{get_settings().redis_key_prefix}:account-changes"


@cache
def get_publisher() -> redis.Redis:
    return redis.Redis.from_url(
        get_settings().redis_url,
        socket_timeout=PUBLISH_TIMEOUT_SECONDS,
        socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that Redis closed when it restarted.
        retry=Retry(NoBackoff(), 1, supported_errors=(redis.ConnectionError,)),
    )


def notify_after_commit(session: Session, user_id: UUID) -> None:
    """Make the user's sockets check their token and the account's version after the commit."""

    def publish(_: Session) -> None:
        try:
            get_publisher().publish(get_channel_name(), str(user_id))
        except redis.RedisError as error:
            logger.warning("Change notification dropped: %s", type(error).__name__)

    event.listen(session, "after_commit", publish, once=True)


class ChangeListener:
    """Shares one Redis subscription among the sockets of a process, while there are any."""

    def __init__(self) -> None:
        self.events_by_user: defaultdict[str, set[asyncio.Event]] = defaultdict(set)
        self.task: asyncio.Task[None] | None = None

    @contextmanager
    def watch_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's account may have changed."""
        changed = asyncio.Event()
        events = self.events_by_user[str(user_id)]
        events.add(changed)
        self.task = self.task or asyncio.create_task(self.listen_forever())
        try:
            yield changed
        finally:
            events.remove(changed)
            if not events:
                del self.events_by_user[str(user_id)]
            if not self.events_by_user and self.task:
                self.task.cancel()
                self.task = None

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen()
            except (redis.RedisError, OSError) as error:
                logger.warning("Change subscription lost: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen(self) -> None:
        client = redis.asyncio.Redis.from_url(
            get_settings().redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(get_channel_name())
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "subscribe":
                    # Notifications sent before the subscription began were missed.
                    self.wake_users(list(self.events_by_user))
                elif message and message["type"] == "message":
                    self.wake_users([message["data"]])

    def wake_users(self, user_ids: list[str]) -> None:
        for user_id in user_ids:
            for changed in self.events_by_user.get(user_id, ()):
                changed.set()

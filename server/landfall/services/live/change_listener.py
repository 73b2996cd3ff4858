"""One worker's LISTEN connection, and the subscriptions that it feeds."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg

from landfall.database import CONNECTION_OPTIONS, build_libpq_url
from landfall.domain.enums import Role, Topic
from landfall.schemas.live import Change
from landfall.services.changes import CHANGE_CHANNEL

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Subscriber:
    user_id: UUID
    role: Role
    licence_id: UUID | None

    def is_affected_by(self, change: Change) -> bool:
        if self.role is Role.OFFICER or change.user_id == self.user_id:
            return True
        if change.licence_id is None:
            return change.user_id is None
        return change.licence_id == self.licence_id


@dataclass(eq=False)
class Subscription:
    """Pending topics are a set, so a slow client costs no memory however many changes it misses."""

    subscriber: Subscriber
    pending_topics: set[Topic] = field(default_factory=set)
    has_pending_topics: asyncio.Event = field(default_factory=asyncio.Event)

    async def wait_for_topics(self, timeout_seconds: float) -> list[Topic]:
        """Return and clear the pending topics. The list is empty after `timeout_seconds`."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self.has_pending_topics.wait(), timeout_seconds)
        topics = sorted(self.pending_topics)
        self.pending_topics.clear()
        self.has_pending_topics.clear()
        return topics


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self.libpq_url = build_libpq_url(database_url)
        self.subscriptions: set[Subscription] = set()

    @contextmanager
    def subscribe(self, subscriber: Subscriber) -> Iterator[Subscription]:
        subscription = Subscription(subscriber)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def dispatch_change(self, change: Change) -> None:
        for subscription in self.subscriptions:
            if subscription.subscriber.is_affected_by(change):
                subscription.pending_topics.update(change.topics)
                subscription.has_pending_topics.set()

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except psycopg.OperationalError as error:
                logger.warning("The LISTEN connection failed (%s); reconnecting", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.libpq_url, autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # PostgreSQL keeps no notifications for a disconnected listener.
            self.dispatch_change(Change(topics=list(Topic)))
            async for notification in connection.notifies():
                self.dispatch_change(Change.model_validate_json(notification.payload))

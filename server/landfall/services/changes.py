"""Publishing the changes that live updates are made from."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Topic
from landfall.schemas.live import Change

CHANGE_CHANNEL = "landfall_changes"
NOTIFY_CHANGE = select(func.pg_notify(CHANGE_CHANNEL, bindparam("payload")))


async def publish_change(
    session: AsyncSession,
    topics: list[Topic],
    licence_id: UUID | None,
    user_id: UUID | None = None,
) -> None:
    """Tell officers, the fishers of `licence_id` and the user `user_id` to refetch `topics`.

    With neither id, every user is told. PostgreSQL delivers the message only on commit.
    """
    change = Change(topics=topics, licence_id=licence_id, user_id=user_id)
    await session.execute(NOTIFY_CHANGE, {"payload": change.model_dump_json()})

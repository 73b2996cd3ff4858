"""Publishing the changes that live updates are made from."""

import json
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Topic

CHANGE_CHANNEL = "landfall_changes"


async def publish_change(
    session: AsyncSession,
    topics: list[Topic],
    licence_id: UUID | None,
    user_id: UUID | None = None,
) -> None:
    """Tell officers, the fishers of `licence_id` and the user `user_id` to refetch `topics`.

    With neither id, every user is told. PostgreSQL delivers the message only on commit.
    """
    change = {"topics": topics, "licenceId": licence_id, "userId": user_id}
    await session.execute(select(func.pg_notify(CHANGE_CHANNEL, json.dumps(change, default=str))))

"""The state of the provider's feed as a whole."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.tracker import DELAYED_AFTER, FEED_RECOVERY_PERIOD, FeedState, FeedStatus
from landfall.models.tracker import FeedOutage, TrackerPing


async def get_feed_status(session: AsyncSession, now: datetime) -> FeedStatus:
    recent_outage_start = select(func.min(FeedOutage.started_at)).where(
        FeedOutage.ended_at.between(now - FEED_RECOVERY_PERIOD, now)
    )
    result = await session.execute(
        select(func.max(TrackerPing.at), recent_outage_start.scalar_subquery())
    )
    newest_ping_at, recent_outage_started_at = result.one()
    if newest_ping_at is None or now - newest_ping_at > DELAYED_AFTER:
        return FeedStatus(FeedState.OUTAGE, newest_ping_at)
    if recent_outage_started_at is not None:
        return FeedStatus(FeedState.RECOVERING, recent_outage_started_at)
    return FeedStatus(FeedState.RUNNING)

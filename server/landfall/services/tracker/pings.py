"""Storing the provider's pings, and deleting them after their retention."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Topic
from landfall.domain.time import get_now
from landfall.domain.tracker import FeedState, FeedStatus, get_tracker_state
from landfall.models.licences import Vessel
from landfall.models.tracker import FeedOutage, LatestPing, TrackerPing
from landfall.schemas.tracker import Ping, PingBatchReply, RejectedPing
from landfall.services.changes import publish_change
from landfall.services.tracker.feed import get_feed_status

PING_RETENTION = timedelta(days=90)
MAX_PROVIDER_CLOCK_SKEW = timedelta(seconds=30)
# Above this number of licences, one message to every user is cheaper than one for each licence.
MAX_TARGETED_CHANGE_COUNT = 50


async def record_pings(session: AsyncSession, items: Sequence[object]) -> PingBatchReply:
    """Store the valid pings among `items`, and report each of the others by its index."""
    now = get_now()
    pings_by_index, rejected = parse_pings(items, now)
    vessel_ids = await get_vessel_ids(
        session, {ping.tracker_id for ping in pings_by_index.values()}
    )
    pings = []
    for index, ping in pings_by_index.items():
        if ping.tracker_id in vessel_ids:
            pings.append(ping)
        else:
            message = f"No vessel has trackerId {ping.tracker_id}."
            rejected.append(RejectedPing(index=index, code="unknown_tracker", message=message))

    if pings:
        # Concurrent batches that overlap in different orders would deadlock.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("tracker_pings"))))
        feed_before = await get_feed_status(session, now)
        await insert_pings(session, pings, vessel_ids)
        await update_latest_pings(session, pings, vessel_ids, now)
        await record_outage_end(session, feed_before, now)
    rejected.sort(key=lambda rejection: rejection.index)
    return PingBatchReply(accepted_count=len(pings), rejected=rejected)


def parse_pings(
    items: Sequence[object], now: datetime
) -> tuple[dict[int, Ping], list[RejectedPing]]:
    pings_by_index = {}
    rejected = []
    for index, item in enumerate(items):
        try:
            ping = Ping.model_validate(item, from_attributes=False)
        except ValidationError as error:
            detail = error.errors()[0]
            field_name = detail["loc"][0] if detail["loc"] else "ping"
            message = f"{field_name}: {detail['msg']}."
            rejected.append(RejectedPing(index=index, code="invalid_ping", message=message))
            continue
        if ping.at > now + MAX_PROVIDER_CLOCK_SKEW:
            message = f"at is after the server time, {now.isoformat(timespec='seconds')}."
            rejected.append(RejectedPing(index=index, code="future_ping", message=message))
        else:
            pings_by_index[index] = ping
    return pings_by_index, rejected


async def get_vessel_ids(session: AsyncSession, tracker_ids: Collection[str]) -> dict[str, UUID]:
    rows = await session.execute(
        select(Vessel.tracker_id, Vessel.id).where(Vessel.tracker_id.in_(tracker_ids))
    )
    return {row.tracker_id: row.id for row in rows}


async def insert_pings(
    session: AsyncSession, pings: list[Ping], vessel_ids: dict[str, UUID]
) -> None:
    """Bind one array for each column, so that the whole batch is one statement."""
    values_by_column = {
        TrackerPing.vessel_id: [vessel_ids[ping.tracker_id] for ping in pings],
        TrackerPing.tracker_id: [ping.tracker_id for ping in pings],
        TrackerPing.at: [ping.at for ping in pings],
        TrackerPing.lat: [ping.lat for ping in pings],
        TrackerPing.lon: [ping.lon for ping in pings],
    }
    rows = select(
        *(
            func.unnest(literal(values, ARRAY(column.type)))
            for column, values in values_by_column.items()
        )
    )
    await session.execute(
        insert(TrackerPing).from_select(list(values_by_column), rows).on_conflict_do_nothing()
    )


async def update_latest_pings(
    session: AsyncSession, pings: list[Ping], vessel_ids: dict[str, UUID], now: datetime
) -> None:
    """Keep each vessel's newest ping, and publish a change only where the state changes."""
    newest_pings: dict[UUID, Ping] = {}
    for ping in sorted(pings, key=lambda ping: ping.at, reverse=True):
        newest_pings.setdefault(vessel_ids[ping.tracker_id], ping)
    stored_rows = await session.execute(
        select(Vessel.id, Vessel.licence_id, LatestPing.at)
        .outerjoin(LatestPing)
        .where(Vessel.id.in_(newest_pings))
    )

    rows = []
    changed_licence_ids = set()
    for vessel_id, licence_id, stored_at in stored_rows:
        ping = newest_pings[vessel_id]
        if stored_at is None or ping.at > stored_at:
            rows.append({"vessel_id": vessel_id, "at": ping.at, "lat": ping.lat, "lon": ping.lon})
            if get_tracker_state(ping.at, now) is not get_tracker_state(stored_at, now):
                changed_licence_ids.add(licence_id)
    if rows:
        statement = insert(LatestPing)
        new_values = {name: statement.excluded[name] for name in ("at", "lat", "lon")}
        await session.execute(
            statement.on_conflict_do_update(index_elements=["vessel_id"], set_=new_values), rows
        )
    await publish_tracker_changes(session, changed_licence_ids)


async def publish_tracker_changes(session: AsyncSession, licence_ids: Collection[UUID]) -> None:
    if len(licence_ids) > MAX_TARGETED_CHANGE_COUNT:
        await publish_change(session, [Topic.TRACKER], licence_id=None)
        return
    for licence_id in licence_ids:
        await publish_change(session, [Topic.TRACKER], licence_id)


async def record_outage_end(session: AsyncSession, feed_before: FeedStatus, now: datetime) -> None:
    if feed_before.state is not FeedState.OUTAGE or feed_before.outage_started_at is None:
        return
    if (await get_feed_status(session, now)).state is not FeedState.OUTAGE:
        session.add(FeedOutage(started_at=feed_before.outage_started_at, ended_at=now))


async def delete_expired_pings(session: AsyncSession) -> None:
    await session.execute(delete(TrackerPing).where(TrackerPing.at < get_now() - PING_RETENTION))

"""Opening and closing tracker faults, with one mail to the fisher for each."""

from datetime import datetime

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.time import BRISBANE, get_now
from landfall.domain.tracker import FeedState, TrackerState, get_tracker_state
from landfall.models.licences import Vessel
from landfall.models.tracker import TrackerFault
from landfall.services.mail_queue import enqueue_mail
from landfall.services.tracker.board import VesselAtSea, list_vessels_at_sea
from landfall.services.tracker.feed import get_feed_status
from landfall.services.tracker.pings import publish_tracker_changes


async def update_tracker_faults(session: AsyncSession, contact_phone: str) -> None:
    # Overlapping runs would both see a new fault.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("tracker_faults"))))
    now = get_now()
    # Read before the vessels: a batch that ends an outage in between then opens no fault.
    feed = await get_feed_status(session, now)
    silent_vessels = [
        at_sea
        for at_sea in await list_vessels_at_sea(session, now)
        if at_sea.vessel.tracker_id is not None
        and get_tracker_state(at_sea.last_ping_at, now) is TrackerState.NOT_REPORTING
    ]
    changed_licence_ids = set(
        await session.scalars(
            update(TrackerFault)
            .where(
                TrackerFault.closed_at.is_(None),
                TrackerFault.vessel_id.not_in([at_sea.vessel.id for at_sea in silent_vessels]),
                Vessel.id == TrackerFault.vessel_id,
            )
            .values(closed_at=now)
            .returning(Vessel.licence_id)
            .execution_options(synchronize_session=False)
        )
    )
    if feed.state is FeedState.RUNNING:
        for at_sea in silent_vessels:
            if at_sea.fault_opened_at is None:
                open_fault(session, at_sea, contact_phone, now)
                changed_licence_ids.add(at_sea.vessel.licence_id)
    await publish_tracker_changes(session, changed_licence_ids)


def open_fault(
    session: AsyncSession, at_sea: VesselAtSea, contact_phone: str, now: datetime
) -> None:
    session.add(
        TrackerFault(
            vessel_id=at_sea.vessel.id,
            operation_id=at_sea.operation_id,
            last_ping_at=at_sea.last_ping_at,
            opened_at=now,
        )
    )
    enqueue_mail(
        session,
        recipient=at_sea.fisher_email,
        subject=f"The tracker on {at_sea.vessel.name} is not reporting",
        body=build_fault_mail_body(at_sea, contact_phone),
    )


def build_fault_mail_body(at_sea: VesselAtSea, contact_phone: str) -> str:
    vessel = at_sea.vessel
    silence = f"Fisheries has had no position from tracker {vessel.tracker_id}"
    silence += f" on {vessel.name} ({vessel.mark})"
    if at_sea.last_ping_at is not None:
        last_ping_at = at_sea.last_ping_at.astimezone(BRISBANE)
        silence += f" since {last_ping_at:%H:%M on %d %B} (Queensland time)"
    if vessel.is_primary:
        instruction = (
            "Until it reports again or you land, report your position every"
            f" {format_interval(at_sea.report_interval_minutes)}: open Landfall, go to Tracker and"
            f" tap Report my position. If you cannot use the app, phone {contact_phone}."
        )
    else:
        instruction = (
            "Only your primary boat can report positions in the app."
            f" Phone Fisheries on {contact_phone}."
        )
    advice = "Check that the tracker has power and a clear view of the sky."
    return "\n\n".join([f"Hello {at_sea.fisher_name},", f"{silence}.", advice, instruction])


def format_interval(minutes: int) -> str:
    if minutes % 60:
        return f"{minutes} minutes"
    return "hour" if minutes == 60 else f"{minutes // 60} hours"

"""A stand-in for the tracking provider, in which each tracker can be stopped and started."""

import argparse
import asyncio
import contextlib
import math
import os
from datetime import datetime, timedelta

import httpx
from sqlalchemy import Boolean, Column, Double, MetaData, Table, Text, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateSchema, CreateTable

from landfall.cli import open_transaction
from landfall.domain.time import get_now
from landfall.models.licences import Vessel
from landfall.models.tracker import FeedOutage, LatestPing
from landfall.schemas.tracker import MAX_BATCH_SIZE
from landfall.services.tracker.pings import record_pings

POLL_INTERVAL_SECONDS = 5
LIVE_PING_INTERVAL = timedelta(minutes=1)
HISTORY_PING_INTERVAL = timedelta(minutes=10)
HISTORY_PERIOD = timedelta(hours=12)
# Each vessel circles its centre at about 4 knots.
CIRCLE_RADIUS_DEGREES = 0.06
CIRCLE_PERIOD = timedelta(hours=6)
# Off Bowen.
DEFAULT_CENTRE = {"lat": -19.7, "lon": 148.85}

# The table is in the dev database, so that a reset clears it, but outside the server's schema.
simulated_trackers = Table(
    "simulated_trackers",
    MetaData(schema="dev"),
    Column("tracker_id", Text, primary_key=True),
    Column("lat", Double, nullable=False),
    Column("lon", Double, nullable=False),
    Column("is_running", Boolean, nullable=False),
)


async def create_table(session: AsyncSession) -> None:
    await session.execute(CreateSchema("dev", if_not_exists=True))
    await session.execute(CreateTable(simulated_trackers, if_not_exists=True))


def build_pings(
    tracker_id: str, lat: float, lon: float, after: datetime, last_at: datetime
) -> list[dict[str, object]]:
    """Return pings around `lat` and `lon`, from `last_at` back to but excluding `after`."""
    pings = []
    for index in range(math.ceil((last_at - after) / HISTORY_PING_INTERVAL)):
        at = last_at - index * HISTORY_PING_INTERVAL
        angle = math.tau * at.timestamp() / CIRCLE_PERIOD.total_seconds()
        pings.append(
            {
                "trackerId": tracker_id,
                "at": at.isoformat(),
                "lat": round(lat + CIRCLE_RADIUS_DEGREES * math.sin(angle), 5),
                "lon": round(lon + CIRCLE_RADIUS_DEGREES * math.cos(angle), 5),
            }
        )
    return pings


async def add_simulated_tracker(
    session: AsyncSession,
    tracker_id: str,
    lat: float,
    lon: float,
    last_ping_age: timedelta = timedelta(0),
) -> None:
    """Record 12 hours of pings. The tracker stays stopped unless `last_ping_age` is zero."""
    await create_table(session)
    await session.execute(
        insert(simulated_trackers).values(
            tracker_id=tracker_id, lat=lat, lon=lon, is_running=not last_ping_age
        )
    )
    last_at = get_now() - last_ping_age
    await record_pings(
        session, build_pings(tracker_id, lat, lon, last_at - HISTORY_PERIOD, last_at)
    )
    # Seeding a stopped tracker before a running one looks like the end of a feed outage.
    await session.execute(delete(FeedOutage))


async def list_due_pings(session: AsyncSession, is_first_batch: bool) -> list[dict[str, object]]:
    """The first batch also fills the history for the time in which the simulator was off."""
    now = get_now()
    rows = await session.execute(
        select(simulated_trackers, LatestPing.at)
        .join(Vessel, Vessel.tracker_id == simulated_trackers.c.tracker_id)
        .outerjoin(LatestPing)
        .where(simulated_trackers.c.is_running)
    )
    pings = []
    for row in rows:
        if row.at is None or now - row.at >= LIVE_PING_INTERVAL:
            after = now - LIVE_PING_INTERVAL
            if is_first_batch and row.at is not None:
                after = max(row.at, now - HISTORY_PERIOD)
            pings += build_pings(row.tracker_id, row.lat, row.lon, after, now)
    return pings


async def run_simulator(arguments: argparse.Namespace) -> None:
    async with open_transaction() as session:
        await create_table(session)
    headers = {"X-Api-Key": os.environ["TRACKER_API_KEY"]}
    is_first_batch = True
    async with httpx.AsyncClient(
        base_url=arguments.api_url, headers=headers, trust_env=False
    ) as client:
        while True:
            async with open_transaction() as session:
                pings = await list_due_pings(session, is_first_batch)
            try:
                for start in range(0, len(pings), MAX_BATCH_SIZE):
                    batch = {"pings": pings[start : start + MAX_BATCH_SIZE]}
                    (await client.post("/tracker/pings", json=batch)).raise_for_status()
                is_first_batch = False
            except httpx.HTTPError as error:
                is_api_starting = is_first_batch and isinstance(error, httpx.ConnectError)
                if not is_api_starting:
                    print(f"POST /tracker/pings failed and will be retried: {error!r}", flush=True)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def set_running(arguments: argparse.Namespace) -> None:
    tracker_id = arguments.tracker_id
    async with open_transaction() as session:
        if await session.scalar(select(Vessel).where(Vessel.tracker_id == tracker_id)) is None:
            raise SystemExit(f"No vessel has tracker_id {tracker_id}. The list command shows them.")
        await create_table(session)
        await session.execute(
            insert(simulated_trackers)
            .values(tracker_id=tracker_id, is_running=arguments.is_running, **DEFAULT_CENTRE)
            .on_conflict_do_update(
                index_elements=["tracker_id"], set_={"is_running": arguments.is_running}
            )
        )
    print(f"{tracker_id} {'started' if arguments.is_running else 'stopped'}")


async def print_trackers(_arguments: argparse.Namespace) -> None:
    async with open_transaction() as session:
        await create_table(session)
        rows = await session.execute(
            select(Vessel.tracker_id, Vessel.name, simulated_trackers.c.is_running)
            .outerjoin(simulated_trackers, simulated_trackers.c.tracker_id == Vessel.tracker_id)
            .where(Vessel.tracker_id.is_not(None))
            .order_by(Vessel.tracker_id)
        )
    for tracker_id, vessel_name, is_running in rows:
        print(f"{tracker_id:<12}{'running' if is_running else 'stopped':<10}{vessel_name}")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=__doc__)
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("run", help="post the pings of running trackers to the API")
    command.add_argument("--api-url", required=True)
    command.set_defaults(run_command=run_simulator)

    commands.add_parser("list", help="list the trackers").set_defaults(run_command=print_trackers)

    for name, is_running in (("start", True), ("stop", False)):
        command = commands.add_parser(name, help=f"{name} one tracker's pings")
        command.add_argument("tracker_id")
        command.set_defaults(run_command=set_running, is_running=is_running)
    return parser


if __name__ == "__main__":
    parsed_arguments = build_parser().parse_args()
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(parsed_arguments.run_command(parsed_arguments))

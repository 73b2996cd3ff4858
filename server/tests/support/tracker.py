"""Builders for pings and manual position reports."""

from sqlalchemy import delete

from landfall.domain.time import get_now
from landfall.models.tracker import FeedOutage, TrackerPing
from tests.conftest import TEST_SETTINGS
from tests.support.clock import format_time_ago
from tests.support.factories import build_body
from tests.support.notices import start_operation

PROVIDER_HEADERS = {"X-Api-Key": TEST_SETTINGS["TRACKER_API_KEY"]}


def build_ping(vessel, at=None, **fields):
    at = at or get_now().isoformat()
    return {"trackerId": vessel.tracker_id, "at": at, "lat": -19.703, "lon": 148.855} | fields


def build_manual_report(vessel, **fields):
    defaults = {"vesselId": str(vessel.id), "lat": -19.8, "lon": 148.7, "at": get_now().isoformat()}
    return build_body(**(defaults | fields))


async def post_pings(client, *pings):
    return await client.post("/tracker/pings", json={"pings": pings}, headers=PROVIDER_HEADERS)


async def get_tracker(client, vessel):
    return (await client.get(f"/tracker/{vessel.id}")).json()


async def start_departed_operation(client, fisher, **fields):
    """Lodge a trip that departed a day ago, and return its operation id."""
    defaults = {"departAt": format_time_ago(days=1)}
    return (await start_operation(client, fisher, **(defaults | fields)))["id"]


async def reset_feed(session):
    """The feed's state spans every vessel, so a test of it starts without other tests' pings."""
    await session.execute(delete(TrackerPing))
    await session.execute(delete(FeedOutage))
    await session.commit()

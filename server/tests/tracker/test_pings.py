import asyncio
import json
from datetime import datetime
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import func, select

from landfall.models.tracker import TrackerPing
from landfall.services.changes import CHANGE_CHANNEL
from landfall.services.tracker.pings import delete_expired_pings
from tests.support.clock import format_time_ago
from tests.support.factories import save_records
from tests.support.tracker import build_ping, get_tracker, post_pings


async def count_pings(session, vessel):
    return await session.scalar(select(func.count()).where(TrackerPing.vessel_id == vessel.id))


@pytest.fixture
async def list_changes(database_url):
    """Return a function that returns the changes published since its last call."""
    url = database_url.replace("+psycopg", "")
    async with await psycopg.AsyncConnection.connect(url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANGE_CHANNEL}")

        async def read_notifications():
            # PostgreSQL delivers pending notifications before it answers a statement.
            await connection.execute("SELECT 1")
            return [json.loads(item.payload) async for item in connection.notifies(timeout=0.1)]

        yield read_notifications


@pytest.mark.parametrize("headers", [{}, {"X-Api-Key": "wrong"}, {"X-Api-Key": "clé".encode()}])
async def test_batch_without_the_api_key_is_refused(fisher, fisher_client, headers):
    body = {"pings": [build_ping(fisher.vessel)]}

    response = await fisher_client.post("/tracker/pings", json=body, headers=headers)

    assert response.status_code == 401


async def test_ping_sets_the_status_and_position(fisher, fisher_client):
    await post_pings(fisher_client, build_ping(fisher.vessel, lat=-16.92, lon=145.78))

    tracker = await get_tracker(fisher_client, fisher.vessel)

    assert (tracker["state"], tracker["lat"], tracker["lon"]) == ("reporting", -16.92, 145.78)


@pytest.mark.parametrize("is_one_batch", [True, False])
async def test_older_ping_does_not_replace_a_newer_one(fisher, fisher_client, is_one_batch):
    newer = build_ping(fisher.vessel, "2026-03-10T10:05:00+10:00")
    older = build_ping(fisher.vessel, "2026-03-10T10:00:00+10:00")

    for batch in [[newer, older]] if is_one_batch else [[newer], [older]]:
        await post_pings(fisher_client, *batch)

    tracker = await get_tracker(fisher_client, fisher.vessel)
    assert tracker["lastPingAt"] == "2026-03-10T00:05:00Z"


async def test_repeated_ping_is_stored_once(session, fisher, anonymous_client):
    ping = build_ping(fisher.vessel)
    await post_pings(anonymous_client, ping, ping)

    response = await post_pings(anonymous_client, ping)

    assert response.json() == {"acceptedCount": 1, "rejected": []}
    assert await count_pings(session, fisher.vessel) == 1


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"lat": 91}, "invalid_ping"),
        ({"lon": None}, "invalid_ping"),
        ({"at": "2026-03-10T10:00:00"}, "invalid_ping"),
        ({"trackerId": "VT\x00"}, "invalid_ping"),
        ({"trackerId": "VT-UNKNOWN"}, "unknown_tracker"),
        ({"at": "2099-01-01T00:00:00Z"}, "future_ping"),
    ],
)
async def test_bad_ping_is_reported_by_index_and_the_rest_are_kept(
    session, fisher, anonymous_client, fields, expected_code
):
    pings = [build_ping(fisher.vessel, format_time_ago(minutes=age)) for age in range(3)]
    pings[1] |= fields

    [rejection] = (await post_pings(anonymous_client, *pings)).json()["rejected"]

    assert (rejection["index"], rejection["code"]) == (1, expected_code)
    assert await count_pings(session, fisher.vessel) == 2


async def test_item_that_is_not_an_object_is_reported_by_index(anonymous_client):
    response = await post_pings(anonymous_client, None, "ping", [1])

    assert [rejection["index"] for rejection in response.json()["rejected"]] == [0, 1, 2]


async def test_batch_of_5000_is_stored(session, fisher, anonymous_client):
    pings = [build_ping(fisher.vessel, format_time_ago(minutes=age)) for age in range(5000)]

    await post_pings(anonymous_client, *pings)

    assert await count_pings(session, fisher.vessel) == 5000


async def test_batch_of_5001_is_refused(fisher, anonymous_client):
    response = await post_pings(anonymous_client, *[build_ping(fisher.vessel)] * 5001)

    assert response.status_code == 422


async def test_concurrent_batches_in_opposite_orders_all_succeed(fisher, anonymous_client):
    pings = [build_ping(fisher.vessel, format_time_ago(minutes=age)) for age in range(200)]

    responses = await asyncio.gather(
        *(post_pings(anonymous_client, *batch) for batch in [pings, pings[::-1]] * 2)
    )

    assert [response.status_code for response in responses] == [200] * 4


async def test_ping_that_changes_no_state_publishes_nothing(fisher, fisher_client, list_changes):
    await post_pings(fisher_client, build_ping(fisher.vessel, format_time_ago(minutes=5)))
    await list_changes()

    await post_pings(fisher_client, build_ping(fisher.vessel))

    assert await list_changes() == []


async def test_resumed_tracker_is_published_to_its_licence(fisher, fisher_client, list_changes):
    await post_pings(fisher_client, build_ping(fisher.vessel))

    [change] = await list_changes()

    assert (change["topics"], change["licenceId"]) == (["tracker"], str(fisher.primary_licence.id))


async def test_pings_are_deleted_after_90_days(session, fisher, anonymous_client):
    pings = [build_ping(fisher.vessel, format_time_ago(days=age)) for age in (89, 91)]
    await post_pings(anonymous_client, *pings)

    await delete_expired_pings(session)

    assert await count_pings(session, fisher.vessel) == 1


async def test_history_holds_the_ping_periods_of_12_hours(fisher, fisher_client):
    times = [format_time_ago(minutes=age) for age in (800, 200, 180, 10)]
    await post_pings(fisher_client, *(build_ping(fisher.vessel, at) for at in times))

    periods = (await get_tracker(fisher_client, fisher.vessel))["pingPeriods"]

    actual = [datetime.fromisoformat(at) for period in periods for at in period.values()]
    assert actual == [datetime.fromisoformat(times[index]) for index in (1, 2, 3, 3)]


async def test_tracker_that_never_pinged_is_not_reporting(fisher, fisher_client):
    tracker = await get_tracker(fisher_client, fisher.vessel)

    assert (tracker["state"], tracker["lastPingAt"]) == ("not_reporting", None)


async def test_moved_tracker_takes_no_positions_to_its_new_vessel(
    session, fisher, other_fisher, other_fisher_client
):
    await post_pings(other_fisher_client, build_ping(fisher.vessel))
    tracker_id = fisher.vessel.tracker_id
    fisher.vessel.tracker_id = None
    await save_records(session, fisher.vessel)
    other_fisher.vessel.tracker_id = tracker_id
    await save_records(session, other_fisher.vessel)

    tracker = await get_tracker(other_fisher_client, other_fisher.vessel)

    assert (tracker["lat"], tracker["pingPeriods"]) == (None, [])


async def test_tracker_of_another_licence_is_not_found(other_fisher, fisher_client):
    response = await fisher_client.get(f"/tracker/{other_fisher.vessel.id}")

    assert response.status_code == 404


async def test_unknown_vessel_is_not_found(officer_client):
    assert (await officer_client.get(f"/tracker/{uuid4()}")).status_code == 404

from datetime import timedelta

import pytest

from tests.support.clock import advance_clock, format_time_ago
from tests.support.factories import create_fisher
from tests.support.tracker import (
    build_manual_report,
    build_ping,
    post_pings,
    start_departed_operation,
)

pytestmark = pytest.mark.usefixtures("running_feed")


@pytest.fixture
def create_vessel_at_sea(session, create_client):
    async def create_vessel(ping_age_minutes, symbol="RQ", report_age_minutes=None):
        fisher = await create_fisher(session)
        client = await create_client(fisher.user)
        await start_departed_operation(client, fisher, symbol=symbol)
        await post_pings(
            client, build_ping(fisher.vessel, format_time_ago(minutes=ping_age_minutes))
        )
        if report_age_minutes is not None:
            at = format_time_ago(minutes=report_age_minutes)
            report = build_manual_report(fisher.vessel, at=at)
            await client.post("/manual-position-reports", json=report)
        return fisher.vessel

    return create_vessel


async def list_board_items(client, *vessels):
    vessel_ids = {str(vessel.id) for vessel in vessels}
    board = (await client.get("/officer/trackers")).json()
    return [item for item in board["items"] if item["vessel"]["id"] in vessel_ids]


async def test_board_lists_the_worst_first(officer_client, create_vessel_at_sea):
    reporting = await create_vessel_at_sea(5)
    delayed = await create_vessel_at_sea(45)
    not_reporting = await create_vessel_at_sea(600, report_age_minutes=10)
    overdue = await create_vessel_at_sea(150, symbol="T1")

    items = await list_board_items(officer_client, reporting, delayed, not_reporting, overdue)

    expected = [overdue, not_reporting, delayed, reporting]
    assert [item["vessel"]["mark"] for item in items] == [vessel.mark for vessel in expected]


@pytest.mark.parametrize(
    ("symbol", "report_age_minutes", "expected"),
    [("T1", 59, False), ("T1", 61, True), ("RQ", 239, False), ("RQ", 241, True)],
)
async def test_report_is_overdue_after_the_interval_of_its_fishery(
    officer_client, create_vessel_at_sea, symbol, report_age_minutes, expected
):
    vessel = await create_vessel_at_sea(600, symbol, report_age_minutes)

    [item] = await list_board_items(officer_client, vessel)

    assert item["isOverdue"] is expected


async def test_vessel_in_port_is_not_listed(fisher, officer_client):
    assert await list_board_items(officer_client, fisher.vessel) == []


async def test_vessel_with_two_active_trips_is_listed_once(fisher, fisher_client, officer_client):
    await start_departed_operation(fisher_client, fisher)
    newest_operation_id = await start_departed_operation(fisher_client, fisher)

    [item] = await list_board_items(officer_client, fisher.vessel)

    assert item["operationId"] == newest_operation_id


async def test_silence_of_the_whole_feed_is_shown_as_an_outage(officer_client):
    with advance_clock(timedelta(minutes=31)):
        board = (await officer_client.get("/officer/trackers")).json()

    assert board["feedState"] == "outage"


async def test_outage_makes_no_report_overdue(officer_client, create_vessel_at_sea):
    vessel = await create_vessel_at_sea(5, symbol="T1")

    with advance_clock(timedelta(hours=3)):
        [item] = await list_board_items(officer_client, vessel)

    assert item["isOverdue"] is False


async def test_fisher_cannot_read_the_board(fisher_client):
    assert (await fisher_client.get("/officer/trackers")).status_code == 403

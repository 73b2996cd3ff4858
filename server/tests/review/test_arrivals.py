import pytest

from landfall.services import arrivals
from tests.support.clock import format_from_now
from tests.support.factories import generate_code
from tests.support.logbook import build_effort_day
from tests.support.notices import (
    CORAL_TROUT,
    build_amending_notice,
    build_emergency_notice,
    build_lines,
    build_prior_notice,
    build_weight_notice,
    lodge_notice,
    lodge_submission,
    start_operation,
)


@pytest.fixture
def landing_place():
    """A landing place that no other test uses."""
    return generate_code("Jetty ")


@pytest.fixture
def start_trip(fisher_client, fisher, landing_place):
    async def start_trip_to_landing_place(hours_to_landing=None):
        expected_at = hours_to_landing and format_from_now(hours=hours_to_landing)
        return await start_operation(
            fisher_client,
            fisher,
            departAt=format_from_now(hours=-6),
            landingPlace=landing_place,
            expectedLandAt=expected_at,
        )

    return start_trip_to_landing_place


async def get_arrivals_page(officer_client, landing_place, **params):
    params |= {"landingPlace": landing_place}
    return (await officer_client.get("/officer/arrivals", params=params)).raise_for_status().json()


async def list_arrivals(officer_client, landing_place):
    return (await get_arrivals_page(officer_client, landing_place))["items"]


async def list_operation_ids(officer_client, landing_place):
    return [item["operationId"] for item in await list_arrivals(officer_client, landing_place)]


async def test_arrivals_are_ordered_by_expected_time(officer_client, landing_place, start_trip):
    later, overdue, sooner = [await start_trip(hours) for hours in (5, -1, 2)]

    operation_ids = await list_operation_ids(officer_client, landing_place)

    assert operation_ids == [overdue["id"], sooner["id"], later["id"]]


async def test_emergency_comes_first(officer_client, fisher_client, landing_place, start_trip):
    await start_trip(hours_to_landing=1)
    trip = await start_trip()
    notice = build_emergency_notice(trip, expectedLandAt=format_from_now(hours=4))
    await lodge_notice(fisher_client, notice)

    first, _ = await list_arrivals(officer_client, landing_place)

    assert (first["operationId"], first["emergencyReason"]) == (trip["id"], notice["reason"])


async def test_trip_without_a_landing_time_is_not_listed(officer_client, landing_place, start_trip):
    await start_trip()

    assert await list_arrivals(officer_client, landing_place) == []


async def test_landed_trip_is_not_listed(officer_client, fisher_client, landing_place, start_trip):
    await lodge_notice(fisher_client, build_weight_notice(await start_trip(hours_to_landing=1)))

    assert await list_arrivals(officer_client, landing_place) == []


async def test_amendment_moves_the_arrival(
    officer_client, fisher_client, landing_place, start_trip
):
    new_place = generate_code("Wharf ")
    amendment = build_amending_notice(await start_trip(hours_to_landing=2), new_place)
    await lodge_submission(fisher_client, "/amending-notices", amendment)

    [arrival] = await list_arrivals(officer_client, new_place)

    assert arrival["amendment"]["oldPlace"] == landing_place
    assert arrival["latestNoticeId"] == amendment["id"]


async def test_on_board_comes_from_the_notice_submitted_last(
    officer_client, fisher_client, landing_place, start_trip
):
    trip = await start_trip()
    earlier = build_prior_notice(trip, 100)
    await lodge_notice(fisher_client, build_prior_notice(trip, 300))
    await lodge_notice(fisher_client, earlier)

    [arrival] = await list_arrivals(officer_client, landing_place)

    assert arrival["onBoard"] == {"source": "notice", "lines": build_lines({CORAL_TROUT: 300})}


async def test_on_board_without_a_notice_comes_from_the_current_log(
    officer_client, fisher_client, landing_place, start_trip
):
    trip = await start_trip(hours_to_landing=2)
    for weight_kg in (900, 90):
        day = build_effort_day(trip, catch=build_lines({CORAL_TROUT: weight_kg}))
        await lodge_submission(fisher_client, "/effort-days", day)

    [arrival] = await list_arrivals(officer_client, landing_place)

    assert arrival["onBoard"] == {"source": "log", "lines": build_lines({CORAL_TROUT: 90})}


async def test_on_board_ignores_a_superseded_day_with_a_later_submission_time(
    officer_client, fisher_client, landing_place, start_trip
):
    trip = await start_trip(hours_to_landing=2)
    current_day = build_effort_day(trip, catch=build_lines({CORAL_TROUT: 90}))
    superseded_day = build_effort_day(trip, catch=build_lines({CORAL_TROUT: 900}))
    for day in (superseded_day, current_day):
        await lodge_submission(fisher_client, "/effort-days", day)

    [arrival] = await list_arrivals(officer_client, landing_place)

    assert arrival["onBoard"]["lines"] == build_lines({CORAL_TROUT: 90})


async def test_landing_places_are_counted_whatever_the_filter(
    officer_client, landing_place, start_trip
):
    await start_trip(hours_to_landing=1)
    await start_trip(hours_to_landing=2)

    page = await get_arrivals_page(officer_client, "Another place")

    assert {"name": landing_place, "arrivalCount": 2} in page["landingPlaces"]


async def test_arrivals_are_paged(officer_client, landing_place, start_trip, monkeypatch):
    monkeypatch.setattr(arrivals, "PAGE_SIZE", 1)
    await start_trip(hours_to_landing=1)
    last = await start_trip(hours_to_landing=2)
    cursor = (await get_arrivals_page(officer_client, landing_place))["nextCursor"]

    page = await get_arrivals_page(officer_client, landing_place, cursor=cursor)

    assert [item["operationId"] for item in page["items"]] == [last["id"]]
    assert page["nextCursor"] is None

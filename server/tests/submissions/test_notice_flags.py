import pytest

from tests.support.clock import format_from_now
from tests.support.notices import (
    BLUE_SWIMMER_CRAB,
    CORAL_TROUT,
    MIXED_CORAL_TROUT,
    REDTHROAT_EMPEROR,
    SPOTTED_MACKEREL,
    build_emergency_notice,
    build_lines,
    build_prior_notice,
    build_retained_notice,
    build_weight_notice,
    lodge_notice,
    start_operation,
)

pytestmark = pytest.mark.usefixtures("quota_unit")


async def get_flags(client, notice):
    return (await lodge_notice(client, notice))["flags"]


async def test_timely_prior_notice_has_no_flag(fisher_client, active_operation):
    assert await get_flags(fisher_client, build_prior_notice(active_operation)) == []


async def test_prior_notice_received_twenty_minutes_before_landing_is_late(
    fisher_client, active_operation
):
    notice = build_prior_notice(
        active_operation,
        submittedAt=format_from_now(minutes=-100),
        expectedLandAt=format_from_now(minutes=20),
    )

    assert await get_flags(fisher_client, notice) == ["received_late"]


async def test_emergency_notice_needs_no_lead_time(fisher_client, active_operation):
    assert await get_flags(fisher_client, build_emergency_notice(active_operation)) == []


@pytest.mark.parametrize("build_notice", [build_prior_notice, build_emergency_notice])
async def test_notice_received_after_the_landing_is_late(
    fisher_client, active_operation, build_notice
):
    delayed_notice = build_notice(active_operation)
    await lodge_notice(fisher_client, build_weight_notice(active_operation))

    assert await get_flags(fisher_client, delayed_notice) == ["received_late"]


@pytest.mark.parametrize(
    ("place", "expected_flags"), [("Mackay", ["landing_place_mismatch"]), (" bowen", [])]
)
async def test_another_landing_place_is_flagged(
    fisher_client, active_operation, place, expected_flags
):
    notice = build_prior_notice(active_operation, landingPlace=place)

    assert await get_flags(fisher_client, notice) == expected_flags


@pytest.mark.parametrize(
    ("species", "expected_flags"), [(CORAL_TROUT, ["no_prior_notice"]), (SPOTTED_MACKEREL, [])]
)
async def test_only_quota_species_need_a_prior_notice(
    fisher_client, active_operation, species, expected_flags
):
    notice = build_weight_notice(active_operation, lines=build_lines({species: 50}))

    assert await get_flags(fisher_client, notice) == expected_flags


@pytest.mark.parametrize(
    ("weights_kg", "is_flagged"),
    [
        ({CORAL_TROUT: 220}, False),
        ({CORAL_TROUT: 180}, False),
        ({CORAL_TROUT: 220.01}, True),
        ({CORAL_TROUT: 179.99}, True),
        ({CORAL_TROUT: 200, SPOTTED_MACKEREL: 5}, True),
        ({SPOTTED_MACKEREL: 200}, True),
    ],
)
async def test_weight_over_a_tenth_from_the_prior_notice_is_flagged(
    fisher_client, active_operation, weights_kg, is_flagged
):
    await lodge_notice(fisher_client, build_prior_notice(active_operation, weight_kg=200))
    notice = build_weight_notice(active_operation, lines=build_lines(weights_kg))

    assert ("prior_weight_mismatch" in await get_flags(fisher_client, notice)) is is_flagged


async def test_weight_is_compared_with_the_last_submitted_forecast(fisher_client, active_operation):
    earlier_notice = build_prior_notice(active_operation, weight_kg=100)
    await lodge_notice(fisher_client, build_emergency_notice(active_operation, weight_kg=200))
    await lodge_notice(fisher_client, earlier_notice)

    assert await get_flags(fisher_client, build_weight_notice(active_operation, 200)) == []


async def test_retained_fish_count_towards_the_forecast_weight(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_prior_notice(active_operation, weight_kg=200))
    await lodge_notice(fisher_client, build_retained_notice(active_operation, weight_kg=50))

    assert await get_flags(fisher_client, build_weight_notice(active_operation, 150)) == []


@pytest.mark.parametrize(
    ("weights_kg", "expected_flags"),
    [
        ({CORAL_TROUT: 1000}, []),
        ({CORAL_TROUT: 1000.01}, ["over_quota"]),
        ({CORAL_TROUT: 600, MIXED_CORAL_TROUT: 600}, ["over_quota"]),
        ({REDTHROAT_EMPEROR: 5}, ["no_allocation"]),
    ],
)
async def test_quota_flags(fisher_client, active_operation, weights_kg, expected_flags):
    notice = build_retained_notice(active_operation, lines=build_lines(weights_kg))

    assert await get_flags(fisher_client, notice) == expected_flags


async def test_species_that_needs_no_unit_in_this_fishery_has_no_flag(fisher, fisher_client):
    trawl_operation = await start_operation(fisher_client, fisher, symbol="T1")
    notice = build_weight_notice(trawl_operation, lines=build_lines({BLUE_SWIMMER_CRAB: 40}))

    assert await get_flags(fisher_client, notice) == []

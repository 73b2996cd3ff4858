import pytest

from tests.support.clock import format_from_now
from tests.support.notices import (
    build_amending_notice,
    build_weight_notice,
    get_detail,
    get_refusal,
    lodge_notice,
    lodge_submission,
)


async def lodge_amendment(client, notice):
    return await lodge_submission(client, "/amending-notices", notice)


async def get_old_place(client, notice):
    return (await get_detail(client, notice))["content"]["oldPlace"]


async def test_old_place_is_that_of_the_previous_amendment(fisher_client, active_operation):
    await lodge_amendment(fisher_client, build_amending_notice(active_operation, "Mackay"))
    second = build_amending_notice(active_operation, "Townsville")

    await lodge_amendment(fisher_client, second)

    assert await get_old_place(fisher_client, second) == "Mackay"


async def test_old_place_ignores_a_later_amendment_that_arrived_first(
    fisher_client, active_operation
):
    first = build_amending_notice(active_operation, "Mackay")
    await lodge_amendment(fisher_client, build_amending_notice(active_operation, "Townsville"))

    await lodge_amendment(fisher_client, first)

    assert await get_old_place(fisher_client, first) == "Bowen"


@pytest.mark.parametrize(
    ("lead_minutes", "expected_flags"), [(61, []), (59, ["insufficient_lead_time"])]
)
async def test_amendment_that_leaves_under_an_hour_is_flagged(
    fisher_client, active_operation, lead_minutes, expected_flags
):
    expected_at = format_from_now(minutes=lead_minutes)
    notice = build_amending_notice(active_operation, newExpectedAt=expected_at)

    assert (await lodge_amendment(fisher_client, notice))["flags"] == expected_flags


async def test_amendment_received_after_the_landing_is_late(fisher_client, active_operation):
    delayed_notice = build_amending_notice(active_operation)
    await lodge_notice(fisher_client, build_weight_notice(active_operation))

    assert (await lodge_amendment(fisher_client, delayed_notice))["flags"] == ["received_late"]


async def test_amendment_submitted_after_the_landing_is_refused(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_weight_notice(active_operation))
    notice = build_amending_notice(active_operation)

    response = await fisher_client.post("/amending-notices", json=notice)

    assert get_refusal(response) == (409, "operation_not_active")


async def test_amendment_needs_a_reason(fisher_client, active_operation):
    notice = build_amending_notice(active_operation, reason="  ")

    response = await fisher_client.post("/amending-notices", json=notice)

    assert list(response.json()["fieldErrors"]) == ["reason"]

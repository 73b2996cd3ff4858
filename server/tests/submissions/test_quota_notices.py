from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.clock import format_from_now
from tests.support.notices import (
    CORAL_TROUT,
    build_correction,
    build_emergency_notice,
    build_lines,
    build_prior_notice,
    build_retained_notice,
    build_weight_notice,
    close_operation,
    get_balance,
    get_detail,
    get_operation,
    get_refusal,
    get_reported_kg,
    lodge_notice,
    start_operation,
)


@pytest.mark.parametrize(
    ("build_notice", "expected_status", "expected_reported_kg"),
    [
        (build_prior_notice, "active", 0),
        (build_emergency_notice, "active", 0),
        (build_retained_notice, "active", 250),
        (build_weight_notice, "landed", 250),
    ],
)
async def test_each_kind_has_its_effect(
    fisher_client, active_operation, quota_unit, build_notice, expected_status, expected_reported_kg
):
    await lodge_notice(fisher_client, build_notice(active_operation, weight_kg=250))

    assert (await get_operation(fisher_client, active_operation))["status"] == expected_status
    assert await get_reported_kg(fisher_client, quota_unit) == expected_reported_kg


@pytest.mark.parametrize(
    ("build_notice", "fields", "expected_code"),
    [
        (build_prior_notice, {"expectedLandAt": None}, "expected_time_required"),
        (build_prior_notice, {"lines": []}, "lines_required"),
        (build_prior_notice, {"lines": build_lines({"0": 1})}, "unknown_species"),
        (build_emergency_notice, {"expectedLandAt": None}, "expected_time_required"),
        (build_emergency_notice, {"reason": None}, "reason_too_short"),
        (build_weight_notice, {"landedAt": None}, "landing_time_required"),
        (build_weight_notice, {"landedAt": "2099-01-01T00:00:00Z"}, "landing_in_future"),
        (build_weight_notice, {"landedAt": "2020-01-01T00:00:00Z"}, "landing_before_departure"),
        (build_weight_notice, {"lines": []}, "lines_required"),
        (build_weight_notice, {"nilCatch": True}, "invalid_nil_catch"),
        (build_weight_notice, {"lines": build_lines({CORAL_TROUT: 1}) * 101}, "invalid_request"),
        (build_retained_notice, {"nilCatch": True, "lines": []}, "invalid_nil_catch"),
    ],
)
async def test_broken_rule_is_refused(
    fisher_client, active_operation, build_notice, fields, expected_code
):
    notice = build_notice(active_operation, **fields)

    response = await fisher_client.post("/quota-notices", json=notice)

    assert get_refusal(response) == (422, expected_code)


async def test_operation_of_another_licence_is_not_found(other_fisher_client, active_operation):
    notice = build_weight_notice(active_operation)

    response = await other_fisher_client.post("/quota-notices", json=notice)

    assert get_refusal(response) == (404, "operation_not_found")


async def test_nil_catch_lands_the_operation(fisher_client, active_operation):
    await lodge_notice(
        fisher_client, build_weight_notice(active_operation, nilCatch=True, lines=[])
    )

    assert (await get_operation(fisher_client, active_operation))["status"] == "landed"


async def test_trip_cancelled_before_departure_can_be_landed(fisher, fisher_client):
    operation = await start_operation(fisher_client, fisher, departAt=format_from_now(hours=5))
    notice = build_weight_notice(operation, nilCatch=True, lines=[])

    response = await fisher_client.post("/quota-notices", json=notice)

    assert response.status_code == 201


async def test_landing_now_is_accepted_from_a_clock_that_is_seconds_fast(
    fisher_client, active_operation
):
    notice = build_weight_notice(active_operation, submittedAt=format_from_now(seconds=20))

    response = await fisher_client.post("/quota-notices", json=notice)

    assert response.status_code == 201


async def test_prior_notice_submitted_after_the_landing_is_refused(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_weight_notice(active_operation))

    response = await fisher_client.post("/quota-notices", json=build_prior_notice(active_operation))

    assert get_refusal(response) == (409, "operation_not_active")


async def test_weight_notice_for_a_closed_operation_is_refused(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_weight_notice(active_operation))
    await close_operation(fisher_client, active_operation)

    response = await fisher_client.post(
        "/quota-notices", json=build_weight_notice(active_operation)
    )

    assert get_refusal(response) == (409, "operation_closed")


async def test_retained_notice_received_after_the_closure_still_counts(
    fisher_client, active_operation, quota_unit
):
    delayed_notice = build_retained_notice(active_operation, weight_kg=20)
    await lodge_notice(fisher_client, build_weight_notice(active_operation, weight_kg=250))
    await close_operation(fisher_client, active_operation)

    receipt = await lodge_notice(fisher_client, delayed_notice)

    assert receipt["flags"] == ["received_late"]
    assert await get_reported_kg(fisher_client, quota_unit) == 270


class TestCorrection:
    @pytest.fixture
    async def original(self, fisher_client, active_operation, quota_unit):
        await lodge_notice(fisher_client, build_retained_notice(active_operation, weight_kg=400))
        notice = build_weight_notice(active_operation, weight_kg=2500)
        await lodge_notice(fisher_client, notice)
        return notice

    async def test_only_the_latest_version_counts(self, fisher_client, quota_unit, original):
        assert (await get_balance(fisher_client, quota_unit))["availableKg"] == -1900

        await lodge_notice(fisher_client, build_correction(original, weight_kg=250))

        assert (await get_balance(fisher_client, quota_unit))["availableKg"] == 350

    async def test_every_version_is_kept(self, fisher_client, original):
        second = build_correction(original, weight_kg=250)
        third = build_correction(second, weight_kg=260)
        await lodge_notice(fisher_client, second)
        await lodge_notice(fisher_client, third)

        versions = (await get_detail(fisher_client, second))["versions"]

        assert [item["content"]["lines"][0]["weightKg"] for item in versions] == [2500, 250, 260]

    async def test_corrected_weight_is_not_judged_with_the_original(self, fisher_client, original):
        receipt = await lodge_notice(fisher_client, build_correction(original, weight_kg=250))

        assert receipt["flags"] == ["no_prior_notice", "correction"]

    async def test_corrected_landing_time_replaces_the_operations(
        self, fisher_client, active_operation, original
    ):
        landed_at = format_from_now()
        await lodge_notice(fisher_client, build_correction(original, 250, landedAt=landed_at))

        operation = await get_operation(fisher_client, active_operation)

        assert datetime.fromisoformat(operation["landedAt"]) == datetime.fromisoformat(landed_at)

    async def test_version_is_superseded_once(self, fisher_client, original):
        await lodge_notice(fisher_client, build_correction(original, weight_kg=250))

        response = await fisher_client.post("/quota-notices", json=build_correction(original, 260))

        assert get_refusal(response) == (409, "already_superseded")

    @pytest.mark.parametrize(
        ("fields", "expected_refusal"),
        [
            ({"reason": None}, (422, "reason_required")),
            ({"kind": "retained"}, (422, "not_correctable")),
            ({"supersedesId": str(uuid4())}, (404, "original_not_found")),
        ],
    )
    async def test_broken_rule_is_refused(self, fisher_client, original, fields, expected_refusal):
        correction = build_correction(original, weight_kg=250, **fields)

        response = await fisher_client.post("/quota-notices", json=correction)

        assert get_refusal(response) == expected_refusal

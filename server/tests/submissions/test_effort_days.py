from datetime import date, datetime, timedelta

import pytest

from landfall.domain.effort_dates import is_within_operation_dates
from landfall.domain.time import get_now, to_brisbane_date
from landfall.models.submissions import Submission
from tests.support.logbook import build_effort_day, build_no_fishing_day, lodge_day
from tests.support.notices import (
    CORAL_TROUT,
    build_weight_notice,
    close_operation,
    lodge_notice,
    start_operation,
)
from tests.support.rule_cases import read_rule_cases


@pytest.fixture
async def march_operation(fisher, fisher_client):
    depart_at = "2026-03-10T05:00:00+10:00"
    return await start_operation(fisher_client, fisher, departAt=depart_at, submittedAt=depart_at)


async def lodge_days(client, *days):
    for day in days:
        await lodge_day(client, day)


async def get_superseded_id(session, day):
    submission = await session.get_one(Submission, day["id"])
    return submission.supersedes_id and str(submission.supersedes_id)


@pytest.mark.parametrize("case", read_rule_cases("effortDates"))
def test_effort_date_range(case):
    is_allowed = is_within_operation_dates(
        date.fromisoformat(case["date"]),
        depart_at=datetime.fromisoformat(case["departAt"]),
        landed_at=case["landedAt"] and datetime.fromisoformat(case["landedAt"]),
        now=datetime.fromisoformat(case["now"]),
    )

    assert is_allowed == case["isAllowed"]


async def test_departure_date_is_accepted(fisher_client, march_operation):
    day = build_effort_day(march_operation, date="2026-03-10")

    response = await fisher_client.post("/effort-days", json=day)

    assert response.status_code == 201


async def test_day_before_departure_is_refused(fisher_client, march_operation):
    day = build_effort_day(march_operation, date="2026-03-09")

    response = await fisher_client.post("/effort-days", json=day)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"date": "Day outside operation dates"}


async def test_day_after_submission_is_refused(fisher_client, active_operation):
    tomorrow = to_brisbane_date(get_now() + timedelta(days=1))
    day = build_effort_day(active_operation, date=tomorrow.isoformat())

    response = await fisher_client.post("/effort-days", json=day)

    assert response.json()["code"] == "day_outside_operation"


async def test_no_fishing_day_needs_only_a_reason(fisher_client, active_operation):
    response = await fisher_client.post("/effort-days", json=build_no_fishing_day(active_operation))

    assert response.status_code == 201


async def test_fishing_day_with_no_catch_is_accepted(fisher_client, active_operation):
    day = build_effort_day(active_operation, catch=[])

    response = await fisher_client.post("/effort-days", json=day)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"lat": None}, "lat"),
        ({"lat": -90.1}, "lat"),
        ({"lon": 180.1}, "lon"),
        ({"gear": None}, "gear"),
        ({"effortValue": None}, "effortValue"),
        ({"effortValue": 0}, "effortValue"),
        ({"effortUnit": None}, "effortUnit"),
        ({"noFishingReason": "Bad weather"}, "noFishingReason"),
        ({"catch": [{"species": "0", "weightKg": 1}]}, "catch.0.species"),
        ({"catch": [{"species": CORAL_TROUT, "weightKg": 0}]}, "catch.0.weightKg"),
        ({"catch": [{"species": CORAL_TROUT, "weightKg": 100_000.01}]}, "catch.0.weightKg"),
    ],
)
async def test_refusal_names_the_field(fisher_client, active_operation, fields, expected_field):
    day = build_effort_day(active_operation, **fields)

    response = await fisher_client.post("/effort-days", json=day)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


async def test_blank_no_fishing_reason_is_refused(fisher_client, active_operation):
    day = build_no_fishing_day(active_operation, noFishingReason="  ")

    response = await fisher_client.post("/effort-days", json=day)

    assert response.status_code == 422


async def test_revision_supersedes_the_latest_version(session, fisher_client, active_operation):
    first, second, third = (build_effort_day(active_operation) for _ in range(3))

    await lodge_days(fisher_client, first, second, third)

    assert await get_superseded_id(session, second) == first["id"]
    assert await get_superseded_id(session, third) == second["id"]


async def test_another_date_supersedes_nothing(session, fisher_client, march_operation):
    first = build_effort_day(march_operation, date="2026-03-10")
    second = build_effort_day(march_operation, date="2026-03-11")

    await lodge_days(fisher_client, first, second)

    assert await get_superseded_id(session, second) is None


async def test_operation_of_another_licence_is_not_found(other_fisher_client, active_operation):
    day = build_effort_day(active_operation)

    response = await other_fisher_client.post("/effort-days", json=day)

    assert response.status_code == 404


async def test_day_after_landing_is_refused(fisher_client, march_operation):
    notice = build_weight_notice(march_operation, landedAt="2026-03-12T16:00:00+10:00")
    await lodge_notice(fisher_client, notice)
    day = build_effort_day(march_operation, date="2026-03-13")

    response = await fisher_client.post("/effort-days", json=day)

    assert response.json()["code"] == "day_outside_operation"


async def test_day_of_a_closed_operation_is_a_conflict(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_weight_notice(active_operation))
    await close_operation(fisher_client, active_operation)

    response = await fisher_client.post("/effort-days", json=build_effort_day(active_operation))

    assert (response.status_code, response.json()["code"]) == (409, "operation_closed")


async def test_day_submitted_before_the_closure_is_flagged_late(fisher_client, active_operation):
    day = build_effort_day(active_operation)
    await lodge_notice(fisher_client, build_weight_notice(active_operation))
    await close_operation(fisher_client, active_operation)

    receipt = await lodge_day(fisher_client, day)

    assert receipt["flags"] == ["received_late"]

"""The notice rules that the app also enforces, run through the API from the shared tables."""

from datetime import datetime

import pytest

from tests.support.clock import freeze_time
from tests.support.factories import build_body
from tests.support.notices import (
    build_emergency_notice,
    build_prior_notice,
    build_weight_notice,
    get_operation,
    lodge_submission,
    start_operation,
)
from tests.support.rule_cases import read_rule_cases

PATHS = {
    "quota_notice": "/quota-notices",
    "amending_notice": "/amending-notices",
    "disposal_record": "/disposal-records",
}


def get_expected_status(case):
    return 201 if case["isAllowed"] else 422


def parse_state(state):
    times = [state["expectedLandAt"], state["landedAt"]]
    instants = [time and datetime.fromisoformat(time) for time in times]
    return state["status"], state["landingPlace"], *instants


@pytest.fixture
def _frozen_time():
    """The tables' instants fall on this day."""
    with freeze_time("2027-03-10 20:00"):
        yield


pytestmark = pytest.mark.usefixtures("_frozen_time")


@pytest.mark.parametrize("case", read_rule_cases("priorLeadTime"))
async def test_prior_lead_time(fisher_client, active_operation, case):
    notice = build_prior_notice(
        active_operation, submittedAt=case["submittedAt"], expectedLandAt=case["expectedLandAt"]
    )

    response = await fisher_client.post("/quota-notices", json=notice)

    assert response.status_code == get_expected_status(case)


@pytest.mark.parametrize("case", read_rule_cases("emergencyReason"))
async def test_emergency_reason(fisher_client, active_operation, case):
    notice = build_emergency_notice(active_operation, reason=case["reason"])

    response = await fisher_client.post("/quota-notices", json=notice)

    assert response.status_code == get_expected_status(case)


@pytest.mark.parametrize("case", read_rule_cases("lineWeight"))
async def test_line_weight(fisher_client, active_operation, case):
    notice = build_weight_notice(active_operation, weight_kg=case["weightKg"])

    response = await fisher_client.post("/quota-notices", json=notice)

    assert response.status_code == get_expected_status(case)


@pytest.mark.parametrize("case", read_rule_cases("operationState"))
async def test_operation_state(fisher, fisher_client, case):
    first, *others = case["submissions"]
    operation = await start_operation(
        fisher_client, fisher, submittedAt=first["submittedAt"], **first["content"]
    )

    for submission in others:
        identity = {name: submission[name] for name in ["id", "submittedAt"] if name in submission}
        body = build_body(operationId=operation["id"], **identity, **submission["content"])
        await lodge_submission(fisher_client, PATHS[submission["entityType"]], body)

    state = await get_operation(fisher_client, operation)
    assert parse_state(state) == parse_state(case["expected"])

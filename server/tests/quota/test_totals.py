"""The reported weight equals an independent sum, under random and concurrent use."""

import asyncio
from collections import Counter
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.factories import build_pre_trip_notice, create_colleague, create_fisher
from tests.support.notices import (
    CORAL_TROUT,
    MIXED_CORAL_TROUT,
    REDTHROAT_EMPEROR,
    SPOTTED_MACKEREL,
    build_correction,
    build_retained_notice,
    build_weight_notice,
    create_quota_unit,
    get_reported_kg,
    lodge_notice,
    start_operation,
)

CATEGORY_BY_SPECIES = {
    CORAL_TROUT: "CT",
    MIXED_CORAL_TROUT: "CT",
    REDTHROAT_EMPEROR: "RTE",
    SPOTTED_MACKEREL: None,
}
LINE = st.fixed_dictionaries(
    {
        "species": st.sampled_from(list(CATEGORY_BY_SPECIES)),
        "weightKg": st.integers(1, 10_000_000).map(lambda hundredths: hundredths / 100),
    }
)
STEP = st.tuples(
    st.sampled_from(["weight", "retained", "correction", "replay"]),
    st.lists(LINE, min_size=1, max_size=4),
    st.integers(0, 20),
)


def build_step_notice(step, operation, accepted_notices):
    action, lines, index = step
    if action == "weight":
        return build_weight_notice(operation, lines=lines)
    if action == "retained" or not accepted_notices:
        return build_retained_notice(operation, lines=lines)
    earlier_notice = accepted_notices[index % len(accepted_notices)]
    if action == "replay":
        return earlier_notice
    return build_correction(earlier_notice, weight_kg=None, lines=lines)


def sum_category_kg(notices, category):
    superseded_ids = {notice.get("supersedesId") for notice in notices}
    return float(
        sum(
            Decimal(str(line["weightKg"]))
            for notice in notices
            if notice["id"] not in superseded_ids
            for line in notice["lines"]
            if CATEGORY_BY_SPECIES[line["species"]] == category
        )
    )


def predict_status(notice, accepted_notices):
    if notice in accepted_notices:
        return 200
    superseded_ids = [other.get("supersedesId") for other in accepted_notices]
    return 409 if "supersedesId" in notice and notice["supersedesId"] in superseded_ids else 201


@seed(20270111)
@settings(
    max_examples=25,
    deadline=None,
    database=None,
    # Each example creates a licence of its own.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(steps=st.lists(STEP, min_size=5, max_size=15))
async def test_reported_weight_equals_an_independent_sum(session, create_client, steps):
    fisher = await create_fisher(session)
    client = await create_client(fisher.user)
    units = [await create_quota_unit(session, fisher, category) for category in ["CT", "RTE"]]
    operation = await start_operation(client, fisher)
    accepted_notices = []

    for step in steps:
        notice = build_step_notice(step, operation, accepted_notices)
        response = await client.post("/quota-notices", json=notice)

        assert response.status_code == predict_status(notice, accepted_notices)
        if response.status_code == 201:
            accepted_notices.append(notice)
        for unit in units:
            expected_kg = sum_category_kg(accepted_notices, unit.category)
            assert await get_reported_kg(client, unit) == expected_kg


async def post_concurrently(requests, path="/quota-notices"):
    return await asyncio.gather(*[client.post(path, json=body) for client, body in requests])


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_concurrent_notices_corrections_and_replays_give_the_exact_total(
    session, create_client, fisher, fisher_client, active_operation, quota_unit
):
    colleague = await create_colleague(session, fisher)
    colleague_client = await create_client(colleague.user)
    colleague_operation = await start_operation(colleague_client, colleague)
    original = build_weight_notice(active_operation, weight_kg=500)
    await lodge_notice(fisher_client, original)
    requests = []
    for _ in range(10):
        requests += [(fisher_client, build_weight_notice(active_operation, 10.01))] * 3
        requests += [(colleague_client, build_retained_notice(colleague_operation, 1.1))] * 3
        requests += [(fisher_client, build_correction(original, 50))]

    responses = await post_concurrently(requests)

    assert count_statuses(responses) == {201: 21, 200: 40, 409: 9}
    assert await get_reported_kg(fisher_client, quota_unit) == 161.1


@pytest.mark.usefixtures("quota_unit")
async def test_only_the_concurrent_notices_past_the_allocation_are_flagged(
    fisher_client, active_operation
):
    requests = [(fisher_client, build_retained_notice(active_operation, 100)) for _ in range(13)]

    responses = await post_concurrently(requests)

    assert sum("over_quota" in response.json()["flags"] for response in responses) == 3


async def test_one_id_from_two_licences_at_once_is_stored_once(
    fisher, fisher_client, other_fisher, other_fisher_client
):
    notice = build_pre_trip_notice(fisher)
    other_notice = build_pre_trip_notice(other_fisher, id=notice["id"])

    responses = await post_concurrently(
        [(fisher_client, notice), (other_fisher_client, other_notice)], "/pre-trip-notices"
    )

    assert count_statuses(responses) == {201: 1, 409: 1}

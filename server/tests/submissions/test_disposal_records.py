from decimal import Decimal

import pytest

from landfall.domain.landed_weight import get_landed_weights, list_exceeded_species
from landfall.domain.operation_history import sum_weights
from tests.support.logbook import (
    build_disposal_line,
    build_disposal_record,
    build_effort_day,
    create_receiver,
    get_operation_status,
    lodge_day,
)
from tests.support.notices import (
    REDTHROAT_EMPEROR,
    build_correction,
    build_retained_notice,
    build_weight_notice,
    lodge_notice,
    start_operation,
)
from tests.support.rule_cases import read_rule_cases

SNAPPER = "37353001"


@pytest.fixture
async def landed_operation(fisher_client, active_operation):
    """An operation with 180 kg of coral trout logged and 200 kg weighed."""
    await lodge_day(fisher_client, build_effort_day(active_operation))
    await lodge_notice(fisher_client, build_weight_notice(active_operation, 200))
    return active_operation


async def post_disposal(client, operation, *lines):
    return await client.post("/disposal-records", json=build_disposal_record(operation, *lines))


async def log_catch(client, operation, species, weight_kg):
    day = build_effort_day(operation, catch=[{"species": species, "weightKg": weight_kg}])
    await lodge_day(client, day)


@pytest.mark.parametrize("case", read_rule_cases("landedWeight"))
def test_landed_weight_limit(case):
    weighed, retained, logged, disposed = (
        sum_weights((line["species"], Decimal(str(line["weightKg"]))) for line in case[key])
        for key in ["weighed", "retained", "logged", "disposed"]
    )

    landed = get_landed_weights(weighed, retained, logged)

    assert list_exceeded_species(disposed, landed) == case["exceededSpecies"]


async def test_disposal_of_the_weighed_weight_closes_the_operation(fisher_client, landed_operation):
    response = await post_disposal(fisher_client, landed_operation, build_disposal_line(200))

    assert (response.status_code, response.json()["flags"]) == (201, [])
    assert await get_operation_status(fisher_client, landed_operation) == "closed"


async def test_disposal_over_the_weighed_weight_is_refused(fisher_client, landed_operation):
    response = await post_disposal(fisher_client, landed_operation, build_disposal_line(200.1))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {
        "lines.0.weightKg": "Common coral trout: 200.1 kg is more than the 200 kg that you landed."
    }


async def test_decimal_weights_add_up_exactly(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_weight_notice(active_operation, 3.3))
    lines = [build_disposal_line(1.1), build_disposal_line(2.2)]

    response = await post_disposal(fisher_client, active_operation, *lines)

    assert response.status_code == 201


async def test_superseded_weight_notice_does_not_count(fisher_client, active_operation):
    notice = build_weight_notice(active_operation, 2500)
    await lodge_notice(fisher_client, notice)
    await lodge_notice(fisher_client, build_correction(notice, 250))

    response = await post_disposal(fisher_client, active_operation, build_disposal_line(251))

    assert response.json()["code"] == "disposal_exceeds_landed"


async def test_record_submitted_before_a_lower_correction_is_late(fisher_client, active_operation):
    notice = build_weight_notice(active_operation, 200)
    await lodge_notice(fisher_client, notice)
    record = build_disposal_record(active_operation, build_disposal_line(200))
    await lodge_notice(fisher_client, build_correction(notice, 150))

    response = await fisher_client.post("/disposal-records", json=record)

    assert (response.status_code, response.json().get("flags")) == (201, ["received_late"])


async def test_record_submitted_before_a_higher_correction_has_no_flag(
    fisher_client, active_operation
):
    notice = build_weight_notice(active_operation, 20)
    await lodge_notice(fisher_client, notice)
    record = build_disposal_record(active_operation, build_disposal_line(200))
    await lodge_notice(fisher_client, build_correction(notice, 200))

    response = await fisher_client.post("/disposal-records", json=record)

    assert (response.status_code, response.json()["flags"]) == (201, [])


async def test_superseded_effort_day_does_not_count(fisher_client, landed_operation):
    await log_catch(fisher_client, landed_operation, SNAPPER, 50)
    await log_catch(fisher_client, landed_operation, SNAPPER, 40)
    line = build_disposal_line(41, species=SNAPPER)

    response = await post_disposal(fisher_client, landed_operation, line)

    assert response.json()["code"] == "disposal_exceeds_landed"


async def test_retained_fish_can_be_disposed_of(fisher_client, landed_operation):
    await lodge_notice(fisher_client, build_retained_notice(landed_operation, 30))

    response = await post_disposal(fisher_client, landed_operation, build_disposal_line(230))

    assert response.status_code == 201


async def test_empty_record_closes_a_trip_with_no_catch(fisher_client, active_operation):
    await lodge_notice(
        fisher_client, build_weight_notice(active_operation, lines=[], nilCatch=True)
    )

    await post_disposal(fisher_client, active_operation)

    assert await get_operation_status(fisher_client, active_operation) == "closed"


async def test_active_operation_is_a_conflict(fisher_client, active_operation):
    response = await post_disposal(fisher_client, active_operation)

    assert (response.status_code, response.json()["code"]) == (409, "operation_not_landed")


async def test_second_record_is_a_conflict(fisher_client, landed_operation):
    await post_disposal(fisher_client, landed_operation, build_disposal_line(100))

    response = await post_disposal(fisher_client, landed_operation, build_disposal_line(100))

    assert (response.status_code, response.json()["code"]) == (409, "operation_closed")


async def test_replay_after_closure_returns_the_original_receipt(fisher_client, landed_operation):
    record = build_disposal_record(landed_operation, build_disposal_line(200))
    original = await fisher_client.post("/disposal-records", json=record)

    replay = await fisher_client.post("/disposal-records", json=record)

    assert (replay.status_code, replay.json()) == (200, original.json())


async def test_disposal_leaves_a_later_operation_active(fisher, fisher_client, landed_operation):
    later = await start_operation(fisher_client, fisher)

    await post_disposal(fisher_client, landed_operation, build_disposal_line(200))

    assert await get_operation_status(fisher_client, landed_operation) == "closed"
    assert await get_operation_status(fisher_client, later) == "active"


async def test_operation_of_another_licence_is_not_found(other_fisher_client, landed_operation):
    response = await post_disposal(other_fisher_client, landed_operation)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("species", "expected_flags"),
    [(REDTHROAT_EMPEROR, ["unreported_quota_species"]), (SNAPPER, [])],
)
async def test_only_a_quota_species_is_flagged_for_having_no_notice(
    fisher_client, landed_operation, species, expected_flags
):
    await log_catch(fisher_client, landed_operation, species, 40)
    line = build_disposal_line(40, species=species)

    response = await post_disposal(fisher_client, landed_operation, line)

    assert response.json()["flags"] == expected_flags


async def test_unknown_buyer_number_is_accepted_and_flagged(fisher_client, landed_operation):
    response = await post_disposal(fisher_client, landed_operation, build_disposal_line(9, "X1"))

    assert (response.status_code, response.json()["flags"]) == (201, ["unknown_receiver"])


async def test_buyer_number_in_lower_case_is_known(session, fisher_client, landed_operation):
    receiver = await create_receiver(session)
    line = build_disposal_line(200, receiver.buyer_number.lower())

    response = await post_disposal(fisher_client, landed_operation, line)

    assert response.json()["flags"] == []


async def test_register_gives_fishers_no_email_address(session, fisher_client):
    receiver = await create_receiver(session)

    items = (await fisher_client.get("/receivers")).json()["items"]

    assert {"buyerNumber": receiver.buyer_number, "name": receiver.name} in items


async def test_register_omits_a_deactivated_buyer(session, fisher_client):
    receiver = await create_receiver(session, is_active=False)

    items = (await fisher_client.get("/receivers")).json()["items"]

    assert receiver.buyer_number not in [item["buyerNumber"] for item in items]

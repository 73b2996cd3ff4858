import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from landfall.domain.time import get_now, to_brisbane_date
from tests.support.admin import build_licence, get_json, get_licence_path
from tests.support.factories import build_pre_trip_notice, create_user
from tests.support.notices import get_refusal

REASON = {"reason": "Unpaid fees"}


async def test_issued_licence_reaches_its_holder(session, officer_client, create_client):
    holder = await create_user(session)
    licence = build_licence(holder, type="fisher")

    await officer_client.post("/officer/authorities", json=licence)

    authorities = await get_json(await create_client(holder), "/me/authorities")
    assert [item["number"] for item in authorities["licences"]] == [licence["number"]]


async def test_symbols_are_normalised(fisher, officer_client):
    licence = build_licence(fisher.user, symbols=[" rq", "L2", "RQ"])

    response = await officer_client.post("/officer/authorities", json=licence)

    assert response.json()["symbols"] == ["L2", "RQ"]


async def test_number_is_a_duplicate_in_any_case_and_spacing(fisher, officer_client):
    licence = build_licence(fisher.user, number=f" {fisher.primary_licence.number.lower()} ")

    response = await officer_client.post("/officer/authorities", json=licence)

    assert get_refusal(response) == (409, "duplicate_licence_number")


async def test_concurrent_requests_issue_one_licence(fisher, officer_client):
    licence = build_licence(fisher.user)

    responses = await asyncio.gather(
        *[officer_client.post("/officer/authorities", json=licence) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("fields", "expected_outcome"),
    [
        ({"type": "fisher"}, (409, "duplicate_fisher_licence")),
        ({"type": "fisher", "symbols": ["RQ"]}, (422, "symbols_not_allowed")),
        ({"symbols": ["ZZ"]}, (422, "unknown_symbol")),
        ({"holderUserId": "00000000-0000-4000-8000-000000000000"}, (422, "invalid_holder")),
        ({"number": "  "}, (422, "invalid_request")),
        ({"expiry": "9999-12-31"}, (422, "invalid_request")),
    ],
)
async def test_invalid_licence_is_refused(fisher, officer_client, fields, expected_outcome):
    licence = build_licence(fisher.user, **fields)

    response = await officer_client.post("/officer/authorities", json=licence)

    assert get_refusal(response) == expected_outcome


async def test_officer_cannot_hold_a_licence(officer, officer_client):
    response = await officer_client.post("/officer/authorities", json=build_licence(officer))

    assert get_refusal(response) == (422, "invalid_holder")


async def test_renewal_makes_an_expired_licence_active(fisher, officer_client):
    expired = build_licence(fisher.user, expiry="2020-06-30")
    issued = await officer_client.post("/officer/authorities", json=expired)
    path = f"/officer/authorities/{issued.json()['id']}"

    await officer_client.post(f"{path}/renew", json={"expiry": "2099-06-30"})

    licence = await get_json(officer_client, path)
    assert (issued.json()["status"], licence["status"]) == ("expired", "active")


async def test_renewal_to_a_past_date_is_refused(fisher, officer_client):
    yesterday = to_brisbane_date(get_now()) - timedelta(days=1)
    path = get_licence_path(fisher.primary_licence)

    response = await officer_client.post(f"{path}/renew", json={"expiry": str(yesterday)})

    assert get_refusal(response) == (422, "expiry_in_past")


async def test_suspension_makes_the_fisher_ineligible(fisher, fisher_client, officer_client):
    await officer_client.post(f"{get_licence_path(fisher.primary_licence)}/suspend", json=REASON)

    authorities = await get_json(fisher_client, "/me/authorities")
    assert authorities["ineligibilityCause"] == "primary_licence_suspended"


async def test_suspended_licence_shows_the_reason(fisher, officer_client):
    path = get_licence_path(fisher.primary_licence)

    await officer_client.post(f"{path}/suspend", json=REASON)

    assert (await get_json(officer_client, path))["suspension"]["reason"] == "Unpaid fees"


async def test_reinstatement_restores_eligibility(fisher, fisher_client, officer_client):
    path = get_licence_path(fisher.fisher_licence)
    await officer_client.post(f"{path}/suspend", json=REASON)

    response = await officer_client.post(f"{path}/reinstate", json={"reason": "Fees paid"})

    assert response.status_code == 204
    assert (await get_json(fisher_client, "/me/authorities"))["eligible"]


async def test_concurrent_suspensions_suspend_once(fisher, officer_client):
    path = f"{get_licence_path(fisher.primary_licence)}/suspend"

    responses = await asyncio.gather(*[officer_client.post(path, json=REASON) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


async def test_active_licence_cannot_be_reinstated(fisher, officer_client):
    path = get_licence_path(fisher.primary_licence)

    response = await officer_client.post(f"{path}/reinstate", json=REASON)

    assert get_refusal(response) == (409, "not_suspended")


async def test_unknown_licence_is_not_found(officer_client):
    response = await officer_client.post(f"/officer/authorities/{uuid4()}/suspend", json=REASON)

    assert get_refusal(response) == (404, "unknown_licence")


async def test_withdrawn_symbol_is_refused_on_a_new_notice(fisher, fisher_client, officer_client):
    path = get_licence_path(fisher.primary_licence)
    await officer_client.put(f"{path}/symbols", json={"symbols": ["T1"]})

    response = await fisher_client.post("/pre-trip-notices", json=build_pre_trip_notice(fisher))

    assert get_refusal(response) == (422, "symbol_not_held")


async def test_notice_submitted_before_a_symbol_was_withdrawn_is_accepted(
    fisher, fisher_client, officer_client
):
    notice = build_pre_trip_notice(fisher)
    path = get_licence_path(fisher.primary_licence)
    await officer_client.put(f"{path}/symbols", json={"symbols": ["T1"]})

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert response.status_code == 201

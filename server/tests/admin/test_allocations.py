import asyncio
from datetime import date

import pytest

from landfall.domain.seasons import Season, get_season_containing
from tests.support.admin import build_allocation, get_json
from tests.support.notices import get_refusal

ADJUSTMENT = {"previousAllocationKg": 1000, "allocationKg": 1250.5, "reason": "Leased in"}


@pytest.fixture
async def adjustment_path(fisher, officer_client):
    allocation = build_allocation(fisher.primary_licence)
    response = await officer_client.post("/officer/quota", json=allocation)
    return f"/officer/quota/{response.json()['id']}/adjust"


@pytest.mark.parametrize(
    ("season_start", "day", "expected_season"),
    [
        ("07-01", date(2027, 6, 30), Season("2026-27", date(2026, 7, 1), date(2027, 6, 30))),
        ("07-01", date(2027, 7, 1), Season("2027-28", date(2027, 7, 1), date(2028, 6, 30))),
        ("01-01", date(2027, 1, 1), Season("2027", date(2027, 1, 1), date(2027, 12, 31))),
    ],
)
def test_season_follows_the_category_start(season_start, day, expected_season):
    assert get_season_containing(season_start, day) == expected_season


async def test_allocation_reaches_the_fisher(fisher, fisher_client, officer_client):
    await officer_client.post("/officer/quota", json=build_allocation(fisher.primary_licence))

    [unit] = (await get_json(fisher_client, "/me/quota"))["items"]
    assert (unit["species"], unit["availableKg"]) == ("Coral trout", 1000)


async def test_next_season_can_be_allocated(fisher, officer_client):
    categories = (await get_json(officer_client, "/officer/quota-seasons"))["items"]
    category, season = categories[0], categories[0]["seasons"][-1]
    allocation = build_allocation(
        fisher.primary_licence, category=category["code"], season=season["label"]
    )

    response = await officer_client.post("/officer/quota", json=allocation)

    assert response.json()["startsOn"] == season["startsOn"]


async def test_concurrent_requests_allocate_once(fisher, officer_client):
    allocation = build_allocation(fisher.primary_licence)

    responses = await asyncio.gather(
        *[officer_client.post("/officer/quota", json=allocation) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"category": "XX"}, "unknown_category"),
        ({"season": "2027"}, "invalid_season"),
        ({"allocationKg": -1}, "invalid_request"),
        ({"allocationKg": 1.234}, "invalid_request"),
    ],
)
async def test_invalid_allocation_is_refused(fisher, officer_client, fields, expected_code):
    allocation = build_allocation(fisher.primary_licence, **fields)

    response = await officer_client.post("/officer/quota", json=allocation)

    assert get_refusal(response) == (422, expected_code)


async def test_fisher_licence_cannot_hold_quota(fisher, officer_client):
    allocation = build_allocation(fisher.fisher_licence)

    response = await officer_client.post("/officer/quota", json=allocation)

    assert get_refusal(response) == (422, "wrong_licence_type")


async def test_adjustment_changes_the_available_weight(officer_client, adjustment_path):
    response = await officer_client.post(adjustment_path, json=ADJUSTMENT)

    assert response.json()["availableKg"] == 1250.5


async def test_adjustment_needs_a_reason(officer_client, adjustment_path):
    response = await officer_client.post(adjustment_path, json=ADJUSTMENT | {"reason": " "})

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_concurrent_adjustment_does_not_overwrite_the_first(officer_client, adjustment_path):
    responses = await asyncio.gather(
        officer_client.post(adjustment_path, json=ADJUSTMENT),
        officer_client.post(adjustment_path, json=ADJUSTMENT | {"allocationKg": 900}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]

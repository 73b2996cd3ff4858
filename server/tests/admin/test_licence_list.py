from datetime import timedelta

import pytest

from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now, to_brisbane_date
from tests.support.admin import get_json, get_licence_path
from tests.support.factories import create_licence, create_user, generate_code


async def search_numbers(officer_client, **params):
    page = await get_json(officer_client, "/officer/authorities", **params)
    return [licence["number"] for licence in page["items"]]


async def create_expiring_licence(session, days_left):
    expiry = to_brisbane_date(get_now()) + timedelta(days=days_left)
    holder = await create_user(session)
    return await create_licence(session, holder, LicenceType.PRIMARY, expiry=expiry)


async def test_search_finds_a_holder_typed_with_a_curly_apostrophe(session, officer_client):
    given_name = generate_code("N")
    holder = await create_user(session, display_name=f"{given_name} O'Brien")
    licence = await create_licence(session, holder, LicenceType.PRIMARY)

    assert await search_numbers(officer_client, search=f"{given_name} O’Brien") == [licence.number]


async def test_search_finds_a_licence_by_mark(fisher, officer_client):
    numbers = await search_numbers(officer_client, search=f" {fisher.tender.mark.lower()} ")

    assert numbers == [fisher.primary_licence.number]


async def test_search_matches_the_words_of_a_name_in_any_order(session, officer_client):
    surname = generate_code("Name")
    holder = await create_user(session, display_name=f"Alex {surname}")
    licence = await create_licence(session, holder, LicenceType.FISHER)

    assert await search_numbers(officer_client, search=f"{surname} alex") == [licence.number]


async def test_search_treats_wildcards_as_text(fisher, officer_client):
    assert await search_numbers(officer_client, search=f"{fisher.vessel.mark[:-1]}_") == []


async def test_pages_list_each_licence_once_in_order(session, fisher, officer_client):
    prefix = generate_code("N")
    for suffix in "CAB":
        await create_licence(session, fisher.user, LicenceType.PRIMARY, number=prefix + suffix)

    first = await get_json(officer_client, "/officer/authorities", search=prefix, limit=2)
    rest = await search_numbers(officer_client, search=prefix, cursor=first["nextCursor"])

    numbers = [licence["number"] for licence in first["items"]] + rest
    assert numbers == [prefix + suffix for suffix in "ABC"]


@pytest.mark.parametrize(
    ("days_left", "expected_statuses"),
    [
        (-1, ["expired"]),
        (0, ["active", "expiring"]),
        (30, ["active", "expiring"]),
        (31, ["active"]),
    ],
)
async def test_status_filter_follows_the_expiry(
    session, officer_client, days_left, expected_statuses
):
    licence = await create_expiring_licence(session, days_left)

    statuses = [
        status
        for status in ["active", "expiring", "suspended", "expired"]
        if await search_numbers(officer_client, search=licence.number, status=status)
    ]

    assert statuses == expected_statuses


async def test_suspension_moves_a_licence_between_counts(fisher, officer_client):
    before = await get_json(officer_client, "/officer/authority-counts")
    path = get_licence_path(fisher.primary_licence)

    await officer_client.post(f"{path}/suspend", json={"reason": "Unpaid fees"})

    after = await get_json(officer_client, "/officer/authority-counts")
    assert after == before | {"active": before["active"] - 1, "suspended": before["suspended"] + 1}

from datetime import date

import pytest

from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now
from landfall.models.licences import Suspension
from tests.support.clock import freeze_time
from tests.support.factories import create_licence, create_user, save_records


async def get_authorities(client):
    return (await client.get("/me/authorities")).json()


async def test_eligible_fisher_has_both_licences(fisher, fisher_client):
    authorities = await get_authorities(fisher_client)

    assert authorities["eligible"] is True
    assert [licence["number"] for licence in authorities["licences"]] == [
        fisher.fisher_licence.number,
        fisher.primary_licence.number,
    ]


async def test_primary_vessel_is_listed_first(fisher_client):
    vessels = (await get_authorities(fisher_client))["vessels"]

    assert [vessel["isPrimary"] for vessel in vessels] == [True, False]


async def test_removed_vessel_is_not_listed(session, fisher, fisher_client):
    fisher.tender.removed_at = get_now()
    await session.commit()

    vessels = (await get_authorities(fisher_client))["vessels"]

    assert [vessel["mark"] for vessel in vessels] == [fisher.vessel.mark]


async def test_user_without_a_licence_is_ineligible(session, create_client):
    client = await create_client(await create_user(session))

    assert (await get_authorities(client))["ineligibilityCause"] == "no_fisher_licence"


async def test_fisher_without_an_association_is_ineligible(session, create_client):
    user = await create_user(session)
    await create_licence(session, user, LicenceType.FISHER)

    authorities = await get_authorities(await create_client(user))

    assert authorities["ineligibilityCause"] == "no_primary_licence"


@pytest.mark.parametrize("licence_name", ["fisher_licence", "primary_licence"])
async def test_suspension_of_either_licence_is_the_cause(
    session, fisher, fisher_client, licence_name
):
    licence = getattr(fisher, licence_name)
    await save_records(session, Suspension(licence_id=licence.id, starts_at=get_now()))

    authorities = await get_authorities(fisher_client)

    assert authorities["ineligibilityCause"] == f"{licence_name}_suspended"


@pytest.mark.parametrize(
    ("brisbane_time", "expected_cause"),
    [("2027-03-10 23:59", None), ("2027-03-11 00:00", "primary_licence_expired")],
)
async def test_licence_is_valid_through_its_expiry_date(
    session, create_client, fisher, brisbane_time, expected_cause
):
    fisher.primary_licence.expiry = date(2027, 3, 10)
    await session.commit()

    with freeze_time(brisbane_time):
        authorities = await get_authorities(await create_client(fisher.user))

    assert authorities["ineligibilityCause"] == expected_cause

import asyncio

from landfall.domain.enums import LicenceType
from tests.support.admin import get_json, get_licence_path
from tests.support.factories import build_pre_trip_notice, create_licence, create_user
from tests.support.notices import get_refusal


async def put_association(officer_client, fisher_licence, primary_licence):
    return await officer_client.put(
        f"{get_licence_path(fisher_licence)}/association",
        json={"primaryLicenceId": str(primary_licence.id)},
    )


async def test_new_association_replaces_the_current_one(
    fisher, fisher_client, other_fisher, officer_client
):
    await put_association(officer_client, fisher.fisher_licence, other_fisher.primary_licence)

    association = (await get_json(fisher_client, "/me/authorities"))["association"]
    assert association["primaryLicenceId"] == str(other_fisher.primary_licence.id)


async def test_concurrent_requests_associate_once(fisher, other_fisher, officer_client):
    licences = (fisher.fisher_licence, other_fisher.primary_licence)

    responses = await asyncio.gather(
        *[put_association(officer_client, *licences) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [204, 409, 409]


async def test_fisher_licence_cannot_be_the_primary(fisher, other_fisher, officer_client):
    response = await put_association(
        officer_client, fisher.fisher_licence, other_fisher.fisher_licence
    )

    assert get_refusal(response) == (422, "wrong_licence_type")


async def test_ended_association_makes_the_fisher_ineligible(fisher, fisher_client, officer_client):
    await officer_client.delete(f"{get_licence_path(fisher.fisher_licence)}/association")

    authorities = await get_json(fisher_client, "/me/authorities")
    assert authorities["ineligibilityCause"] == "no_primary_licence"


async def test_notice_submitted_before_the_association_ended_is_accepted(
    fisher, fisher_client, officer_client
):
    notice = build_pre_trip_notice(fisher)
    await officer_client.delete(f"{get_licence_path(fisher.fisher_licence)}/association")

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert response.json()["flags"] == ["licence_lapsed"]


async def test_setup_offers_the_holders_unassociated_licence(session, officer_client):
    holder = await create_user(session)
    fisher_licence = await create_licence(session, holder, LicenceType.FISHER)
    primary_licence = await create_licence(session, holder, LicenceType.PRIMARY)

    setup = (await get_json(officer_client, get_licence_path(primary_licence)))["setup"]

    assert (setup["fisherLicence"]["id"], setup["isAssociated"]) == (str(fisher_licence.id), False)


async def test_setup_does_not_offer_a_fisher_licence_that_is_in_use(
    session, fisher, officer_client
):
    second_primary = await create_licence(session, fisher.user, LicenceType.PRIMARY)

    setup = (await get_json(officer_client, get_licence_path(second_primary)))["setup"]

    assert setup["fisherLicence"] is None

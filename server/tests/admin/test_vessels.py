from tests.support.admin import build_vessel, get_json, get_licence_path
from tests.support.factories import build_pre_trip_notice
from tests.support.notices import get_refusal
from tests.support.tracker import build_manual_report


async def add_vessel(officer_client, fisher, **fields):
    path = f"{get_licence_path(fisher.primary_licence)}/vessels"
    return await officer_client.post(path, json=build_vessel(**fields))


async def list_vessel_roles(fisher_client):
    vessels = (await get_json(fisher_client, "/me/authorities"))["vessels"]
    return {vessel["name"]: vessel["isPrimary"] for vessel in vessels}


async def test_new_primary_vessel_takes_the_role(fisher, fisher_client, officer_client):
    await add_vessel(officer_client, fisher, isPrimary=True)

    expected_roles = {"Kestrel": True, "Coral Dawn": False, "Dory 1": False}
    assert await list_vessel_roles(fisher_client) == expected_roles


async def test_tender_can_become_the_primary_vessel(fisher, fisher_client, officer_client):
    vessel = build_vessel(name="Dory 1", isPrimary=True)

    await officer_client.put(f"/officer/vessels/{fisher.tender.id}", json=vessel)

    assert await list_vessel_roles(fisher_client) == {"Dory 1": True, "Coral Dawn": False}


async def test_mark_is_a_duplicate_in_any_case_and_spacing(fisher, other_fisher, officer_client):
    response = await add_vessel(officer_client, fisher, mark=f" {other_fisher.vessel.mark.lower()}")

    assert get_refusal(response) == (409, "duplicate_mark")


async def test_tracker_is_on_one_vessel_only(fisher, other_fisher, officer_client):
    vessel = build_vessel(trackerId=other_fisher.vessel.tracker_id)

    response = await officer_client.put(f"/officer/vessels/{fisher.tender.id}", json=vessel)

    assert get_refusal(response) == (409, "duplicate_tracker")


async def test_refused_vessel_leaves_the_primary_vessel(fisher, fisher_client, officer_client):
    await add_vessel(officer_client, fisher, mark=fisher.tender.mark, isPrimary=True)

    assert await list_vessel_roles(fisher_client) == {"Coral Dawn": True, "Dory 1": False}


async def test_removed_vessel_is_not_listed(fisher, fisher_client, officer_client):
    await officer_client.delete(f"/officer/vessels/{fisher.tender.id}")

    assert await list_vessel_roles(fisher_client) == {"Coral Dawn": True}


async def test_removed_vessel_can_join_another_licence(fisher, other_fisher, officer_client):
    await officer_client.delete(f"/officer/vessels/{fisher.vessel.id}")

    response = await add_vessel(
        officer_client, other_fisher, mark=fisher.vessel.mark, trackerId=fisher.vessel.tracker_id
    )

    assert response.status_code == 201


async def test_removed_vessel_cannot_be_changed(fisher, officer_client):
    path = f"/officer/vessels/{fisher.tender.id}"
    await officer_client.delete(path)

    response = await officer_client.put(path, json=build_vessel())

    assert get_refusal(response) == (409, "vessel_removed")


async def test_notice_submitted_before_a_removal_is_accepted(fisher, fisher_client, officer_client):
    notice = build_pre_trip_notice(fisher)
    await officer_client.delete(f"/officer/vessels/{fisher.vessel.id}")

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert response.status_code == 201


async def test_manual_report_submitted_before_a_change_of_primary_vessel_is_accepted(
    fisher, fisher_client, officer_client
):
    report = build_manual_report(fisher.vessel)
    await add_vessel(officer_client, fisher, isPrimary=True)

    response = await fisher_client.post("/manual-position-reports", json=report)

    assert response.status_code == 201

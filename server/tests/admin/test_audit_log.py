import json

import psycopg
import pytest

from landfall.services.changes import CHANGE_CHANNEL
from tests.support.admin import (
    build_allocation,
    build_vessel,
    get_json,
    get_licence_path,
    list_audit_entries,
)
from tests.support.factories import generate_code

NOTIFICATION_TIMEOUT_SECONDS = 10
LICENCE_CHANGES = [
    ("POST", "renew", {"expiry": "2098-06-30"}, "licence_renewed"),
    ("POST", "suspend", {"reason": "Unpaid fees"}, "licence_suspended"),
    ("PUT", "symbols", {"symbols": ["RQ"]}, "symbols_removed"),
]


@pytest.mark.parametrize(("method", "path", "body", "expected_action"), LICENCE_CHANGES)
async def test_change_is_audited(fisher, officer_client, method, path, body, expected_action):
    licence = fisher.primary_licence

    await officer_client.request(method, f"{get_licence_path(licence)}/{path}", json=body)

    [entry] = await list_audit_entries(officer_client, licence)
    assert (entry["actorName"], entry["action"], entry["subject"]) == (
        "Test officer",
        expected_action,
        licence.number,
    )


async def test_change_is_published_to_the_licence(database_url, fisher, officer_client):
    url = database_url.replace("+psycopg", "")
    async with await psycopg.AsyncConnection.connect(url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {CHANGE_CHANNEL}")

        await officer_client.post("/officer/quota", json=build_allocation(fisher.primary_licence))

        notifications = listener.notifies(timeout=NOTIFICATION_TIMEOUT_SECONDS, stop_after=1)
        [change] = [json.loads(notification.payload) async for notification in notifications]
    assert change["licenceId"] == str(fisher.primary_licence.id)
    assert "quota" in change["topics"]


async def test_refused_change_is_not_audited(fisher, officer_client):
    path = f"{get_licence_path(fisher.primary_licence)}/vessels"

    await officer_client.post(path, json=build_vessel(mark=fisher.vessel.mark))

    assert await list_audit_entries(officer_client, fisher.primary_licence) == []


async def test_association_is_in_the_history_of_the_primary_licence(fisher, officer_client):
    await officer_client.delete(f"{get_licence_path(fisher.fisher_licence)}/association")

    [entry] = await list_audit_entries(officer_client, fisher.primary_licence)
    assert entry["action"] == "association_ended"


async def test_search_finds_an_entry_by_a_detail(fisher, officer_client):
    name = generate_code("Boat")
    path = f"{get_licence_path(fisher.primary_licence)}/vessels"
    await officer_client.post(path, json=build_vessel(name=name))

    page = await get_json(officer_client, "/officer/audit-log", search=name.lower())

    assert [entry["action"] for entry in page["items"]] == ["vessel_added"]


async def test_pages_run_from_newest_to_oldest(fisher, officer_client):
    path = get_licence_path(fisher.primary_licence)
    for change in ["suspend", "reinstate"]:
        await officer_client.post(f"{path}/{change}", json={"reason": change})
    params = {"licenceId": str(fisher.primary_licence.id), "limit": 1}

    first = await get_json(officer_client, "/officer/audit-log", **params)
    second = await get_json(
        officer_client, "/officer/audit-log", **params, cursor=first["nextCursor"]
    )

    entries = first["items"] + second["items"]
    assert [entry["reason"] for entry in entries] == ["reinstate", "suspend"]

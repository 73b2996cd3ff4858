"""Every route in openapi.json is closed, unless a list in this file opens it."""

import re
from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.support.contract import OPERATIONS_BY_ROUTE, list_record_id_inputs
from tests.support.factories import Fisher, build_body, build_pre_trip_notice
from tests.support.logbook import build_disposal_record, build_effort_day
from tests.support.notices import (
    build_amending_notice,
    build_correction,
    build_prior_notice,
    build_weight_notice,
    lodge_notice,
    lodge_submission,
    start_operation,
)
from tests.support.tracker import build_manual_report

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/password-reset-requests",
    "POST /auth/code-redemptions",
}
API_KEY_ROUTES = {"POST /tracker/pings"}
ROUTES_OF_BOTH_ROLES = {
    "POST /auth/logout",
    "PUT /auth/password",
    "GET /reference",
    "GET /tep/species",
    "GET /tep/photos/{photo_id}",
    "GET /tracker/{vesselId}",
}
ROUTES_OF_UNOWNED_RECORDS = {"GET /tep/photos/{photo_id}"}

CLOSED_ROUTES = OPERATIONS_BY_ROUTE.keys() - PUBLIC_ROUTES
OFFICER_ROUTES = {route for route in CLOSED_ROUTES if " /officer/" in route}
ROUTES_OPEN_TO_FISHERS = CLOSED_ROUTES - OFFICER_ROUTES - API_KEY_ROUTES
ROUTES_WITH_RECORD_IDS = {route for route in ROUTES_OPEN_TO_FISHERS if list_record_id_inputs(route)}
LIST_ROUTES = {
    route for route in ROUTES_OPEN_TO_FISHERS - ROUTES_WITH_RECORD_IDS if route.startswith("GET")
}


@dataclass(frozen=True)
class LicenceRecords:
    fisher: Fisher
    active_operation: dict
    landed_operation: dict
    weight_notice: dict
    disposal_record: dict
    quota_unit_id: str


def build_trip_tep_report(operation):
    fields = {"group": "turtle", "count": 1, "interaction": "observed", "condition": "alive"}
    report = build_body(operationId=operation["id"], lat=-19.7, lon=148.9, **fields)
    return report | {"at": report["submittedAt"]}


# A valid request that names one of the given records: the path's id for a GET, else the body.
REQUEST_BUILDERS = {
    "GET /me/submissions/{submission_id}": lambda records: records.weight_notice["id"],
    "GET /me/quota/{unit_id}/notices": lambda records: records.quota_unit_id,
    "GET /tracker/{vesselId}": lambda records: records.fisher.vessel.id,
    "GET /disposal-records/{submission_id}/mails": lambda records: records.disposal_record["id"],
    "POST /pre-trip-notices": lambda records: build_pre_trip_notice(records.fisher),
    "POST /quota-notices": lambda records: build_prior_notice(records.active_operation),
    "POST /amending-notices": lambda records: build_amending_notice(records.active_operation),
    "POST /effort-days": lambda records: build_effort_day(records.active_operation),
    "POST /disposal-records": lambda records: build_disposal_record(records.landed_operation),
    "POST /manual-position-reports": lambda records: build_manual_report(records.fisher.vessel),
    "POST /tep-reports": lambda records: build_trip_tep_report(records.active_operation),
    "POST /query-replies": lambda records: build_body(
        submissionId=records.weight_notice["id"], note="The scales were checked."
    ),
}


@pytest.fixture
async def records(fisher, fisher_client, officer_client, quota_unit):
    closed, landed, active = [await start_operation(fisher_client, fisher) for _ in range(3)]
    await lodge_notice(fisher_client, build_weight_notice(closed))
    disposal_record = build_disposal_record(closed)
    await lodge_submission(fisher_client, "/disposal-records", disposal_record)
    weight_notice = build_weight_notice(landed)
    await lodge_notice(fisher_client, weight_notice)
    query_path = f"/officer/submissions/{weight_notice['id']}/query"
    await lodge_submission(officer_client, query_path, {"note": "Please check the weight."})
    return LicenceRecords(
        fisher, active, landed, weight_notice, disposal_record, str(quota_unit.id)
    )


async def send_request(client, route, path_id=None, body=None):
    method, path = route.split()
    return await client.request(method, re.sub(r"{\w+}", str(path_id or uuid4()), path), json=body)


async def request_records(client, route, records):
    value = REQUEST_BUILDERS[route](records)
    if route.startswith("GET"):
        return await send_request(client, route, path_id=value)
    return await send_request(client, route, body=value)


def test_contract_lists_every_route_of_the_app(app):
    served_routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }

    assert served_routes == OPERATIONS_BY_ROUTE.keys()


@pytest.mark.parametrize("route", sorted(CLOSED_ROUTES))
async def test_route_refuses_a_request_without_a_token(anonymous_client, route):
    assert (await send_request(anonymous_client, route)).status_code == 401


@pytest.mark.parametrize("route", sorted(OFFICER_ROUTES))
async def test_officer_route_refuses_a_fisher(fisher_client, route):
    assert (await send_request(fisher_client, route)).status_code == 403


@pytest.mark.parametrize("route", sorted(ROUTES_OPEN_TO_FISHERS - ROUTES_OF_BOTH_ROLES))
async def test_fisher_route_refuses_an_officer(officer_client, route):
    assert (await send_request(officer_client, route)).status_code == 403


@pytest.mark.parametrize("route", sorted(API_KEY_ROUTES))
async def test_api_key_route_refuses_a_session_token(officer_client, route):
    assert (await send_request(officer_client, route)).status_code == 401


@pytest.mark.parametrize("route", sorted(ROUTES_WITH_RECORD_IDS - ROUTES_OF_UNOWNED_RECORDS))
async def test_route_finds_a_record_only_for_its_own_licence(
    fisher_client, other_fisher_client, records, route
):
    other_response = await request_records(other_fisher_client, route, records)
    own_response = await request_records(fisher_client, route, records)

    assert other_response.status_code == 404
    assert own_response.is_success


@pytest.mark.parametrize("route", sorted(LIST_ROUTES))
async def test_list_holds_nothing_of_another_licence(other_fisher_client, records, route):
    identifiers = [
        records.fisher.primary_licence.id,
        records.fisher.primary_licence.number,
        records.fisher.vessel.id,
        records.active_operation["id"],
        records.weight_notice["id"],
        records.quota_unit_id,
    ]

    response = await send_request(other_fisher_client, route)

    assert response.is_success
    assert [value for value in identifiers if str(value) in response.text] == []


async def test_correction_cannot_supersede_a_notice_of_another_licence(
    other_fisher, other_fisher_client, records
):
    operation = await start_operation(other_fisher_client, other_fisher)
    notice = build_weight_notice(operation)
    correction = build_correction(notice, 1, supersedesId=records.weight_notice["id"])

    response = await other_fisher_client.post("/quota-notices", json=correction)

    assert response.status_code == 404

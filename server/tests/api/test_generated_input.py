"""Input generated from the OpenAPI file, valid and not, gets no 5xx from any route.

Set EXAMPLES_PER_ROUTE for a longer run.
"""

import json
import os
from functools import cache
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from landfall.domain.enums import Role
from landfall.domain.time import get_now, to_brisbane_date
from tests.conftest import TEST_SETTINGS
from tests.support.clock import format_from_now
from tests.support.contract import CONTRACT
from tests.support.factories import create_user
from tests.support.notices import CORAL_TROUT, build_retained_notice, lodge_notice

EXAMPLES_PER_ROUTE = int(os.environ.get("EXAMPLES_PER_ROUTE", "8"))
ROUTES = [
    pytest.param(method, path, operation, id=f"{method} {path}")
    for path, operations in CONTRACT["paths"].items()
    for method, operation in operations.items()
]
AWKWARD_VALUES = [
    *[None, True, [], {}, [[]], [None], {"": None}],
    *[0, -1, 2**31, 2**63, 10**400, 1e-320, 1e308, float("nan"), float("inf")],
    *["", " ", "\x00", "\ud800", "%_\\'\"", "<b>&", "İß🐟", "x" * 5000, "1e999999", "9" * 30],
    *["0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
]
FORMATS = {"uuid": st.uuids().map(str)}


def resolve_references(schema):
    if isinstance(schema, list):
        return [resolve_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_references(CONTRACT["components"]["schemas"][name])
    return {key: resolve_references(value) for key, value in schema.items()}


@cache
def build_request_strategy(method, path):
    """Generate one dictionary of the parameters by name, with the body under "body"."""
    operation = CONTRACT["paths"][path][method]
    parameters = operation.get("parameters", [])
    properties = {parameter["name"]: parameter["schema"] for parameter in parameters}
    required = [parameter["name"] for parameter in parameters if parameter.get("required")]
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        properties["body"] = body["schema"]
        required.append("body")
    schema = {"type": "object", "properties": properties, "required": required}
    return from_schema(forbid_extra_fields(resolve_references(schema)), custom_formats=FORMATS)


def forbid_extra_fields(schema):
    """The server ignores unknown fields, so generating them would only spend examples."""
    if isinstance(schema, list):
        return [forbid_extra_fields(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    closed = {"additionalProperties": False} if "properties" in schema else {}
    return {key: forbid_extra_fields(value) for key, value in schema.items()} | closed


def substitute_fields(value, values_by_name):
    if isinstance(value, list):
        return [substitute_fields(item, values_by_name) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        name: values_by_name.get(name, substitute_fields(item, values_by_name))
        for name, item in value.items()
    }


def list_field_names(value):
    if isinstance(value, list):
        return [name for item in value for name in list_field_names(item)]
    return [*value, *list_field_names(list(value.values()))] if isinstance(value, dict) else []


async def send_request(client, method, path, operation, fields):
    def encode_value(value):
        return str(value).encode(errors="surrogatepass")

    query = {name: encode_value(value) for name, value in fields.items() if value is not None}
    query.pop("body", None)
    for name in [name for name in fields if f"{{{name}}}" in path]:
        path = path.replace(f"{{{name}}}", quote(query.pop(name, b""), safe=""))
    url = f"{path}?{urlencode(query)}"
    headers = {"X-Api-Key": TEST_SETTINGS["TRACKER_API_KEY"]}
    if "multipart/form-data" in operation.get("requestBody", {}).get("content", {}):
        return await client.request(
            method, url, headers=headers, files={"file": encode_value(fields)}
        )
    headers["Content-Type"] = "application/json"
    return await client.request(
        method, url, headers=headers, content=json.dumps(fields.get("body"))
    )


@pytest.fixture
async def known_values(session, fisher, fisher_client, active_operation, quota_unit):
    """Values that refer to stored records, so that requests get past the lookups."""
    notice = build_retained_notice(active_operation)
    names_by_id = {
        (await lodge_notice(fisher_client, notice))["id"]: ["submission_id", "submissionId"],
        active_operation["id"]: ["operationId"],
        fisher.vessel.id: ["vessel_id", "vesselId"],
        fisher.primary_licence.id: ["licence_id", "licenceId", "primaryLicenceId"],
        quota_unit.id: ["unit_id"],
        (await create_user(session)).id: ["user_id", "holderUserId"],
    }
    ids = {name: str(record_id) for record_id, names in names_by_id.items() for name in names}
    past_times = dict.fromkeys(["submittedAt", "at", "landedAt", "departAt"], format_from_now())
    future_times = dict.fromkeys(["expectedLandAt", "newExpectedAt"], format_from_now(hours=3))
    codes = {"species": CORAL_TROUT, "symbol": "RQ", "category": "CT", "group": "turtle"}
    numbers = {"weightKg": 12.5, "priceAud": 99.95, "previousAllocationKg": 1000}
    dates = {"date": str(to_brisbane_date(get_now())), "expiry": "2099-12-31"}
    unset = dict.fromkeys(["supersedesId", "speciesId", "cursor", "season"])
    switched_off = dict.fromkeys(["nilCatch", "transhipping", "filleting"], False)
    return ids | past_times | future_times | codes | numbers | dates | unset | switched_off


def generate_unique_values():
    return {"id": str(uuid4()), "email": f"{uuid4().hex}@example.com"}


@pytest.mark.parametrize(("method", "path", "operation"), ROUTES)
@seed(20270111)
@settings(
    max_examples=EXAMPLES_PER_ROUTE,
    deadline=None,
    database=None,
    # Requests change stored records, so a failure cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_route_answers_generated_input_without_a_server_error(
    app, session, create_client, fisher, known_values, method, path, operation, data
):
    is_officer_route = path.startswith("/officer/")
    user = await create_user(session, Role.OFFICER) if is_officer_route else fisher.user
    # An address of its own keeps failed sign-ins from counting against other requests and tests.
    transport = ASGITransport(app, client=(uuid4().hex, 0))
    signed_in = await create_client(user)
    client = AsyncClient(
        transport=transport, base_url=signed_in.base_url, headers=signed_in.headers
    )
    generated = data.draw(build_request_strategy(method, path))
    plausible = substitute_fields(generated, known_values | generate_unique_values())
    random = data.draw(st.randoms(use_true_random=True))
    damaged = [
        substitute_fields(
            plausible, generate_unique_values() | {name: random.choice(AWKWARD_VALUES)}
        )
        for name in dict.fromkeys(list_field_names(plausible))
    ]

    for fields in [*damaged, generated, plausible]:
        response = await send_request(client, method, path, operation, fields)

        assert response.status_code < 500, fields

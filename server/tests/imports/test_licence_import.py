import asyncio

import pytest
from sqlalchemy import func, select

from landfall.models.accounts import User
from landfall.models.audit import AuditEntry
from landfall.models.licences import Licence
from tests.support.accounts import generate_email, list_mailed_codes, post_code
from tests.support.factories import generate_code
from tests.support.imports import get_preview, list_error_cells, post_import


def build_row(**cells):
    return {
        "licence_number": generate_code("P"),
        "type": "Primary",
        "holder_email": generate_email(),
        "holder_name": "Mia Nguyen",
        "expiry": "30/06/2090",
    } | cells


def build_operator_rows():
    """Return a fisher licence, and after it the primary licence that it works under."""
    primary_row = build_row(
        symbols="rq l2",
        boat_name="Coral Dawn",
        boat_mark=generate_code("FQ"),
        tracker_id=generate_code("VT-"),
    )
    fisher_row = build_row(
        type="fisher",
        holder_email=primary_row["holder_email"],
        primary_licence=primary_row["licence_number"],
    )
    return [fisher_row, primary_row]


async def count_records(session):
    models = [User, Licence, AuditEntry]
    return [await session.scalar(select(func.count()).select_from(model)) for model in models]


async def test_imported_fisher_accepts_the_invitation_and_is_eligible(officer_client, session):
    rows = build_operator_rows()
    await post_import(officer_client, "licences", *rows)
    email = rows[0]["holder_email"]
    [code] = await list_mailed_codes(session, email)

    reply = (await post_code(officer_client, email, code)).json()

    assert reply["eligible"]
    assert reply["licences"][1]["symbols"] == ["L2", "RQ"]
    assert [vessel["name"] for vessel in reply["vessels"]] == ["Coral Dawn"]


async def test_1500_rows_are_imported(officer_client, session):
    rows = [row for _ in range(750) for row in build_operator_rows()]

    await post_import(officer_client, "licences", *rows)

    is_imported = Licence.number.in_([row["licence_number"] for row in rows])
    assert await session.scalar(select(func.count()).where(is_imported)) == 1500


async def test_one_bad_row_among_1500_changes_nothing(officer_client, session):
    rows = [*(build_row() for _ in range(1499)), build_row(symbols="ZZ9")]
    expected_counts = await count_records(session)

    response = await post_import(officer_client, "licences", *rows)

    assert response.json()["message"].startswith("Nothing was imported. Row 1501, symbols")
    assert await count_records(session) == expected_counts


async def test_preview_changes_nothing(officer_client, session):
    expected_counts = await count_records(session)

    report = await get_preview(officer_client, "licences", *build_operator_rows())

    assert (len(report["changes"]), report["invitationCount"]) == (2, 1)
    assert await count_records(session) == expected_counts


async def test_repeated_import_changes_nothing(officer_client, session):
    rows = build_operator_rows()
    await post_import(officer_client, "licences", *rows)
    expected_counts = await count_records(session)

    response = await post_import(officer_client, "licences", *rows)

    assert response.json()["unchangedCount"] == 2
    assert await count_records(session) == expected_counts


async def test_parallel_imports_of_one_file_invite_once(officer_client, session):
    row = build_row()

    responses = await asyncio.gather(
        *(post_import(officer_client, "licences", row) for _ in range(2))
    )

    assert {response.status_code for response in responses} <= {200, 409}
    assert len(await list_mailed_codes(session, row["holder_email"])) == 1


async def test_later_expiry_renews_the_licence(officer_client, session):
    row = build_row()
    await post_import(officer_client, "licences", row)

    await post_import(officer_client, "licences", row | {"expiry": "30/06/2091"})

    expiry = await session.scalar(select(Licence.expiry).filter_by(number=row["licence_number"]))
    assert expiry.year == 2091


async def test_every_change_is_audited(officer_client, officer, session):
    await post_import(officer_client, "licences", *build_operator_rows())

    actions = await session.scalars(select(AuditEntry.action).filter_by(actor_user_id=officer.id))

    assert set(actions) == {"user_created", "licence_issued", "association_started", "vessel_added"}


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("expiry", "30/06/2089"),
        ("holder_email", "someone.else@example.com"),
        ("symbols", "T1"),
        ("boat_mark", "FQ-OTHER"),
    ],
)
async def test_file_cannot_otherwise_alter_an_issued_licence(officer_client, column, value):
    _, row = build_operator_rows()
    await post_import(officer_client, "licences", row)

    report = await get_preview(officer_client, "licences", row | {column: value})

    assert list_error_cells(report) == [(2, column)]


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"licence_number": ""}, "licence_number"),
        ({"type": "tender"}, "type"),
        ({"holder_email": "mia at example"}, "holder_email"),
        ({"holder_name": ""}, "holder_name"),
        ({"expiry": "6/30/2090"}, "expiry"),
        ({"type": "fisher", "symbols": "RQ"}, "symbols"),
        ({"type": "fisher", "primary_licence": "NO-SUCH"}, "primary_licence"),
        ({"type": "fisher", "boat_name": "Coral Dawn"}, "boat_name"),
        ({"boat_name": "Coral Dawn"}, "boat_mark"),
        ({"licence_number": "#N/A"}, "licence_number"),
        ({"tracker_id": "3.00434E+14"}, "tracker_id"),
    ],
)
async def test_error_names_its_row_and_column(officer_client, cells, expected_column):
    report = await get_preview(officer_client, "licences", build_row(), build_row(**cells))

    assert list_error_cells(report) == [(3, expected_column)]


@pytest.mark.parametrize("column", ["licence_number", "boat_mark", "tracker_id"])
async def test_unique_value_cannot_be_in_two_rows(officer_client, column):
    first_row, second_row = build_operator_rows()[1], build_operator_rows()[1]

    report = await get_preview(
        officer_client, "licences", first_row, second_row | {column: first_row[column]}
    )

    assert list_error_cells(report) == [(3, column)]


async def test_one_email_cannot_have_two_names(officer_client):
    row = build_row()
    copied_row = build_row(holder_email=row["holder_email"], holder_name="Tom Kelly")

    report = await get_preview(officer_client, "licences", row, copied_row)

    assert list_error_cells(report) == [(3, "holder_name")]


async def test_names_that_differ_in_case_and_apostrophe_are_one_holder(officer_client):
    row = build_row(holder_name="Pat O'Brien")
    curled_row = build_row(holder_email=row["holder_email"], holder_name="PAT O’BRIEN")

    report = await get_preview(officer_client, "licences", row, curled_row)

    assert (report["errors"], report["invitationCount"]) == ([], 1)


async def test_fisher_cannot_get_a_second_fisher_licence(officer_client, fisher):
    row = build_row(type="fisher", holder_email=fisher.user.email, holder_name="")

    report = await get_preview(officer_client, "licences", row)

    assert list_error_cells(report) == [(2, "holder_email")]


async def test_officer_cannot_hold_a_licence(officer_client, officer):
    report = await get_preview(officer_client, "licences", build_row(holder_email=officer.email))

    assert list_error_cells(report) == [(2, "holder_email")]

import codecs
import csv
import io
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from landfall.domain.csv_output import format_csv_rows
from landfall.domain.enums import EntityType, SubmissionState
from landfall.services.exports import quota_balances, submissions
from tests.support.factories import save_records
from tests.support.inbox import store_submission
from tests.support.logbook import build_effort_day
from tests.support.notices import (
    build_weight_notice,
    create_quota_unit,
    lodge_notice,
    lodge_submission,
)


async def download_rows(officer_client, name, **params):
    response = await officer_client.get(f"/officer/exports/{name}", params=params)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


async def download_submissions(officer_client, fisher, **params):
    search = fisher.primary_licence.number
    return await download_rows(officer_client, "submissions", search=search, **params)


async def download_balances(officer_client, fisher, **params):
    rows = await download_rows(officer_client, "quota-balances", **params)
    return [row for row in rows if row["Licence"] == fisher.primary_licence.number]


@pytest.mark.parametrize("name", ["submissions", "quota-balances"])
async def test_export_starts_with_the_mark_by_which_excel_detects_utf8(officer_client, name):
    response = await officer_client.get(f"/officer/exports/{name}", params={"search": "none"})

    assert response.content.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r\n =1", "\uff1d1"])
def test_text_that_would_start_a_formula_is_prefixed(text):
    assert format_csv_rows([[text]]) == f'"\'{text}"\r\n'


def test_negative_number_stays_a_number():
    assert format_csv_rows([[Decimal("-1900.50"), -16.92]]) == "-1900.50,-16.92\r\n"


async def test_fishers_text_is_exported_as_text(session, fisher, officer_client):
    fisher.vessel.name = '=HYPERLINK("x"),\nMōana'
    await save_records(session, fisher.vessel)
    await store_submission(session, fisher)

    [row] = await download_submissions(officer_client, fisher)

    assert row["Boat"] == f"'{fisher.vessel.name}"


async def test_submission_is_exported_in_words_and_brisbane_time(session, fisher, officer_client):
    received_at = datetime(2026, 6, 30, 14, 30, tzinfo=UTC)
    await store_submission(session, fisher, received_at=received_at, flags=["over_quota"])

    [row] = await download_submissions(officer_client, fisher)

    expected_cells = {
        "Received (Brisbane)": "2026-07-01 00:30:00",
        "Type": "Weight notice",
        "Flags": "Over quota",
        "Catch": "Common coral trout 250.00 kg",
        "Total kg": "250",
    }
    assert {heading: row[heading] for heading in expected_cells} == expected_cells


async def test_effort_day_is_exported_with_its_effort(
    fisher, fisher_client, officer_client, active_operation
):
    await lodge_submission(fisher_client, "/effort-days", build_effort_day(active_operation))

    [row] = await download_submissions(officer_client, fisher, entityType=EntityType.EFFORT_DAY)

    assert row["Other details"].endswith("Gear: Handline; Effort: 6.0; Effort unit: Hooks")


async def test_export_applies_the_inbox_filters(session, fisher, officer_client):
    for state in SubmissionState:
        await store_submission(session, fisher, state=state)

    rows = await download_submissions(officer_client, fisher, state="queried")

    assert [row["State"] for row in rows] == ["Queried"]


async def test_export_continues_across_batches(session, fisher, officer_client, monkeypatch):
    monkeypatch.setattr(submissions, "BATCH_SIZE", 2)
    for _ in range(5):
        await store_submission(session, fisher)

    rows = await download_submissions(officer_client, fisher)

    assert len({row["Receipt"] for row in rows}) == len(rows) == 5


async def test_balance_is_exported_with_the_reported_weight(
    session, fisher, fisher_client, officer_client, active_operation, monkeypatch
):
    monkeypatch.setattr(quota_balances, "LICENCES_PER_BATCH", 10)
    await create_quota_unit(session, fisher, allocation_kg=1000)
    await lodge_notice(fisher_client, build_weight_notice(active_operation, 1250.5))

    [row] = await download_balances(officer_client, fisher)

    assert (row["Reported kg"], row["Available kg"]) == ("1250.50", "-250.50")


@pytest.mark.parametrize(("all_seasons", "expected_count"), [(False, 0), (True, 1)])
async def test_past_season_is_exported_only_on_request(
    session, fisher, officer_client, all_seasons, expected_count
):
    await create_quota_unit(session, fisher, ends_on=date(2020, 12, 31))

    rows = await download_balances(officer_client, fisher, allSeasons=all_seasons)

    assert len(rows) == expected_count

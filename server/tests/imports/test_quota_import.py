import pytest
from sqlalchemy import select

from landfall.models.audit import AuditEntry
from tests.support.imports import get_preview, list_error_cells, post_import


@pytest.fixture
def row(fisher):
    return {
        "licence_number": fisher.primary_licence.number,
        "category": "CT",
        "allocation_kg": '"1,250"',
    }


async def get_allocations(fisher_client):
    units = (await fisher_client.get("/me/quota")).json()["items"]
    return {unit["category"]: unit["allocationKg"] for unit in units}


async def test_allocation_reaches_the_fisher(officer_client, fisher_client, row):
    await post_import(officer_client, "quota", row)

    assert await get_allocations(fisher_client) == {"CT": 1250}


async def test_category_can_be_given_by_name(officer_client, fisher_client, row):
    await post_import(officer_client, "quota", row | {"category": "coral trout"})

    assert await get_allocations(fisher_client) == {"CT": 1250}


async def test_repeated_import_does_not_add_to_the_allocation(officer_client, fisher_client, row):
    await post_import(officer_client, "quota", row)

    response = await post_import(officer_client, "quota", row)

    assert response.json()["unchangedCount"] == 1
    assert await get_allocations(fisher_client) == {"CT": 1250}


async def test_bad_row_stops_the_good_rows(officer_client, fisher_client, row):
    await post_import(officer_client, "quota", row, row | {"category": "XX"})

    assert await get_allocations(fisher_client) == {}


async def test_other_weight_needs_a_reason(officer_client, row):
    await post_import(officer_client, "quota", row)

    report = await get_preview(officer_client, "quota", row | {"allocation_kg": 900})

    assert list_error_cells(report) == [(2, "allocation_kg")]


async def test_other_weight_with_a_reason_is_an_audited_adjustment(
    officer_client, fisher_client, officer, row, session
):
    await post_import(officer_client, "quota", row)

    await post_import(officer_client, "quota", row | {"allocation_kg": 900, "reason": "Leased out"})

    entry = await session.scalar(
        select(AuditEntry).filter_by(actor_user_id=officer.id, action="quota_adjusted")
    )
    assert (entry.reason, entry.details["previousAllocationKg"]) == ("Leased out", 1250)
    assert await get_allocations(fisher_client) == {"CT": 900}


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"licence_number": "NO-SUCH"}, "licence_number"),
        ({"category": "XX"}, "category"),
        ({"season": "1999-00"}, "season"),
        ({"allocation_kg": "-5"}, "allocation_kg"),
        ({"allocation_kg": "10000001"}, "allocation_kg"),
        ({"allocation_kg": "1,250"}, None),
        ({"allocation_kg": "1,250", "notes": ""}, None),
        ({"allocation_kg": "1", "reason": "250"}, "reason"),
    ],
)
async def test_error_names_its_row_and_column(officer_client, row, cells, expected_column):
    report = await get_preview(officer_client, "quota", row | cells)

    assert list_error_cells(report) == [(2, expected_column)]


async def test_one_allocation_cannot_be_in_two_rows(officer_client, row):
    report = await get_preview(officer_client, "quota", row, row)

    assert list_error_cells(report) == [(3, "category")]


async def test_fisher_licence_cannot_have_quota(officer_client, fisher, row):
    report = await get_preview(
        officer_client, "quota", row | {"licence_number": fisher.fisher_licence.number}
    )

    assert list_error_cells(report) == [(2, "licence_number")]


async def test_template_lists_the_columns(officer_client):
    response = await officer_client.get("/officer/imports/quota/template")

    assert response.text == "licence_number,category,season,allocation_kg,reason\r\n"

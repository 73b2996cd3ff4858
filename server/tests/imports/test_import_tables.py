from datetime import date
from decimal import Decimal

import pytest

from landfall.domain.spreadsheet_values import parse_date, parse_season_label, parse_weight_kg
from landfall.errors import RuleError
from landfall.schemas.imports import QuotaRow
from landfall.services.imports.tables import MAX_FILE_BYTES, MAX_ROW_COUNT, read_table

HEADER = "licence_number,category,allocation_kg,reason\r\n"
ROW = "P100,CT,1250,Lease from Renée O’Brien\r\n"
EXPECTED_CELLS = {
    "licence_number": "P100",
    "category": "CT",
    "allocation_kg": "1250",
    "reason": "Lease from Renée O’Brien",
}

SAVED_FILES = {
    "UTF-8": (HEADER + ROW).encode(),
    "byte order mark": (HEADER + ROW).encode("utf-8-sig"),
    "Windows-1252": (HEADER + ROW).encode("cp1252"),
    "UTF-16 with tabs": (HEADER + ROW).replace(",", "\t").encode("utf-16"),
    "semicolons": (HEADER + ROW).replace(",", ";").encode(),
    "carriage returns": (HEADER + ROW).replace("\n", "").encode(),
    "typed headings": f" License Number ,CATEGORY,Allocation (kg),Reason\n{ROW}".encode(),
    "title row": f"Quota, by category; 2026-27\n\n{HEADER}{ROW}".encode(),
    "empty rows": f"\n{HEADER},,,\n{ROW}\n \n".encode(),
    "repeated header": (HEADER + ROW + HEADER).encode(),
    "non-breaking spaces": (HEADER + ROW.replace("P100", "\u00a0P100\u200b")).encode(),
}

UNREADABLE_FILES = {
    "is empty": b"",
    "no rows under": HEADER.encode(),
    "workbook": b"PK\x03\x04" + bytes(100),
    "encoding": bytes(range(256)),
    "missing: allocation_kg": b"licence_number,category\nP100,CT\n",
    "Category is there twice": f"Category,{HEADER}".replace("category", "Category").encode(),
    "Row 3 has a quotation mark": f'{HEADER}{ROW}P101,"CT,1,\n{ROW}'.encode(),
    "larger than 1 MB": b"x" * (MAX_FILE_BYTES + 1),
    "over 5,000 rows": (HEADER + ROW * (MAX_ROW_COUNT + 1)).encode(),
}


@pytest.mark.parametrize("form", SAVED_FILES)
def test_saved_form_gives_the_same_cells(form):
    table = read_table(SAVED_FILES[form], QuotaRow)

    assert [row.cells for row in table.rows] == [EXPECTED_CELLS]


@pytest.mark.parametrize("expected_cause", UNREADABLE_FILES)
def test_unreadable_file_is_refused_with_its_cause(expected_cause):
    with pytest.raises(RuleError, match=expected_cause):
        read_table(UNREADABLE_FILES[expected_cause], QuotaRow)


def test_rows_are_numbered_as_in_a_spreadsheet():
    table = read_table(f'Title\n{HEADER}P1,CT,1,"two\nlines"\n\n{ROW}'.encode(), QuotaRow)

    assert [row.number for row in table.rows] == [3, 5]


def test_unknown_column_is_reported_as_ignored():
    table = read_table(f"Seeson,{HEADER}2027,{ROW}".encode(), QuotaRow)

    assert table.ignored_headings == ["Seeson"]


@pytest.mark.parametrize(
    "text",
    [
        "2028-09-03",
        "3/9/2028",
        "03.09.28",
        "3-Sep-28",
        "3 Sept 2028",
        "September 3, 2028",
        "3/09/2028 12:00:00 AM",
    ],
)
def test_date_is_read_day_first(text):
    assert parse_date(text) == date(2028, 9, 3)


@pytest.mark.parametrize("text", ["6/30/2028", "31/2/2028", "46934", "June 2028"])
def test_text_that_is_no_day_first_date_is_refused(text):
    with pytest.raises(ValueError, match="day first"):
        parse_date(text)


@pytest.mark.parametrize(
    ("text", "expected_kg"),
    [
        ("1,250", "1250"),
        ("1,250.50", "1250.5"),
        ("1 250,5", "1250.5"),
        ("1.250,50", "1250.5"),
        ("7,5", "7.5"),
        ("800 KG", "800"),
    ],
)
def test_weight_is_read_with_its_separators(text, expected_kg):
    assert parse_weight_kg(text) == Decimal(expected_kg)


@pytest.mark.parametrize("text", ["1.250", "0,125", "-5", "1.25E+03", "12 t"])
def test_ambiguous_or_invalid_weight_is_refused(text):
    with pytest.raises(ValueError, match="2 decimal places"):
        parse_weight_kg(text)


@pytest.mark.parametrize("text", ["2026/27", "2026-2027", "2026 \N{EN DASH} 27"])
def test_season_is_read_with_any_separator(text):
    assert parse_season_label(text) == "2026-27"

"""Writing CSV that a spreadsheet opens as intended."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal

from landfall.domain.time import BRISBANE

# Without it, Excel reads UTF-8 as Windows-1252.
BYTE_ORDER_MARK = "\N{ZERO WIDTH NO-BREAK SPACE}"
# Spreadsheets in East Asian locales also start a formula with the full-width forms.
FORMULA_PREFIXES = tuple("=+-@\uff1d\uff0b\uff0d\uff20")

Cell = str | int | float | Decimal | date | datetime | None


def format_cell(cell: Cell) -> Cell:
    if isinstance(cell, datetime):
        return cell.astimezone(BRISBANE).strftime("%Y-%m-%d %H:%M:%S")
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def format_csv_rows(rows: Iterable[Sequence[Cell]]) -> str:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([format_cell(cell) for cell in row] for row in rows)
    return output.getvalue()


def format_csv_header(headings: Sequence[str]) -> str:
    return BYTE_ORDER_MARK + format_csv_rows([headings])

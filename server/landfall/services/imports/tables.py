"""Reading an uploaded CSV file into rows of named cells."""

import csv
import re
import unicodedata
from dataclasses import dataclass
from io import StringIO
from itertools import islice, pairwise, zip_longest

from charset_normalizer import from_bytes

from landfall.errors import RuleError
from landfall.schemas.imports import ImportRow

MAX_FILE_BYTES = 1_000_000
MAX_ROW_COUNT = 5_000
MAX_HEADER_ROW_NUMBER = 20
TOO_MANY_ROWS_MESSAGE = f"The file has over {MAX_ROW_COUNT:,} rows. Split it into smaller files."
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
# ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


@dataclass(frozen=True)
class TableRow:
    number: int
    # By field name, without the empty cells.
    cells: dict[str, str]
    # The first value that has no heading above it.
    unheaded_value: str | None


@dataclass(frozen=True)
class Table:
    # The file's own spelling, by field name.
    headings: dict[str, str]
    ignored_headings: list[str]
    rows: list[TableRow]


def build_file_error(message: str) -> RuleError:
    return RuleError("unreadable_file", message, "file")


def decode_file(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise build_file_error("The file is larger than 1 MB. Split it into smaller files.")
    if content.startswith(WORKBOOK_SIGNATURES):
        raise build_file_error("This is a spreadsheet workbook. Save it as CSV, and choose that.")
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or "\x00" in str(match):
        raise build_file_error("The file's text encoding cannot be read. Save it as CSV UTF-8.")
    return str(match)


def clean_cell(text: str) -> str:
    """Drop zero-width characters, and collapse white space, non-breaking spaces included."""
    visible_text = re.sub(
        r"[\u200b\u200e\u200f\u2060\ufeff]", "", unicodedata.normalize("NFC", text)
    )
    return " ".join(visible_text.split())


def to_field_name(heading: str) -> str:
    """Read "Allocation (kg)" as allocation_kg, and "LicenseNumber" as licence_number."""
    words = re.findall(r"[a-z0-9]+", re.sub(r"(?<=[a-z])(?=[A-Z])", " ", heading).lower())
    return "_".join(words).replace("license", "licence").replace("vessel", "boat")


def find_delimiter(text: str, field_names: set[str]) -> str:
    """Return the delimiter that splits one of the first lines into the most known headings."""
    lines = text.splitlines()[:MAX_HEADER_ROW_NUMBER]

    def count_known_headings(delimiter: str) -> int:
        line_names = ({to_field_name(cell) for cell in line.split(delimiter)} for line in lines)
        return max((len(names & field_names) for names in line_names), default=0)

    return max(DELIMITERS, key=count_known_headings)


def read_records(text: str, delimiter: str) -> dict[int, list[str]]:
    """Return the records that are not empty, by row number."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    records = {}
    row_number = 0
    try:
        for row_number, record in enumerate(reader, start=1):
            if any(cells := [clean_cell(cell) for cell in record]):
                records[row_number] = cells
            if len(records) > MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER:
                raise build_file_error(TOO_MANY_ROWS_MESSAGE)
    except csv.Error as error:
        message = f"Row {row_number + 1} has a quotation mark that is out of place or not closed."
        raise build_file_error(message) from error
    return records


def find_header_row_number(records: dict[int, list[str]], field_names: set[str]) -> int:
    return max(
        islice(records, MAX_HEADER_ROW_NUMBER),
        key=lambda number: len({to_field_name(cell) for cell in records[number]} & field_names),
    )


def map_headings(header: list[str], row_model: type[ImportRow]) -> dict[str, str]:
    headings: dict[str, str] = {}
    for heading in header:
        name = to_field_name(heading)
        if name in headings:
            raise build_file_error(f"The column {heading} is there twice. Remove one.")
        if name in row_model.model_fields:
            headings[name] = heading
    missing_names = [
        name
        for name, field in row_model.model_fields.items()
        if field.is_required() and name not in headings
    ]
    if missing_names:
        raise build_file_error(
            f"These column headings are missing: {', '.join(missing_names)}. "
            "Use the headings of the template."
        )
    return headings


def find_unheaded_value(record: list[str], names: list[str]) -> str | None:
    if len(record) > len(names):
        # An unquoted 1,250 shifts the later cells right, unnoticed if the last one is empty.
        for cell, next_cell in pairwise(record):
            if re.fullmatch(r"\d{1,3},\d{3}(\.\d+)?", f"{cell},{next_cell}"):
                return next_cell
    return next((cell for name, cell in zip_longest(names, record) if cell and not name), None)


def build_row(number: int, record: list[str], names: list[str]) -> TableRow:
    cells = {name: cell for name, cell in zip(names, record, strict=False) if name and cell}
    return TableRow(number, cells, find_unheaded_value(record, names))


def read_table(content: bytes, row_model: type[ImportRow]) -> Table:
    text = decode_file(content)
    field_names = set(row_model.model_fields)
    records = read_records(text, find_delimiter(text, field_names))
    if not records:
        raise build_file_error("The file is empty.")

    header_row_number = find_header_row_number(records, field_names)
    header = records[header_row_number]
    headings = map_headings(header, row_model)
    names = [to_field_name(heading) or heading for heading in header]
    rows = [
        build_row(number, record, names)
        for number, record in records.items()
        if number > header_row_number and record != header
    ]
    if not rows:
        raise build_file_error("The file has no rows under its headings.")
    if len(rows) > MAX_ROW_COUNT:
        raise build_file_error(TOO_MANY_ROWS_MESSAGE)
    used_headings = {"", *headings.values()}
    ignored_headings = [heading for heading in header if heading not in used_headings]
    return Table(headings, ignored_headings, rows)

"""Reading cells as spreadsheets write them. A ValueError's message is shown to the officer."""

import re
from contextlib import suppress
from datetime import date, datetime
from decimal import Decimal

# Matched after every separator has become one space.
DATE_FORMATS = [
    "%d %m %Y",
    "%Y %m %d",
    "%d %m %y",
    "%d %b %Y",
    "%d %b %y",
    "%d %B %Y",
    "%b %d %Y",
    "%B %d %Y",
]
TIME_OF_DAY_PATTERN = re.compile(r"[T\s]\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([AP]M)?$", re.IGNORECASE)
# A weight has at most 2 decimal places, so a comma before 3 digits separates thousands.
WEIGHT_PATTERNS = [
    re.compile(r"(?P<whole>\d+|[1-9]\d{0,2}([, '’]\d{3})+)(\.(?P<fraction>\d{1,2}))?"),
    re.compile(r"(?P<whole>\d+|[1-9]\d{0,2}([. ]\d{3})+),(?P<fraction>\d{1,2})"),
]


def check_cell_intact(text: str) -> str:
    """Refuse what a spreadsheet writes in place of a cell's value."""
    if re.fullmatch(r"#(N/A|[A-Z/0]+[!?]|#+)", text):
        raise ValueError("This is a spreadsheet error. Fix the cell, or empty it.")
    if re.fullmatch(r"\d([.,]\d+)?E\+\d+", text):
        raise ValueError("The spreadsheet may have rounded this. Format it to show every digit.")
    return text


def parse_date(text: str) -> date:
    """Read `text` with the day before the month, unless it starts with the year."""
    date_text = " ".join(re.split(r"[-/.,\s]+", TIME_OF_DAY_PATTERN.sub("", text)))
    # Australian English abbreviates September to four letters.
    date_text = re.sub(r"(?i)\bsept\b", "Sep", date_text)
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(date_text, date_format).date()  # noqa: DTZ007
    raise ValueError("Write a real date with the day first, like 30/06/2028.")


def parse_weight_kg(text: str) -> Decimal:
    number_text = text.lower().removesuffix("kg").strip()
    for pattern in WEIGHT_PATTERNS:
        if match := pattern.fullmatch(number_text):
            whole = re.sub(r"\D", "", match["whole"])
            return Decimal(f"{whole}.{match['fraction'] or 0}")
    raise ValueError("Write 0 or more kilograms, with up to 2 decimal places, like 1250 or 1.25.")


def parse_season_label(text: str) -> str:
    """Read "2026/27" and "2026-2027" as "2026-27"."""
    match = re.fullmatch(r"(\d{4})\s*[-/\N{EN DASH}]\s*(?:20)?(\d\d)", text)
    return f"{match[1]}-{match[2]}" if match else text


def split_symbols(text: str) -> list[str]:
    return re.findall(r"[^\s,;|/]+", text)

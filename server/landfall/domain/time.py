"""The server clock and Queensland's calendar."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

BRISBANE = ZoneInfo("Australia/Brisbane")


def get_now() -> datetime:
    return datetime.now(UTC)


def to_brisbane_date(instant: datetime) -> date:
    return instant.astimezone(BRISBANE).date()

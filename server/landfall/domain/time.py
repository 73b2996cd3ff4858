"""The server clock and Queensland's calendar."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

BRISBANE = ZoneInfo("Australia/Brisbane")
# How far a phone's clock may run ahead of the server's without remark.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def get_now() -> datetime:
    return datetime.now(UTC)


def to_brisbane_date(instant: datetime) -> date:
    return instant.astimezone(BRISBANE).date()

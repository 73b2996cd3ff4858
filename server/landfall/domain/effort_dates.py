"""The dates that an operation's catch and effort log covers."""

from datetime import date, datetime

from landfall.domain.time import to_brisbane_date


def is_within_operation_dates(
    effort_date: date, depart_at: datetime, landed_at: datetime | None, now: datetime
) -> bool:
    """The range is inclusive, in Brisbane dates, and ends at `now` while `landed_at` is None."""
    return to_brisbane_date(depart_at) <= effort_date <= to_brisbane_date(landed_at or now)

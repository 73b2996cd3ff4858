"""The flags that follow from a notice and the earlier notices of its operation."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from landfall.domain.enums import Flag, NoticeKind
from landfall.domain.operation_history import (
    DEBIT_KINDS,
    FORECAST_KINDS,
    Notice,
    find_latest_notice,
    sum_weights,
)
from landfall.domain.versions import list_current_versions

MIN_LEAD_TIME = timedelta(minutes=60)
MAX_WEIGHT_DEVIATION = Decimal("0.1")


def has_lead_time(expected_land_at: datetime | None, instant: datetime) -> bool:
    return expected_land_at is not None and expected_land_at - instant >= MIN_LEAD_TIME


def is_same_place(first_place: str | None, second_place: str | None) -> bool:
    """A place outside the list is typed, so letter case is ignored."""
    return (first_place or "").casefold() == (second_place or "").casefold()


def list_forecast_flags(
    notice: Notice, history: Sequence[Notice], has_quota_species: bool
) -> list[Flag]:
    """Compare a weight notice with the latest prior or emergency notice."""
    if notice.kind is not NoticeKind.WEIGHT:
        return []
    forecast = find_latest_notice([other for other in history if other.kind in FORECAST_KINDS])
    if forecast is None:
        return [Flag.NO_PRIOR_NOTICE] if has_quota_species else []

    forecast_kg = sum_weights(forecast.lines)
    # A catch can be weighed in parts, so the forecast is compared with the operation's total.
    reported_kg = sum_weights(
        line
        for other in list_current_versions([*history, notice])
        if other.kind in DEBIT_KINDS
        for line in other.lines
    )
    has_mismatch = any(
        abs(reported_kg[species] - forecast_kg[species])
        > forecast_kg[species] * MAX_WEIGHT_DEVIATION
        for species, _ in forecast.lines + notice.lines
    )
    return [Flag.PRIOR_WEIGHT_MISMATCH] if has_mismatch else []

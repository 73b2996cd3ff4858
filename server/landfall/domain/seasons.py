"""Quota seasons. `season_start` is a category's first month and day, as in "07-01"."""

from dataclasses import dataclass
from datetime import date, timedelta

NON_LEAP_YEAR = 2001


@dataclass(frozen=True)
class Season:
    label: str
    starts_on: date
    ends_on: date


def build_season(season_start: str, start_year: int) -> Season:
    """Label a calendar-year season as "2027", and one that spans two years as "2026-27"."""
    starts_on = date.fromisoformat(f"{start_year}-{season_start}")
    ends_on = starts_on.replace(year=start_year + 1) - timedelta(days=1)
    label = str(start_year) if ends_on.year == start_year else f"{start_year}-{ends_on:%y}"
    return Season(label, starts_on, ends_on)


def check_season_start(season_start: str) -> str:
    """Raise ValueError unless `season_start` is a month and day that every year has."""
    build_season(season_start, NON_LEAP_YEAR)
    return season_start


def get_season_containing(season_start: str, day: date) -> Season:
    season = build_season(season_start, day.year)
    return season if season.starts_on <= day else build_season(season_start, day.year - 1)


def list_allocatable_seasons(season_start: str, today: date) -> list[Season]:
    """Return the previous, current and next seasons."""
    start_year = get_season_containing(season_start, today).starts_on.year
    return [build_season(season_start, start_year + offset) for offset in (-1, 0, 1)]

"""Instants relative to now."""

from datetime import datetime, timedelta

from landfall.domain.time import BRISBANE, get_now


def get_past_instant(days: int = 0, hours: float = 0, minutes: int = 0) -> datetime:
    return get_now() - timedelta(days=days, hours=hours, minutes=minutes)


def get_future_instant(minutes: int) -> datetime:
    """Return the instant `minutes` ahead, rounded down to 10 minutes as a fisher would give it."""
    instant = get_now() + timedelta(minutes=minutes)
    return instant.replace(minute=instant.minute // 10 * 10, second=0, microsecond=0)


def get_past_time_of_day(days: int, hour: int, minute: int = 0) -> datetime:
    day = get_past_instant(days=days).astimezone(BRISBANE)
    return day.replace(hour=hour, minute=minute, second=0, microsecond=0)


def get_season_start(month_and_day: str) -> datetime:
    """Return the start of the current season that begins on `month_and_day`, as in "07-01"."""
    now = get_now().astimezone(BRISBANE)
    start = datetime.fromisoformat(f"{now.year}-{month_and_day}").replace(tzinfo=BRISBANE)
    return start if start <= now else start.replace(year=now.year - 1)


def clamp_to_season(instant: datetime) -> datetime:
    """Keep a landing in the current July season, so that documented balances hold all year."""
    return max(instant, get_season_start("07-01"))

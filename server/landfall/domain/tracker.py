"""Tracker states, feed outages and when a manual report is due."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

DELAYED_AFTER = timedelta(minutes=30)
NOT_REPORTING_AFTER = timedelta(hours=2)
# The time that the provider gets to deliver its backlog after an outage.
FEED_RECOVERY_PERIOD = timedelta(minutes=30)


class TrackerState(StrEnum):
    REPORTING = auto()
    DELAYED = auto()
    NOT_REPORTING = auto()


def get_tracker_state(last_ping_at: datetime | None, now: datetime) -> TrackerState:
    if last_ping_at is None or now - last_ping_at > NOT_REPORTING_AFTER:
        return TrackerState.NOT_REPORTING
    return TrackerState.DELAYED if now - last_ping_at > DELAYED_AFTER else TrackerState.REPORTING


class FeedState(StrEnum):
    RUNNING = auto()
    OUTAGE = auto()
    RECOVERING = auto()


@dataclass(frozen=True)
class FeedStatus:
    state: FeedState
    # The newest ping before the outage. None while running, and for a feed that never started.
    outage_started_at: datetime | None = None

    def explains_silence(self, last_ping_at: datetime | None) -> bool:
        """Return whether the outage alone may explain a silence since `last_ping_at`."""
        if self.outage_started_at is None:
            return self.state is FeedState.OUTAGE
        state_before_outage = get_tracker_state(last_ping_at, self.outage_started_at)
        return state_before_outage is not TrackerState.NOT_REPORTING


def get_manual_report_due_at(
    depart_at: datetime,
    last_ping_at: datetime | None,
    last_report_at: datetime | None,
    interval: timedelta,
) -> datetime:
    """Return `interval` after the latest ping or report, and never a time before `depart_at`."""
    due_times = [at + interval for at in (last_ping_at, last_report_at) if at is not None]
    return max([depart_at, *due_times])


def group_ping_times(ping_times: Iterable[datetime]) -> list[tuple[datetime, datetime]]:
    """Return the first and last time of each run of sorted `ping_times` with no delay inside."""
    periods: list[tuple[datetime, datetime]] = []
    for ping_at in ping_times:
        if periods and ping_at - periods[-1][1] <= DELAYED_AFTER:
            periods[-1] = (periods[-1][0], ping_at)
        else:
            periods.append((ping_at, ping_at))
    return periods

from datetime import UTC, datetime, timedelta

import pytest

from landfall.domain.tracker import get_manual_report_due_at, get_tracker_state, group_ping_times
from tests.support.rule_cases import read_rule_cases

NOW = datetime(2026, 3, 10, tzinfo=UTC)


@pytest.mark.parametrize("case", read_rule_cases("trackerState"))
def test_tracker_state(case):
    age_seconds = case["pingAgeSeconds"]
    last_ping_at = None if age_seconds is None else NOW - timedelta(seconds=age_seconds)

    assert get_tracker_state(last_ping_at, NOW) == case["expected"]


@pytest.mark.parametrize("case", read_rule_cases("manualReportDue"))
def test_manual_report_due_time(case):
    times = [
        case[name] and datetime.fromisoformat(case[name])
        for name in ("departAt", "lastPingAt", "lastReportAt")
    ]

    due_at = get_manual_report_due_at(*times, timedelta(minutes=case["intervalMinutes"]))

    assert due_at == datetime.fromisoformat(case["expected"])


def test_gap_of_over_30_minutes_starts_a_new_ping_period():
    first, second, third = (NOW + timedelta(minutes=minutes) for minutes in (0, 30, 61))

    assert group_ping_times([first, second, third]) == [(first, second), (third, third)]

"""Instants relative to now, and control of the clock."""

from datetime import datetime, timedelta

import time_machine

from landfall.domain.time import BRISBANE, get_now


def format_from_now(**offset):
    """Return now plus `offset`, the arguments of a timedelta, as an ISO instant."""
    return (get_now() + timedelta(**offset)).isoformat()


def format_time_ago(**age):
    return (get_now() - timedelta(**age)).isoformat()


def advance_clock(duration):
    """Return a context manager that moves the clock ahead by `duration`."""
    return time_machine.travel(get_now() + duration)


def freeze_time(brisbane_time):
    """Return a context manager that stops the clock at `brisbane_time`, as "2027-03-10 08:00"."""
    instant = datetime.fromisoformat(brisbane_time).replace(tzinfo=BRISBANE)
    return time_machine.travel(instant.timestamp(), tick=False)

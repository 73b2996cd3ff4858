"""Tracker pings."""

from devserver.seed.boats import Boat
from devserver.seed.dates import get_past_instant
from devserver.seed.seeder import Seeder

PING_INTERVAL_MINUTES = 10
HISTORY_MINUTES = 13 * 60
DEGREES_PER_MINUTE = 0.0002


def schedule_pings(seeder: Seeder, boat: Boat) -> None:
    lat, lon = boat.position
    pings = [
        {
            "trackerId": boat.get_tracker_id(vessel_index),
            "at": get_past_instant(minutes=age_minutes),
            "lat": lat,
            "lon": round(lon + age_minutes * DEGREES_PER_MINUTE, 5),
        }
        for vessel_index, last_age_minutes in enumerate(boat.ping_age_minutes)
        if last_age_minutes is not None
        for age_minutes in range(last_age_minutes, HISTORY_MINUTES, PING_INTERVAL_MINUTES)
    ]
    headers = {"X-Api-Key": seeder.settings.tracker_api_key.get_secret_value()}
    last_ping_at = max(ping["at"] for ping in pings)
    seeder.schedule_request(last_ping_at, headers, "/tracker/pings", {"pings": pings})

"""The history of each fisher in accounts.json."""

from datetime import timedelta

from devserver.seed import species
from devserver.seed.authorities import Skipper
from devserver.seed.dates import (
    clamp_to_season,
    get_future_instant,
    get_past_instant,
    get_past_time_of_day,
    get_season_start,
)
from devserver.seed.seeder import Seeder
from devserver.seed.trip import CatchKg, Trip, schedule_closed_trip, schedule_query
from devserver.seed.users import Account


def schedule_trip_in_season(
    seeder: Seeder, skipper: Skipper, officer: Account, days_ago: int, catch_kg: CatchKg
) -> None:
    landed_at = clamp_to_season(get_past_time_of_day(days_ago, hour=14, minute=30))
    schedule_closed_trip(seeder, skipper, officer, landed_at, catch_kg)


def schedule_closed_operations(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    """Leave no open operation, and 400 kg of coral trout reported this season."""
    last_season = get_season_start("07-01") - timedelta(days=47, hours=9)
    last_season_catch = {species.CORAL_TROUT: 915, species.REDTHROAT_EMPEROR: 640}
    schedule_closed_trip(seeder, skipper, officer, last_season, last_season_catch)
    schedule_trip_in_season(seeder, skipper, officer, 34, skipper.boat.typical_catch_kg)
    catch_kg = {
        species.CORAL_TROUT: 180,
        species.REDTHROAT_EMPEROR: 247.5,
        species.SPANISH_MACKEREL: 660,
    }
    schedule_trip_in_season(seeder, skipper, officer, 12, catch_kg)


def schedule_active_operation(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    """Leave a trip on day 4, with a queried retained notice that is 12.5 kg over quota."""
    for days_ago in (29, 11):
        schedule_trip_in_season(seeder, skipper, officer, days_ago, skipper.boat.typical_catch_kg)

    trip = Trip(seeder, skipper, get_past_time_of_day(3, hour=5), get_future_instant(minutes=300))
    trip.lodge_fishing_day(0, {species.CORAL_TROUT: 96, species.RED_EMPEROR: 18.5})
    trip.lodge_effort_day(1, noFishingReason="Weather: 30 knot south-easterly, stayed at anchor")
    trip.lodge_fishing_day(2, {species.CORAL_TROUT: 142.5, species.SPANISH_MACKEREL: 44})
    trip.lodge_tep_report(
        get_past_time_of_day(1, hour=9, minute=40), species.OLIVE_SEA_SNAKE, "caught", "alive"
    )
    retained_at = clamp_to_season(get_past_time_of_day(1, hour=15, minute=5))
    notice_id = trip.lodge_quota_notice("retained", retained_at, {species.REDTHROAT_EMPEROR: 12.5})
    note = "This takes you 12.5 kg over your redthroat emperor quota. Please check the weight."
    schedule_query(seeder, officer, retained_at + timedelta(minutes=70), notice_id, note)
    trip.lodge_position_report(get_past_instant(minutes=55), "Tracker has no power, checking fuse")


def schedule_landed_operation(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    """Leave 200 kg of mud crab landed (180 kg logged), with no disposal record."""
    schedule_trip_in_season(seeder, skipper, officer, 9, skipper.boat.typical_catch_kg)

    landed_at = get_past_time_of_day(1, hour=19, minute=30)
    trip = Trip(seeder, skipper, get_past_time_of_day(2, hour=5, minute=30), landed_at)
    trip.lodge_fishing_day(0, {species.MUD_CRAB: 95})
    trip.lodge_fishing_day(1, {species.MUD_CRAB: 85})
    trip.lodge_prior_notice(landed_at, {species.MUD_CRAB: 190})
    trip.lodge_weight_notice(landed_at, {species.MUD_CRAB: 200})

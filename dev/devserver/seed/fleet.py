"""The rest of the fleet, whose recent trips give the inbox every type, state and flag."""

from collections.abc import Callable
from datetime import timedelta

from devserver.seed import boats, species
from devserver.seed.authorities import Skipper
from devserver.seed.dates import get_future_instant, get_past_instant, get_past_time_of_day
from devserver.seed.seeder import Seeder
from devserver.seed.trip import (
    Trip,
    scale_catch,
    schedule_acknowledgement,
    schedule_closed_trip,
    schedule_query,
)
from devserver.seed.users import Account


def schedule_earlier_trips(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    day_offset = skipper.boat.serial_number % 9
    for days_ago, catch_factor in ((40, 1.1), (14, 0.9)):
        landed_at = get_past_time_of_day(days_ago + day_offset, hour=8 + day_offset)
        catch_kg = scale_catch(skipper.boat.typical_catch_kg, catch_factor)
        schedule_closed_trip(seeder, skipper, officer, landed_at, catch_kg)


def schedule_emergency(seeder: Seeder, skipper: Skipper, _officer: Account) -> None:
    trip = Trip(seeder, skipper, get_past_instant(hours=9))
    trip.lodge_quota_notice(
        "emergency",
        get_past_instant(minutes=6),
        {species.SPANNER_CRAB: 210},
        expectedLandAt=get_future_instant(minutes=40),
        reason="Deckhand has a badly cut hand. Coming straight in.",
    )


def schedule_over_quota_landing(seeder: Seeder, skipper: Skipper, _officer: Account) -> None:
    landed_at = get_past_instant(minutes=50)
    trip = Trip(seeder, skipper, get_past_time_of_day(2, hour=4, minute=30), landed_at)
    trip.lodge_fishing_day(0, {species.CORAL_TROUT: 260})
    trip.lodge_fishing_day(1, {species.CORAL_TROUT: 245})
    trip.lodge_prior_notice(landed_at, {species.CORAL_TROUT: 505})
    trip.lodge_weight_notice(landed_at, {species.CORAL_TROUT: 615})


def schedule_tracker_fault(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    trip = Trip(seeder, skipper, get_past_time_of_day(2, hour=16), get_future_instant(minutes=1500))
    trip.lodge_fishing_day(0, {species.TIGER_PRAWN: 310, species.MORETON_BAY_BUG: 28})
    trip.lodge_tep_report(get_past_instant(hours=11), species.GREEN_TURTLE, "caught", "alive")
    trip.lodge_position_report(get_past_instant(minutes=290), "Tracker light is flashing red")
    report_id = trip.lodge_position_report(get_past_instant(minutes=95))
    schedule_acknowledgement(seeder, officer, get_past_instant(minutes=80), report_id)


def schedule_late_amendment(seeder: Seeder, skipper: Skipper, _officer: Account) -> None:
    land_at = get_future_instant(minutes=30)
    trip = Trip(seeder, skipper, get_past_time_of_day(1, hour=4), land_at)
    trip.lodge_prior_notice(land_at, {species.SPANISH_MACKEREL: 285})
    reason = "Too much swell on the bar at Rosslyn Bay"
    trip.lodge_amending_notice(get_past_instant(minutes=18), "Gladstone", land_at, reason)


def schedule_expected_arrival(seeder: Seeder, skipper: Skipper, _officer: Account) -> None:
    land_at = get_future_instant(minutes=160)
    trip = Trip(seeder, skipper, get_past_time_of_day(2, hour=6), land_at)
    trip.lodge_fishing_day(0, {species.ROCK_LOBSTER: 130})
    trip.lodge_fishing_day(1, {species.ROCK_LOBSTER: 155})
    trip.lodge_prior_notice(land_at, {species.ROCK_LOBSTER: 285})


def schedule_irregular_landing(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    """No prior notice, no allocation, another landing place and an unregistered buyer."""
    landed_at = get_past_time_of_day(1, hour=10)
    trip = Trip(seeder, skipper, get_past_time_of_day(2, hour=5))
    catch_kg = {species.SEA_MULLET: 420, species.BARRAMUNDI: 64}
    unreported_kg = {species.GREY_MACKEREL: 22}
    trip.lodge_fishing_day(0, catch_kg | unreported_kg)
    trip.lodge_tep_report(landed_at - timedelta(hours=3), species.DUGONG, "observed", "alive")
    notice_id = trip.lodge_weight_notice(landed_at, catch_kg, landingPlace="Rainbow Beach")
    trip.lodge_disposal_record(landed_at + timedelta(hours=2), catch_kg | unreported_kg, "B9920")
    note = "You hold no barramundi quota this season. Has a transfer been lodged?"
    schedule_query(seeder, officer, landed_at + timedelta(hours=4), notice_id, note)


def schedule_overlapping_trips(seeder: Seeder, skipper: Skipper, _officer: Account) -> None:
    """The first trip is overdue. The second was lodged out of signal, and its clock runs fast."""
    Trip(seeder, skipper, get_past_time_of_day(2, hour=15), get_past_time_of_day(1, hour=7))
    trip = Trip(seeder, skipper, get_past_instant(hours=8), received_at=get_past_instant(hours=5))
    trip.lodge_quota_notice(
        "retained",
        get_past_instant(hours=3),
        {species.EASTERN_KING_PRAWN: 6},
        received_at=get_past_instant(hours=4),
    )


def schedule_lapsed_licence(seeder: Seeder, skipper: Skipper, _officer: Account) -> None:
    """The weight notice was submitted before the licence expired, and received after."""
    landed_at = get_past_time_of_day(4, hour=17)
    trip = Trip(seeder, skipper, get_past_time_of_day(5, hour=5), landed_at)
    trip.lodge_fishing_day(0, {species.BANANA_PRAWN: 580})
    trip.lodge_weight_notice(
        landed_at, {species.BANANA_PRAWN: 580}, received_at=get_past_instant(hours=2)
    )


def schedule_corrected_weight(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    landed_at = get_past_instant(hours=7)
    trip = Trip(seeder, skipper, get_past_time_of_day(2, hour=5), landed_at)
    trip.lodge_fishing_day(0, {species.MUD_CRAB: 118})
    trip.lodge_prior_notice(landed_at, {species.MUD_CRAB: 120})
    notice_id = trip.lodge_weight_notice(landed_at, {species.MUD_CRAB: 1250})
    note = "1,250 kg is ten times your prior notice. Is it right?"
    schedule_query(seeder, officer, get_past_instant(hours=5), notice_id, note)
    trip.lodge_query_reply(
        get_past_instant(minutes=205), notice_id, "No, it was 125 kg. Fixing it."
    )
    trip.lodge_quota_notice(
        "weight",
        get_past_instant(minutes=200),
        {species.MUD_CRAB: 125},
        landedAt=landed_at,
        supersedesId=notice_id,
        reason="Typed an extra zero",
    )


RECENT_TRIP_BY_BOAT_NAME: dict[str, Callable[[Seeder, Skipper, Account], None]] = {
    boats.SEA_WREN.name: schedule_emergency,
    boats.MARLIN_STAR.name: schedule_over_quota_landing,
    boats.NORTHERN_LIGHT.name: schedule_tracker_fault,
    boats.KESTREL.name: schedule_late_amendment,
    boats.ISLAND_PEARL.name: schedule_expected_arrival,
    boats.SILVER_GULL.name: schedule_irregular_landing,
    boats.SOUTHERN_CROSS.name: schedule_overlapping_trips,
    boats.BURNETT_LADY.name: schedule_lapsed_licence,
    boats.MISS_JOSEPHINE.name: schedule_corrected_weight,
}


def schedule_fleet_history(seeder: Seeder, skipper: Skipper, officer: Account) -> None:
    schedule_earlier_trips(seeder, skipper, officer)
    RECENT_TRIP_BY_BOAT_NAME[skipper.boat.name](seeder, skipper, officer)

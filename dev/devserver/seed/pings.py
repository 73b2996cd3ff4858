"""Tracker history, and which trackers the simulator keeps running."""

from datetime import timedelta

from devserver.seed.boats import Boat
from devserver.seed.seeder import Seeder
from tracker_simulator import add_simulated_tracker


async def add_trackers(seeder: Seeder, boat: Boat) -> None:
    async with seeder.session_factory.begin() as session:
        for vessel_index, age_minutes in enumerate(boat.ping_age_minutes):
            if age_minutes is not None:
                tracker_id = boat.get_tracker_id(vessel_index)
                age = timedelta(minutes=age_minutes)
                await add_simulated_tracker(session, tracker_id, *boat.position, age)

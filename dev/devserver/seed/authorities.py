"""Licences, vessels, quota units and receivers, issued through the officers' services."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from devserver.seed.boats import Boat
from devserver.seed.dates import get_past_instant, get_season_start
from devserver.seed.seeder import Seeder
from devserver.seed.users import Account
from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now, to_brisbane_date
from landfall.models.receivers import Receiver
from landfall.models.reference import QuotaCategory
from landfall.schemas.admin_bodies import AllocationBody, LicenceBody, ReceiverBody, VesselBody
from landfall.services.admin.allocations import allocate_quota
from landfall.services.admin.associations import associate_licences
from landfall.services.admin.licences import issue_licence
from landfall.services.admin.receivers import add_receiver
from landfall.services.admin.vessels import add_vessel

# Before the start of the previous season, on any day of the year.
REGISTRATION_AGE_DAYS = 800
RECEIVER_NAME_BY_BUYER_NUMBER = {
    "B1021": "Trinity Inlet Live Seafood",
    "B1042": "Edgecumbe Bay Fish Traders",
    "B1187": "Pioneer Wharf Seafoods",
    "B1263": "Curtis Coast Crab and Fish",
    "B1310": "Sandy Strait Fishers Co-op",
    "B1455": "Cartwright Prawn Market",
}


@dataclass(frozen=True)
class Skipper:
    account: Account
    boat: Boat
    licence_id: UUID
    primary_vessel_id: UUID


def backdate_to_registration() -> time_machine.travel:
    return time_machine.travel(get_past_instant(days=REGISTRATION_AGE_DAYS).timestamp())


async def register_receivers(seeder: Seeder, officer: Account) -> None:
    with backdate_to_registration():
        async with seeder.session_factory.begin() as session:
            for number, name in RECEIVER_NAME_BY_BUYER_NUMBER.items():
                if await session.get(Receiver, number) is None:
                    email = f"{name.split()[0].lower()}@example.com"
                    body = ReceiverBody(buyer_number=number, name=name, email=email)
                    await add_receiver(session, officer.user_id, body)


async def issue_fisher_licence(
    seeder: Seeder, officer: Account, holder: Account, serial_number: int
) -> UUID:
    body = LicenceBody(
        type=LicenceType.FISHER,
        number=f"CFL-20{serial_number}",
        holder_user_id=holder.user_id,
        expiry=to_brisbane_date(get_now() + timedelta(days=320)),
    )
    with backdate_to_registration():
        async with seeder.session_factory.begin() as session:
            return (await issue_licence(session, officer.user_id, body)).id


def build_vessel_body(boat: Boat, vessel_index: int) -> VesselBody:
    is_primary = vessel_index == 0
    mark = f"FQ{boat.serial_number}"
    return VesselBody(
        name=boat.name if is_primary else f"Dory {vessel_index}",
        mark=mark if is_primary else f"{mark}-{vessel_index}",
        is_primary=is_primary,
        tracker_id=boat.get_tracker_id(vessel_index),
    )


async def allocate_two_seasons(
    session: AsyncSession, officer_id: UUID, body: AllocationBody
) -> None:
    category = await session.get_one(QuotaCategory, body.category)
    current_start = get_season_start(category.season_start)
    for season_start in (current_start.replace(year=current_start.year - 1), current_start):
        with time_machine.travel(season_start.timestamp()):
            await allocate_quota(session, officer_id, body)


async def issue_authorities(
    seeder: Seeder, officer: Account, holder: Account, boat: Boat
) -> Skipper:
    fisher_licence_id = await issue_fisher_licence(seeder, officer, holder, boat.serial_number)
    licence_body = LicenceBody(
        type=LicenceType.PRIMARY,
        number=f"PCFL-40{boat.serial_number}",
        holder_user_id=holder.user_id,
        expiry=to_brisbane_date(get_now() + timedelta(days=boat.days_to_expiry)),
        symbols=boat.symbols,
    )
    async with seeder.session_factory.begin() as session:
        with backdate_to_registration():
            licence = await issue_licence(session, officer.user_id, licence_body)
            await associate_licences(session, officer.user_id, fisher_licence_id, licence.id)
            vessels = [
                await add_vessel(
                    session, officer.user_id, licence.id, build_vessel_body(boat, index)
                )
                for index in range(len(boat.ping_age_minutes))
            ]
        for category, weight_kg in boat.allocation_kg.items():
            body = AllocationBody(licence_id=licence.id, category=category, allocation_kg=weight_kg)
            await allocate_two_seasons(session, officer.user_id, body)
    return Skipper(holder, boat, licence.id, vessels[0].id)

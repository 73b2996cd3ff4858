"""Licences, vessels, quota units and the register of receivers."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from devserver.seed.boats import Boat
from devserver.seed.dates import get_past_instant, get_season_start
from devserver.seed.seeder import Seeder
from devserver.seed.users import Account
from landfall.domain.enums import LicenceType
from landfall.models.licences import Association, Licence, Vessel
from landfall.models.quota import QuotaUnit
from landfall.models.receivers import Receiver
from landfall.models.reference import QuotaCategory

RECEIVER_NAME_BY_BUYER_NUMBER = {
    "B1021": "Trinity Inlet Live Seafood",
    "B1042": "Edgecumbe Bay Fish Traders",
    "B1187": "Pioneer Wharf Seafoods",
    "B1263": "Port Curtis Crab and Fish",
    "B1310": "Sandy Strait Fishers Co-op",
    "B1455": "Point Cartwright Prawn Market",
}


@dataclass(frozen=True)
class Skipper:
    account: Account
    boat: Boat
    licence_id: UUID
    primary_vessel_id: UUID


async def register_receivers(seeder: Seeder) -> None:
    rows = [
        {"buyer_number": number, "name": name, "email": f"{name.split()[0].lower()}@example.com"}
        for number, name in RECEIVER_NAME_BY_BUYER_NUMBER.items()
    ]
    async with seeder.session_factory.begin() as session:
        await session.execute(insert(Receiver).on_conflict_do_nothing(), rows)


async def issue_fisher_licence(seeder: Seeder, account: Account, serial_number: int) -> UUID:
    licence = Licence(
        id=uuid4(),
        number=f"CFL-20{serial_number}",
        type=LicenceType.FISHER,
        holder_user_id=account.user_id,
        expiry=get_past_instant(days=-320).date(),
    )
    async with seeder.session_factory.begin() as session:
        session.add(licence)
    return licence.id


async def issue_authorities(seeder: Seeder, account: Account, boat: Boat) -> Skipper:
    fisher_licence_id = await issue_fisher_licence(seeder, account, boat.serial_number)
    licence = Licence(
        id=uuid4(),
        number=f"PCFL-40{boat.serial_number}",
        type=LicenceType.PRIMARY,
        holder_user_id=account.user_id,
        expiry=get_past_instant(days=-boat.days_to_expiry).date(),
        symbols=boat.symbols,
    )
    vessels = [
        Vessel(
            id=uuid4(),
            licence_id=licence.id,
            name=f"Dory {index}" if index else boat.name,
            mark=f"FQ{boat.serial_number}" + (f"-{index}" if index else ""),
            is_primary=index == 0,
            tracker_id=boat.get_tracker_id(index),
        )
        for index in range(len(boat.ping_age_minutes))
    ]
    async with seeder.session_factory.begin() as session:
        session.add(licence)
        await session.flush()
        session.add_all(vessels)
        session.add(
            Association(
                fisher_licence_id=fisher_licence_id,
                primary_licence_id=licence.id,
                starts_at=get_past_instant(days=900),
            )
        )
        for code, allocation_kg in boat.allocation_kg.items():
            category = await session.get_one(QuotaCategory, code)
            current_start = get_season_start(category.season_start).date()
            for year in (current_start.year - 1, current_start.year):
                starts_on = current_start.replace(year=year)
                ends_on = starts_on.replace(year=year + 1) - timedelta(days=1)
                season = f"{year}-{ends_on:%y}" if ends_on.year > year else str(year)
                session.add(
                    QuotaUnit(
                        licence_id=licence.id,
                        category=code,
                        season=season,
                        starts_on=starts_on,
                        ends_on=ends_on,
                        allocation_kg=allocation_kg,
                    )
                )
    return Skipper(account, boat, licence.id, vessels[0].id)

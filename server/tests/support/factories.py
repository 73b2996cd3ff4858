"""Test data. Each call creates records of its own, so tests share one database."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime
from uuid import uuid4

from landfall.domain.enums import LicenceType, Role
from landfall.domain.time import get_now
from landfall.models.accounts import User
from landfall.models.licences import Association, Licence, Vessel

FAR_FUTURE = date(2099, 12, 31)
DISTANT_PAST = datetime(2020, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Fisher:
    user: User
    fisher_licence: Licence
    primary_licence: Licence
    vessel: Vessel
    tender: Vessel


def generate_code(prefix):
    return f"{prefix}{uuid4().hex[:10].upper()}"


async def save_records(session, *records):
    """Insert and commit `records` in the given order."""
    for record in records:
        session.add(record)
        await session.flush()
    await session.commit()


async def create_user(session, role=Role.FISHER, **fields):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": f"Test {role}"}
    user = User(role=role, **(defaults | fields))
    await save_records(session, user)
    return user


async def create_licence(session, user, licence_type, **fields):
    defaults = {"number": generate_code("L"), "expiry": FAR_FUTURE}
    licence = Licence(type=licence_type, holder_user_id=user.id, **(defaults | fields))
    await save_records(session, licence)
    return licence


async def create_vessel(session, licence, name, is_primary):
    vessel = Vessel(
        licence_id=licence.id,
        name=name,
        mark=generate_code("FQ"),
        is_primary=is_primary,
        tracker_id=generate_code("VT-"),
    )
    await save_records(session, vessel)
    return vessel


async def create_association(session, fisher_licence, primary_licence):
    association = Association(
        fisher_licence_id=fisher_licence.id,
        primary_licence_id=primary_licence.id,
        starts_at=DISTANT_PAST,
    )
    await save_records(session, association)


async def create_fisher(session, symbols=("L2", "RQ", "SM", "T1", "C1", "N11", "R", "L8", "N3")):
    user = await create_user(session)
    fisher_licence = await create_licence(session, user, LicenceType.FISHER)
    primary = await create_licence(session, user, LicenceType.PRIMARY, symbols=list(symbols))
    await create_association(session, fisher_licence, primary)
    return Fisher(
        user=user,
        fisher_licence=fisher_licence,
        primary_licence=primary,
        vessel=await create_vessel(session, primary, "Coral Dawn", is_primary=True),
        tender=await create_vessel(session, primary, "Dory 1", is_primary=False),
    )


async def create_colleague(session, fisher):
    """Return another fisher who works under the primary licence of `fisher`."""
    user = await create_user(session, display_name="Test colleague")
    fisher_licence = await create_licence(session, user, LicenceType.FISHER)
    await create_association(session, fisher_licence, fisher.primary_licence)
    return replace(fisher, user=user, fisher_licence=fisher_licence)


def build_body(**fields):
    """Return a submission body with a new id, submitted now unless `fields` says otherwise."""
    return {"id": str(uuid4()), "submittedAt": get_now().isoformat()} | fields


def build_pre_trip_notice(fisher, **fields):
    defaults = {
        "vesselId": str(fisher.vessel.id),
        "symbol": "RQ",
        "departAt": get_now().isoformat(),
        "landingPlace": "Bowen",
        "crew": 3,
    }
    return build_body(**(defaults | fields))

"""Writing checked licence rows in bulk."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.time import get_now
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.schemas.admin_bodies import VesselBody
from landfall.schemas.imports import LicenceRow
from landfall.services.accounts.users import invite_new_user
from landfall.services.admin.associations import start_association
from landfall.services.admin.licences import audit_licence_issue, set_expiry
from landfall.services.admin.vessels import audit_new_vessel


def build_licence(row: LicenceRow, holder: User) -> Licence:
    return Licence(
        id=uuid4(),
        number=row.licence_number,
        type=row.type,
        holder_user_id=holder.id,
        expiry=row.expiry,
        symbols=row.symbols,
    )


@dataclass
class LicenceWrites:
    new_users: list[User] = field(default_factory=list)
    new_licences: list[tuple[LicenceRow, User]] = field(default_factory=list)
    renewals: list[tuple[Licence, date]] = field(default_factory=list)

    async def save_all(
        self, session: AsyncSession, officer_id: UUID, stored_licences: dict[str, Licence]
    ) -> None:
        session.add_all(self.new_users)
        await session.flush()
        for user in self.new_users:
            invite_new_user(session, officer_id, user)

        created_licences = {
            row.licence_number: build_licence(row, holder) for row, holder in self.new_licences
        }
        session.add_all(created_licences.values())
        await session.flush()

        licences = stored_licences | created_licences
        for row, holder in self.new_licences:
            licence = licences[row.licence_number]
            audit_licence_issue(session, officer_id, licence, holder)
            if row.primary_licence:
                primary_licence = licences[row.primary_licence]
                start_association(session, officer_id, licence, primary_licence, get_now())
            if row.boat_name and row.boat_mark:
                vessel = VesselBody(
                    name=row.boat_name,
                    mark=row.boat_mark,
                    is_primary=True,
                    tracker_id=row.tracker_id,
                )
                session.add(Vessel(licence_id=licence.id, **dict(vessel)))
                audit_new_vessel(session, officer_id, licence, vessel)

        for licence, expiry in self.renewals:
            set_expiry(session, officer_id, licence, expiry)

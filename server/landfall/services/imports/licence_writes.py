"""Writing checked licence rows in bulk."""

from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.time import get_now
from landfall.models.accounts import User
from landfall.models.licences import Association, Licence, Vessel
from landfall.schemas.admin_bodies import VesselBody
from landfall.schemas.imports import LicenceRow
from landfall.services.accounts.codes import send_invitation
from landfall.services.audit import record_audit_entry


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
        def record_change(action: str, licence: Licence, details: dict[str, Any]) -> None:
            record_audit_entry(
                session,
                officer_id,
                action,
                licence.number,
                licence_id=licence.id,
                details=to_jsonable_python(details),
            )

        await self.save_users(session, officer_id)
        created_licences = {
            row.licence_number: build_licence(row, holder) for row, holder in self.new_licences
        }
        session.add_all(created_licences.values())
        await session.flush()

        licences = stored_licences | created_licences
        for row, holder in self.new_licences:
            licence = licences[row.licence_number]
            details = row.model_dump(include={"type", "expiry", "symbols"})
            record_change("licence_issued", licence, details | {"holderName": holder.display_name})
            if row.primary_licence:
                session.add(
                    Association(
                        fisher_licence_id=licence.id,
                        primary_licence_id=licences[row.primary_licence].id,
                        starts_at=get_now(),
                    )
                )
                details = {"primaryLicenceNumber": row.primary_licence}
                record_change("association_started", licence, details)
            if row.boat_name and row.boat_mark:
                vessel = VesselBody(
                    name=row.boat_name,
                    mark=row.boat_mark,
                    is_primary=True,
                    tracker_id=row.tracker_id,
                )
                session.add(Vessel(licence_id=licence.id, **dict(vessel)))
                record_change("vessel_added", licence, vessel.model_dump())

        for licence, expiry in self.renewals:
            details = {"previousExpiry": licence.expiry, "expiry": expiry}
            record_change("licence_renewed", licence, details)
            licence.expiry = expiry

    async def save_users(self, session: AsyncSession, officer_id: UUID) -> None:
        session.add_all(self.new_users)
        await session.flush()
        for user in self.new_users:
            send_invitation(session, user)
            details = {"name": user.display_name, "role": user.role}
            record_audit_entry(session, officer_id, "user_created", user.email, details=details)

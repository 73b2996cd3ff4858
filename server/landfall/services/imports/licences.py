"""Checking imported licences. A file issues and renews licences, and alters nothing else."""

import re
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType, Role
from landfall.domain.formatting import format_day
from landfall.models.accounts import User
from landfall.models.licences import Association, Licence, Vessel
from landfall.schemas.imports import LicenceRow
from landfall.services.admin.licences import (
    get_known_symbols,
    validate_symbols,
)
from landfall.services.imports.licence_writes import LicenceWrites
from landfall.services.imports.plans import (
    ImportPlan,
    PlannedChange,
    build_cell_error,
    load_licences,
)

BOAT_COLUMNS = ["boat_name", "boat_mark", "tracker_id"]


def check_columns_suit_type(row: LicenceRow) -> None:
    if row.type is LicenceType.PRIMARY and row.primary_licence:
        message = "Only a fisher licence works under a primary licence."
        raise build_cell_error("primary_licence", message)
    boat_columns = [column for column in BOAT_COLUMNS if getattr(row, column)]
    if row.type is LicenceType.FISHER and boat_columns:
        raise build_cell_error(boat_columns[0], "Only a primary licence has a boat.")


def is_same_name(name: str, other_name: str) -> bool:
    """Ignore case and punctuation, since spreadsheets curl apostrophes."""
    return re.sub(r"\W", "", name.casefold()) == re.sub(r"\W", "", other_name.casefold())


def describe_licence(row: LicenceRow, holder: User) -> str:
    parts = [
        f"{row.type.capitalize()} licence of {holder.display_name} ({holder.email})",
        f"expires {format_day(row.expiry)}",
        row.symbols and f"symbols {' '.join(row.symbols)}",
        row.primary_licence and f"works under {row.primary_licence}",
        row.boat_name and f"boat {row.boat_name} ({row.boat_mark})",
        row.tracker_id and f"tracker {row.tracker_id}",
    ]
    return ", ".join(part for part in parts if part)


class LicencePlan(ImportPlan[LicenceRow]):
    row_model = LicenceRow

    def __init__(self) -> None:
        self.seen_numbers: set[str] = set()
        self.writes = LicenceWrites()

    async def load_records(self, session: AsyncSession, rows: list[LicenceRow]) -> None:
        self.licences = await load_licences(session, rows)
        self.known_symbols = await get_known_symbols(session)
        self.users = {user.email: user for user in await session.scalars(select(User))}
        self.fisher_licence_holder_ids = {
            licence.holder_user_id
            for licence in self.licences.values()
            if licence.type is LicenceType.FISHER
        }
        # A fisher licence may come before its primary licence in the file.
        self.primary_numbers = {
            number for number, stored in self.licences.items() if stored.type is LicenceType.PRIMARY
        } | {row.licence_number for row in rows if row.type is LicenceType.PRIMARY}

        associations = await session.execute(
            select(Association.fisher_licence_id, Licence.number)
            .join(Licence, Licence.id == Association.primary_licence_id)
            .where(Association.ends_at.is_(None))
        )
        self.associated_numbers = dict(associations.all())
        vessels = (await session.scalars(select(Vessel).where(Vessel.removed_at.is_(None)))).all()
        self.primary_vessels = {each.licence_id: each for each in vessels if each.is_primary}
        self.used_marks = {vessel.mark for vessel in vessels}
        self.used_tracker_ids = {vessel.tracker_id for vessel in vessels}

    def add_row(self, row: LicenceRow) -> PlannedChange | None:
        if row.licence_number in self.seen_numbers:
            raise build_cell_error("licence_number", "An earlier row has this licence number.")
        self.seen_numbers.add(row.licence_number)
        check_columns_suit_type(row)
        row.symbols = validate_symbols(row.type, row.symbols, self.known_symbols)
        if row.licence_number in self.licences:
            return self.add_renewal(row, self.licences[row.licence_number])
        return self.add_licence(row)

    def add_renewal(self, row: LicenceRow, licence: Licence) -> PlannedChange | None:
        holder = self.users.get(row.holder_email)
        if holder is None or holder.id != licence.holder_user_id:
            raise build_cell_error("holder_email", f"Someone else holds {licence.number}.")
        vessel = self.primary_vessels.get(licence.id)
        stored_values = {
            "type": licence.type,
            "symbols": sorted(licence.symbols),
            "primary_licence": self.associated_numbers.get(licence.id),
            "boat_name": vessel and vessel.name,
            "boat_mark": vessel and vessel.mark,
            "tracker_id": vessel and vessel.tracker_id,
        }
        for column, stored_value in stored_values.items():
            if getattr(row, column) and getattr(row, column) != stored_value:
                message = f"This differs from {licence.number} as issued. Change it on the licence."
                raise build_cell_error(column, message)

        if row.expiry == licence.expiry:
            return None
        current_expiry = format_day(licence.expiry)
        if row.expiry < licence.expiry:
            message = f"{licence.number} runs to {current_expiry}. A file cannot shorten it."
            raise build_cell_error("expiry", message)
        self.writes.renewals.append((licence, row.expiry))
        description = f"Renewed from {current_expiry} to {format_day(row.expiry)}"
        return PlannedChange(is_new=False, description=description)

    def add_licence(self, row: LicenceRow) -> PlannedChange:
        holder = self.get_or_add_holder(row)
        if row.type is LicenceType.FISHER:
            if holder.id in self.fisher_licence_holder_ids:
                message = f"{holder.display_name} already has a fisher licence."
                raise build_cell_error("holder_email", message)
            self.fisher_licence_holder_ids.add(holder.id)
        if row.primary_licence and row.primary_licence not in self.primary_numbers:
            message = "No primary licence has this number, here or among the file's valid rows."
            raise build_cell_error("primary_licence", message)
        if any(getattr(row, column) for column in BOAT_COLUMNS):
            self.reserve_vessel(row)
        self.writes.new_licences.append((row, holder))
        return PlannedChange(is_new=True, description=describe_licence(row, holder))

    def get_or_add_holder(self, row: LicenceRow) -> User:
        holder = self.users.get(row.holder_email)
        if holder is None:
            if row.holder_name is None:
                raise build_cell_error("holder_name", "This holder is new, so give their name.")
            holder = User(
                id=uuid4(), email=row.holder_email, display_name=row.holder_name, role=Role.FISHER
            )
            self.users[holder.email] = holder
            self.writes.new_users.append(holder)
            self.invitation_count += 1
        if holder.role is not Role.FISHER:
            raise build_cell_error(
                "holder_email", "This is an officer. The holder must be a fisher."
            )
        # Catches an email address that was copied down from the row above.
        if row.holder_name and not is_same_name(row.holder_name, holder.display_name):
            raise build_cell_error("holder_name", f"{holder.email} is {holder.display_name}.")
        return holder

    def reserve_vessel(self, row: LicenceRow) -> None:
        if row.boat_name is None:
            raise build_cell_error("boat_name", "Give the boat's name too.")
        if row.boat_mark is None:
            raise build_cell_error("boat_mark", "Give the boat's mark too.")
        if row.boat_mark in self.used_marks:
            raise build_cell_error("boat_mark", "Another boat has this mark.")
        if row.tracker_id and row.tracker_id in self.used_tracker_ids:
            raise build_cell_error("tracker_id", "This tracker is on another boat.")
        self.used_marks.add(row.boat_mark)
        self.used_tracker_ids.add(row.tracker_id)

    async def write_changes(self, session: AsyncSession, officer_id: UUID) -> None:
        await self.writes.save_all(session, officer_id, self.licences)

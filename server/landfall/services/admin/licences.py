"""Issuing, renewing, suspending and reinstating licences, and setting their symbols."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType, Role
from landfall.domain.time import get_now, to_brisbane_date
from landfall.errors import ConflictError, RuleError
from landfall.models.accounts import User
from landfall.models.licences import Licence, Suspension, SymbolWithdrawal
from landfall.models.reference import Symbol
from landfall.schemas.admin_bodies import LicenceBody, RenewalBody, SymbolsBody
from landfall.services.admin.conflicts import refuse_duplicates
from landfall.services.admin.licence_changes import (
    audit_licence_change,
    lock_licence,
    publish_licence_change,
    record_licence_change,
)


async def get_known_symbols(session: AsyncSession) -> set[str]:
    return set(await session.scalars(select(Symbol.symbol)))


def validate_symbols(
    licence_type: LicenceType, symbols: list[str], known_symbols: set[str]
) -> list[str]:
    """Return `symbols` sorted and without repeats."""
    if licence_type is LicenceType.FISHER and symbols:
        raise RuleError("symbols_not_allowed", "Only a primary licence has symbols.", "symbols")
    if unknown_symbols := set(symbols) - known_symbols:
        message = f"{min(unknown_symbols)} is not a fishery symbol."
        raise RuleError("unknown_symbol", message, "symbols")
    return sorted(set(symbols))


def audit_licence_issue(
    session: AsyncSession, officer_id: UUID, licence: Licence, holder: User
) -> None:
    details = {
        "type": licence.type,
        "holderName": holder.display_name,
        "expiry": licence.expiry,
        "symbols": licence.symbols,
    }
    audit_licence_change(session, officer_id, licence, "licence_issued", details)


async def issue_licence(session: AsyncSession, officer_id: UUID, body: LicenceBody) -> Licence:
    holder = await session.get(User, body.holder_user_id)
    if holder is None or holder.role is not Role.FISHER:
        raise RuleError("invalid_holder", "The holder must be a fisher.", "holderUserId")

    licence = Licence(
        type=body.type,
        number=body.number,
        holder_user_id=holder.id,
        expiry=body.expiry,
        symbols=validate_symbols(body.type, body.symbols, await get_known_symbols(session)),
    )
    conflicts = {
        "uq_licences_number": ConflictError(
            "duplicate_licence_number", f"Licence {body.number} has already been issued.", "number"
        ),
        "uq_licences_fisher_holder": ConflictError(
            "duplicate_fisher_licence",
            f"{holder.display_name} already has a fisher licence. Renew that one instead.",
            "holderUserId",
        ),
    }
    async with refuse_duplicates(session, conflicts):
        session.add(licence)

    audit_licence_issue(session, officer_id, licence, holder)
    await publish_licence_change(session, licence)
    return licence


def set_expiry(session: AsyncSession, officer_id: UUID, licence: Licence, expiry: date) -> None:
    details = {"previousExpiry": licence.expiry, "expiry": expiry}
    licence.expiry = expiry
    audit_licence_change(session, officer_id, licence, "licence_renewed", details)


async def renew_licence(
    session: AsyncSession, officer_id: UUID, licence_id: UUID, body: RenewalBody
) -> None:
    """An earlier expiry corrects a mistake. A past one would invalidate notices not yet sent."""
    licence = await lock_licence(session, licence_id)
    if body.expiry == licence.expiry:
        raise ConflictError("expiry_unchanged", "The licence already expires that day.", "expiry")
    if body.expiry < to_brisbane_date(get_now()):
        raise RuleError("expiry_in_past", "Choose today or a later date.", "expiry")

    set_expiry(session, officer_id, licence, body.expiry)
    await publish_licence_change(session, licence)


async def find_open_suspension(session: AsyncSession, licence_id: UUID) -> Suspension | None:
    suspensions = await session.scalars(
        select(Suspension).where(Suspension.licence_id == licence_id, Suspension.ends_at.is_(None))
    )
    return suspensions.first()


async def suspend_licence(
    session: AsyncSession, officer_id: UUID, licence_id: UUID, reason: str
) -> None:
    licence = await lock_licence(session, licence_id)
    if await find_open_suspension(session, licence_id):
        raise ConflictError("already_suspended", f"{licence.number} is already suspended.")
    session.add(Suspension(licence_id=licence_id, starts_at=get_now()))
    await record_licence_change(session, officer_id, licence, "licence_suspended", reason=reason)


async def reinstate_licence(
    session: AsyncSession, officer_id: UUID, licence_id: UUID, reason: str
) -> None:
    licence = await lock_licence(session, licence_id)
    suspension = await find_open_suspension(session, licence_id)
    if suspension is None:
        raise ConflictError("not_suspended", f"{licence.number} is not suspended.")
    suspension.ends_at = get_now()
    await record_licence_change(session, officer_id, licence, "licence_reinstated", reason=reason)


async def set_symbols(
    session: AsyncSession, officer_id: UUID, licence_id: UUID, body: SymbolsBody
) -> None:
    licence = await lock_licence(session, licence_id, LicenceType.PRIMARY)
    symbols = validate_symbols(licence.type, body.symbols, await get_known_symbols(session))
    added = sorted(set(symbols) - set(licence.symbols))
    removed = sorted(set(licence.symbols) - set(symbols))
    licence.symbols = symbols
    for symbol in removed:
        await session.merge(
            SymbolWithdrawal(licence_id=licence_id, symbol=symbol, withdrawn_at=get_now())
        )
    for action, changed_symbols in [("symbols_added", added), ("symbols_removed", removed)]:
        if changed_symbols:
            details = {"symbols": changed_symbols}
            await record_licence_change(session, officer_id, licence, action, details)

"""The steps that every change to a licence shares: the lock, the audit entry, the live update."""

from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType, Topic
from landfall.errors import NotFoundError, RuleError
from landfall.models.licences import Licence
from landfall.services.audit import record_audit_entry
from landfall.services.changes import publish_change

LICENCE_TOPICS = [Topic.AUTHORITIES, Topic.QUOTA, Topic.TRACKER]


def build_unknown_licence_error() -> NotFoundError:
    return NotFoundError("unknown_licence", "That licence was not found.")


async def lock_licence(
    session: AsyncSession, licence_id: UUID, required_type: LicenceType | None = None
) -> Licence:
    """Return the licence, and make other officers' changes to it wait for this transaction."""
    # FOR NO KEY UPDATE does not block the foreign key checks of incoming submissions.
    licence = await session.get(
        Licence, licence_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if licence is None:
        raise build_unknown_licence_error()
    if required_type and licence.type is not required_type:
        raise RuleError("wrong_licence_type", f"{licence.number} is not a {required_type} licence.")
    return licence


def audit_licence_change(
    session: AsyncSession,
    officer_id: UUID,
    licence: Licence,
    action: str,
    details: dict[str, Any] | None = None,
    reason: str | None = None,
) -> None:
    record_audit_entry(
        session,
        officer_id,
        action,
        licence.number,
        licence_id=licence.id,
        details=to_jsonable_python(details),
        reason=reason,
    )


async def publish_licence_change(session: AsyncSession, licence: Licence) -> None:
    await publish_change(session, LICENCE_TOPICS, licence.id, licence.holder_user_id)


async def record_licence_change(
    session: AsyncSession,
    officer_id: UUID,
    licence: Licence,
    action: str,
    details: dict[str, Any] | None = None,
    reason: str | None = None,
) -> None:
    """Audit and publish one change. An import audits each of its changes and publishes once."""
    audit_licence_change(session, officer_id, licence, action, details, reason)
    await publish_licence_change(session, licence)

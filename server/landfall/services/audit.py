"""Writing the audit log."""

from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.time import get_now
from landfall.models.audit import AuditEntry


def record_audit_entry(
    session: AsyncSession,
    actor_user_id: UUID,
    action: str,
    subject: str,
    *,
    licence_id: UUID | None = None,
    details: dict[str, Any] | None = None,
    reason: str | None = None,
) -> None:
    session.add(
        AuditEntry(
            actor_user_id=actor_user_id,
            at=get_now(),
            action=action,
            subject=subject,
            licence_id=licence_id,
            details=details or {},
            reason=reason,
        )
    )

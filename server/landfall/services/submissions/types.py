"""What a submission type supplies to the submission path."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, Flag, NoticeKind
from landfall.schemas.submission_bodies import SubmissionBody

Body = TypeVar("Body", bound=SubmissionBody)


@dataclass(frozen=True)
class SubmissionContext:
    """The primary licence `licence_id` is locked for the rest of the transaction."""

    session: AsyncSession
    user_id: UUID
    licence_id: UUID
    # The earlier of the phone's submission time and `received_at`. Rules are judged at this time.
    submitted_at: datetime
    received_at: datetime


@dataclass(frozen=True)
class Acceptance:
    """The result of a submission that passed its rules."""

    # Changes other tables. Runs after the submission's row is inserted.
    apply_effect: Callable[[], Awaitable[None]] | None = None
    flags: list[Flag] = field(default_factory=list)
    operation_id: UUID | None = None
    vessel_id: UUID | None = None
    fishery: str | None = None
    notice_kind: NoticeKind | None = None
    supersedes_id: UUID | None = None
    derived_content: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class SubmissionType(Generic[Body]):
    entity_type: EntityType
    # Raises an ApiError for a broken rule, and writes nothing.
    check_rules: Callable[[SubmissionContext, Body], Awaitable[Acceptance]]
    # Set for a type that needs no eligibility, to find the licence that it is filed under.
    get_licence_id: Callable[[AsyncSession, UUID, Body], Awaitable[UUID]] | None = None

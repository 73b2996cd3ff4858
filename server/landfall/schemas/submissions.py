"""Receipts, received submissions and operations, as the API returns them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from landfall.domain.enums import (
    EntityType,
    EventKind,
    Flag,
    OperationStatus,
    Role,
    SubmissionState,
)
from landfall.schemas.base import Schema
from landfall.schemas.fields import Note
from landfall.schemas.paging import PageQuery


class Receipt(Schema):
    id: UUID
    receipt_no: str
    received_at: datetime
    state: SubmissionState
    flags: list[Flag]


class VesselSummary(Schema):
    id: UUID
    name: str
    mark: str


class EventReply(Schema):
    kind: EventKind
    actor_name: str
    actor_role: Role
    at: datetime
    note: str | None


class SubmissionReply(Receipt):
    entity_type: EntityType
    entity_id: UUID
    error: None = Field(default=None, description="Set only on the phone, for a refused item.")
    officer_note: str | None = Field(description="The note of the latest query.")
    submitted_at: datetime
    operation_id: UUID | None
    supersedes_id: UUID | None
    superseded_by_id: UUID | None
    user_id: UUID
    fisher_name: str
    licence_number: str
    vessel: VesselSummary | None
    fishery: str | None
    content: dict[str, Any] = Field(
        description="The request body without `id` and `submittedAt`, plus server-derived fields."
    )
    events: list[EventReply] = Field(description="Oldest first.")


class OperationReply(Schema):
    id: UUID
    licence_id: UUID
    vessel_id: UUID
    symbol: str
    crew: int
    status: OperationStatus
    landing_place: str
    created_at: datetime
    depart_at: datetime
    expected_land_at: datetime | None
    landed_at: datetime | None
    submissions: list[SubmissionReply] = Field(description="Every version, in receipt order.")


class SubmissionDetail(SubmissionReply):
    versions: list[SubmissionReply] = Field(
        description="The chain of versions that includes this one, oldest first."
    )
    operation: OperationReply | None


class OwnSubmissionQuery(PageQuery):
    state: SubmissionState | None = None


class OfficerQueryBody(Schema):
    note: Note

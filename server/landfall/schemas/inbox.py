"""The officers' inbox: its filters, counts and bulk acknowledgement."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from landfall.domain.enums import EntityType, Flag, NoticeKind, SubmissionState
from landfall.schemas.base import Schema
from landfall.schemas.fields import (
    EARLIEST_INSTANT,
    LATEST_INSTANT,
    MAX_NAME_LENGTH,
    STORABLE_TEXT_PATTERN,
    Code,
)
from landfall.schemas.paging import PageQuery

MAX_INBOX_COUNT = 1_000
MAX_BULK_COUNT = 200

FilterDate = Annotated[date, Field(ge=EARLIEST_INSTANT.date(), le=LATEST_INSTANT.date())]


class InboxFilters(Schema):
    """A submission must match every filter that is given."""

    entity_type: EntityType | None = None
    kind: NoticeKind | None = None
    state: SubmissionState | None = None
    flag: Flag | Literal["any"] | None = None
    fishery: Code | None = None
    received_from: FilterDate | None = Field(default=None, description="A Brisbane date.")
    received_to: FilterDate | None = Field(default=None, description="Inclusive.")
    search: str = Field(
        default="",
        max_length=MAX_NAME_LENGTH,
        pattern=STORABLE_TEXT_PATTERN,
        description="A boat's name or mark, a licence number, a fisher or a receipt number.",
    )


class InboxQuery(InboxFilters, PageQuery):
    pass


class InboxCounts(Schema):
    """Submissions that await review. Counting stops at 1,000."""

    emergency: int
    flagged: int
    to_review: int


class BulkAcknowledgementBody(Schema):
    submission_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_COUNT)


class BulkAcknowledgementReply(Schema):
    acknowledged_ids: list[UUID] = Field(
        description="Leaves out those that another officer has acknowledged or queried."
    )

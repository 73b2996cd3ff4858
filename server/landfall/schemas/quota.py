"""Quota balances."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field, computed_field

from landfall.domain.enums import NoticeKind
from landfall.schemas.base import Page, Schema
from landfall.schemas.fields import DecimalNumber


class QuotaUnitReply(Schema):
    id: UUID
    licence_id: UUID
    category: str
    species: str = Field(description="The display name of the category.")
    season: str
    starts_on: date
    ends_on: date
    allocation_kg: DecimalNumber
    reported_kg: DecimalNumber

    @computed_field  # type: ignore[prop-decorator]
    @property
    def available_kg(self) -> DecimalNumber:
        return self.allocation_kg - self.reported_kg


class QuotaReply(Page[QuotaUnitReply]):
    """Read in one snapshot, so that a phone can tell which of its notices the balances count."""

    recent_notice_ids: list[UUID] = Field(
        description="The caller's 20 most recently received weight and retained notices."
    )
    last_notice_received_at: datetime | None = Field(
        description="The receipt time of the newest of `recentNoticeIds`."
    )


class QuotaNoticeEntry(Schema):
    """A notice's total in one quota unit."""

    submission_id: UUID
    receipt_no: str
    kind: NoticeKind
    counted_on: date
    submitted_at: datetime
    weight_kg: DecimalNumber
    is_superseded: bool
    fisher_name: str
    vessel_name: str
    balance_kg: DecimalNumber = Field(description="The available weight after this notice.")

"""The request body of each submission type."""

import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from landfall.domain.enums import EffortUnit, NoticeKind, TepCondition, TepInteraction
from landfall.schemas.base import Schema
from landfall.schemas.fields import (
    MAX_LINE_COUNT,
    Code,
    Instant,
    Latitude,
    LineWeightKg,
    Longitude,
    Name,
    Note,
    PriceAud,
)


class SubmissionBody(Schema):
    id: UUID = Field(description="Generated on the phone. Sending it again is a replay.")
    submitted_at: Instant

    def dump_content(self) -> dict[str, Any]:
        return self.model_dump(mode="json", exclude={"id", "submitted_at"})


class PreTripNoticeBody(SubmissionBody):
    vessel_id: UUID
    symbol: Code
    depart_at: Instant
    landing_place: Name
    crew: int = Field(ge=1, le=99, description="People on board, the skipper included.")
    transhipping: bool = False
    filleting: bool = False
    expected_land_at: Instant | None = None


class WeightLine(Schema):
    species: Code = Field(description="A CAAB code.")
    weight_kg: LineWeightKg


class QuotaNoticeBody(SubmissionBody):
    operation_id: UUID
    kind: NoticeKind
    lines: list[WeightLine] = Field(max_length=MAX_LINE_COUNT)
    landing_place: Name
    expected_land_at: Instant | None = None
    landed_at: Instant | None = None
    reason: Note | None = None
    supersedes_id: UUID | None = None
    nil_catch: bool = False


class AmendingNoticeBody(SubmissionBody):
    operation_id: UUID
    new_place: Name
    new_expected_at: Instant
    reason: Note


class CatchLine(WeightLine):
    count: int | None = Field(default=None, ge=1, le=1_000_000)


class EffortDayBody(SubmissionBody):
    """A no-fishing day needs only `date` and `noFishingReason`."""

    operation_id: UUID
    date: datetime.date
    lat: Latitude | None = None
    lon: Longitude | None = None
    gear: Name | None = None
    effort_value: float | None = Field(default=None, gt=0, le=100_000)
    effort_unit: EffortUnit | None = None
    no_fishing_reason: Note | None = None
    catch: list[CatchLine] = Field(default=[], max_length=MAX_LINE_COUNT)


class DisposalLine(WeightLine):
    receiver_id: Code = Field(description="A buyer number, or `personal_use`.")
    price_aud: PriceAud | None = Field(default=None, description="The total for the line.")


class DisposalRecordBody(SubmissionBody):
    operation_id: UUID
    lines: list[DisposalLine] = Field(max_length=MAX_LINE_COUNT)


class ManualPositionReportBody(SubmissionBody):
    vessel_id: UUID
    lat: Latitude
    lon: Longitude
    at: Instant
    note: Note | None = None


class TepReportBody(SubmissionBody):
    """`speciesId` is null when the fisher is sure only of the `group`."""

    operation_id: UUID | None = None
    species_id: Code | None = None
    group: Code | None = None
    count: int = Field(ge=1, le=10_000)
    interaction: TepInteraction
    condition: TepCondition
    lat: Latitude
    lon: Longitude
    at: Instant


class QueryReplyBody(SubmissionBody):
    submission_id: UUID
    note: Note

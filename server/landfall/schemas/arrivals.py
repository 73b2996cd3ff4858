"""Boats that are expected to land."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from landfall.schemas.base import Page, Schema
from landfall.schemas.fields import DecimalNumber, Name
from landfall.schemas.submissions import VesselSummary


class ArrivalsQuery(Schema):
    landing_place: Name | None = None
    # An offset is enough, because the fleet bounds the number of active operations.
    cursor: int = Field(default=0, ge=0, le=1_000_000)


class OnBoardLine(Schema):
    species: str
    weight_kg: DecimalNumber


class OnBoard(Schema):
    source: Literal["notice", "log"] = Field(
        description="The latest prior or emergency notice or, without one, the catch log."
    )
    lines: list[OnBoardLine] = Field(description="Heaviest first.")


class AmendmentSummary(Schema):
    old_place: str
    new_place: str
    reason: str
    submitted_at: datetime


class ArrivalReply(Schema):
    operation_id: UUID
    vessel: VesselSummary
    licence_number: str
    fisher_name: str
    fishery: str
    landing_place: str
    expected_land_at: datetime
    emergency_reason: str | None = Field(description="Set if the trip has an emergency notice.")
    on_board: OnBoard
    amendment: AmendmentSummary | None = Field(description="The latest amending notice.")
    latest_notice_id: UUID = Field(description="The notice that last declared the landing.")


class LandingPlaceCount(Schema):
    name: str
    arrival_count: int


class ArrivalsPage(Page[ArrivalReply]):
    landing_places: list[LandingPlaceCount] = Field(description="Unaffected by the filter.")

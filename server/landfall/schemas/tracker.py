"""The provider's ping batches, a vessel's tracker status and the officers' board."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from landfall.domain.tracker import FeedState, TrackerState
from landfall.schemas.base import Page, Schema
from landfall.schemas.fields import Code, Instant, Latitude, Longitude
from landfall.schemas.submissions import Receipt, VesselSummary

MAX_BATCH_SIZE = 5_000


class Ping(Schema):
    tracker_id: Code
    at: Instant
    lat: Latitude
    lon: Longitude


class PingBatch(Schema):
    # The service validates each ping, so that an invalid one does not refuse the batch.
    pings: list[SkipValidation[Ping]] = Field(max_length=MAX_BATCH_SIZE)


class RejectedPing(Schema):
    index: int = Field(description="Zero-based, in `pings`.")
    code: Literal["invalid_ping", "unknown_tracker", "future_ping"]
    message: str


class PingBatchReply(Schema):
    accepted_count: int = Field(description="Includes repeats of stored pings.")
    rejected: list[RejectedPing]


class TrackerStatus(Schema):
    tracker_id: str | None
    state: TrackerState
    last_ping_at: datetime | None
    lat: float | None
    lon: float | None
    is_feed_outage: bool = Field(
        description="The tracker is silent, and an outage of the whole feed may be the only cause."
    )


class PingPeriod(Schema):
    """A run of pings at most 30 minutes apart."""

    first_at: datetime
    last_at: datetime


class ManualReportReply(Receipt):
    at: datetime
    lat: float
    lon: float
    note: str | None


class TrackerReply(TrackerStatus):
    vessel_id: UUID
    checked_at: datetime
    ping_periods: list[PingPeriod] = Field(description="Of the last 12 hours, oldest first.")
    manual_reports: list[ManualReportReply] = Field(description="The latest 50, newest first.")


class TrackerBoardItem(TrackerStatus):
    vessel: VesselSummary
    operation_id: UUID
    fishery: str
    fisher_name: str
    licence_number: str
    fault_opened_at: datetime | None
    last_manual_report_at: datetime | None
    manual_report_due_at: datetime | None
    is_overdue: bool


class TrackerBoard(Page[TrackerBoardItem]):
    """Every vessel at sea, worst first, on one page."""

    checked_at: datetime
    feed_state: FeedState
    outage_started_at: datetime | None

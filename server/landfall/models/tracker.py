"""Tracker pings, faults and manual position reports.

Pings are keyed by vessel, so a tracker that moves to another vessel takes no positions with it.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models.base import Base


class TrackerPing(Base):
    __tablename__ = "tracker_pings"

    vessel_id: Mapped[UUID] = mapped_column(ForeignKey("vessels.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    tracker_id: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]


class LatestPing(Base):
    """A copy of each vessel's newest ping, which outlives the retention of the history."""

    __tablename__ = "latest_pings"

    vessel_id: Mapped[UUID] = mapped_column(ForeignKey("vessels.id"), primary_key=True)
    at: Mapped[datetime]
    lat: Mapped[float]
    lon: Mapped[float]


class FeedOutage(Base):
    """A past silence of the whole feed. A current one is derived from the newest ping."""

    __tablename__ = "feed_outages"

    started_at: Mapped[datetime] = mapped_column(primary_key=True)
    ended_at: Mapped[datetime]


class TrackerFault(Base):
    """A period in which a vessel on an active operation was not reporting."""

    __tablename__ = "tracker_faults"
    __table_args__ = (
        Index(
            "uq_tracker_faults_open",
            "vessel_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    vessel_id: Mapped[UUID] = mapped_column(ForeignKey("vessels.id"))
    operation_id: Mapped[UUID] = mapped_column(ForeignKey("operations.id"))
    last_ping_at: Mapped[datetime | None]
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


class ManualPositionReport(Base):
    """Indexes the submissions of this type by vessel and position time."""

    __tablename__ = "manual_position_reports"
    __table_args__ = (Index(None, "vessel_id", "at"),)

    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    vessel_id: Mapped[UUID] = mapped_column(ForeignKey("vessels.id"))
    at: Mapped[datetime]

"""Operations (trips)."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.domain.enums import OperationStatus
from landfall.models.base import Base


class Operation(Base):
    """The current state of a trip. Its id is that of the pre-trip notice that started it."""

    __tablename__ = "operations"
    __table_args__ = (
        Index(None, "licence_id", "created_at"),
        Index("ix_operations_active", "vessel_id", postgresql_where=text("status = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    vessel_id: Mapped[UUID] = mapped_column(ForeignKey("vessels.id"))
    symbol: Mapped[str]
    fishery: Mapped[str]
    crew: Mapped[int]
    status: Mapped[OperationStatus]
    landing_place: Mapped[str]
    # The submission time of the pre-trip notice.
    created_at: Mapped[datetime]
    depart_at: Mapped[datetime]
    expected_land_at: Mapped[datetime | None]
    landed_at: Mapped[datetime | None]

"""Licences, their suspensions and associations, and vessels."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.domain.enums import LicenceType
from landfall.models.base import Base


class Licence(Base):
    """The status is derived from `expiry` and the suspensions, so it is known for any instant."""

    __tablename__ = "licences"
    __table_args__ = (
        Index(
            "uq_licences_fisher_holder",
            "holder_user_id",
            unique=True,
            postgresql_where=text("type = 'fisher'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    number: Mapped[str] = mapped_column(unique=True)
    type: Mapped[LicenceType]
    holder_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expiry: Mapped[date]
    symbols: Mapped[list[str]] = mapped_column(default=list)


class Suspension(Base):
    __tablename__ = "suspensions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime | None]


class SymbolWithdrawal(Base):
    """Lets a notice that was submitted before its symbol was withdrawn be accepted afterwards."""

    __tablename__ = "symbol_withdrawals"

    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"), primary_key=True)
    symbol: Mapped[str] = mapped_column(primary_key=True)
    withdrawn_at: Mapped[datetime]


class Association(Base):
    """The period in which a fisher licence works under a primary licence."""

    __tablename__ = "associations"
    __table_args__ = (
        Index(
            "uq_associations_open",
            "fisher_licence_id",
            unique=True,
            postgresql_where=text("ends_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    fisher_licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"), index=True)
    primary_licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime | None]


class Vessel(Base):
    __tablename__ = "vessels"
    __table_args__ = (
        Index("uq_vessels_primary", "licence_id", unique=True, postgresql_where=text("is_primary")),
        Index("uq_vessels_mark", "mark", unique=True, postgresql_where=text("removed_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"), index=True)
    name: Mapped[str]
    mark: Mapped[str]
    is_primary: Mapped[bool]
    # When the vessel last stopped being the primary one.
    primary_until: Mapped[datetime | None]
    tracker_id: Mapped[str | None] = mapped_column(unique=True)
    # A removed vessel is no longer listed, and its trips still refer to it.
    removed_at: Mapped[datetime | None]

    def is_primary_since(self, instant: datetime) -> bool:
        """Return whether the vessel was the primary one at `instant` or at any later time."""
        return self.is_primary or (self.primary_until is not None and self.primary_until > instant)

"""Quota units and the notice lines that count towards them."""

from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models.base import Base


class QuotaUnit(Base):
    """The reported weight is always summed from `QuotaDebit`, never stored."""

    __tablename__ = "quota_units"
    __table_args__ = (UniqueConstraint("licence_id", "category", "starts_on"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"))
    category: Mapped[str]
    season: Mapped[str]
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    allocation_kg: Mapped[Decimal]


class QuotaDebit(Base):
    """A weight or retained notice's total in one category.

    It has no reference to a unit, so that it also counts towards a unit that is issued later.
    """

    __tablename__ = "quota_debits"
    __table_args__ = (Index(None, "licence_id", "category", "counted_on"),)

    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    category: Mapped[str] = mapped_column(primary_key=True)
    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"))
    counted_on: Mapped[date]
    weight_kg: Mapped[Decimal]
    is_superseded: Mapped[bool] = mapped_column(default=False)

"""The register of licensed buyers."""

from sqlalchemy.orm import Mapped, mapped_column

from landfall.models.base import Base


class Receiver(Base):
    __tablename__ = "receivers"

    buyer_number: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    email: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)

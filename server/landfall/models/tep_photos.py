"""Officers' photos of TEP species."""

from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from landfall.models.base import Base


class TepPhoto(Base):
    __tablename__ = "tep_photos"

    # Not a foreign key, because loading reference data deletes every row of tep_species.
    species_id: Mapped[str] = mapped_column(primary_key=True)
    # Changes with each upload, so that a photo's URL can be cached for good.
    id: Mapped[UUID] = mapped_column(unique=True)
    jpeg: Mapped[bytes]

"""Reference data. Each table is loaded from the CSV file of the same name."""

from sqlalchemy.orm import Mapped, mapped_column

from landfall.domain.enums import EffortUnit
from landfall.models.base import Base


class Fishery(Base):
    __tablename__ = "fisheries"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    manual_report_interval_minutes: Mapped[int]


class Symbol(Base):
    __tablename__ = "symbols"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    fishery: Mapped[str | None]
    supported: Mapped[bool]
    gear: Mapped[list[str]]
    effort_unit: Mapped[EffortUnit | None]


class QuotaCategory(Base):
    __tablename__ = "quota_categories"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    fisheries: Mapped[list[str]]
    # Month and day, as in "07-01".
    season_start: Mapped[str]


class Species(Base):
    __tablename__ = "species"

    caab_code: Mapped[str] = mapped_column(primary_key=True)
    common_name: Mapped[str]
    scientific_name: Mapped[str]
    fisheries: Mapped[list[str]]
    quota_category: Mapped[str | None]


class LandingPlace(Base):
    __tablename__ = "landing_places"

    name: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]


class TepSpecies(Base):
    __tablename__ = "tep_species"

    caab_code: Mapped[str] = mapped_column(primary_key=True)
    common_name: Mapped[str]
    scientific_name: Mapped[str]
    group: Mapped[str]
    epbc_threat_status: Mapped[str | None]
    nca_status: Mapped[str | None]
    other_protection: Mapped[str | None]
    features: Mapped[list[str]]
    handling_instructions: Mapped[str]

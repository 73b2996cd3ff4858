"""Reference data, as it is read from CSV and served to the app."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator

from landfall.domain.enums import EffortUnit
from landfall.domain.seasons import check_season_start
from landfall.schemas.base import Schema


def split_cell(value: object) -> object:
    """Split a CSV cell of `|`-separated values. Return a list from the database unchanged."""
    if value is None:
        return []
    return value.split("|") if isinstance(value, str) else value


TextList = Annotated[list[str], BeforeValidator(split_cell)]


class FisheryRow(Schema):
    code: str
    name: str
    manual_report_interval_minutes: int


class SymbolRow(Schema):
    symbol: str
    name: str
    fishery: str | None
    supported: bool
    gear: TextList
    effort_unit: EffortUnit | None


class QuotaCategoryRow(Schema):
    code: str
    name: str
    fisheries: TextList
    season_start: Annotated[str, AfterValidator(check_season_start)]


class SpeciesRow(Schema):
    caab_code: str
    common_name: str
    scientific_name: str
    fisheries: TextList
    quota_category: str | None


class LandingPlaceRow(Schema):
    name: str
    lat: float
    lon: float


class TepSpeciesRow(Schema):
    caab_code: str
    common_name: str
    scientific_name: str
    group: str
    epbc_threat_status: str | None
    nca_status: str | None
    other_protection: str | None
    features: TextList
    handling_instructions: str


class ReferenceData(Schema):
    """Each field is named for its table and its CSV file."""

    fisheries: list[FisheryRow]
    symbols: list[SymbolRow]
    quota_categories: list[QuotaCategoryRow]
    species: list[SpeciesRow]
    landing_places: list[LandingPlaceRow]
    tep_species: list[TepSpeciesRow]


class ReferenceReply(ReferenceData):
    contact_phone: str

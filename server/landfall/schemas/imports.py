"""The rows of imported CSV files, and the report of an import.

A row's field names are the file's column names. An empty cell is an absent field.
"""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, field_validator

from landfall.domain.enums import LicenceType
from landfall.domain.spreadsheet_values import (
    check_cell_intact,
    parse_date,
    parse_season_label,
    parse_weight_kg,
    split_symbols,
)
from landfall.schemas.admin_bodies import AllocationKg, Expiry, Identifier, Symbols
from landfall.schemas.base import Schema
from landfall.schemas.fields import Code, Email, Name, Note


class ImportKind(StrEnum):
    LICENCES = auto()
    QUOTA = auto()


class ImportRow(BaseModel):
    licence_number: Identifier

    @field_validator("*", mode="before")
    @classmethod
    def check_cell(cls, text: str) -> str:
        return check_cell_intact(text)


class LicenceRow(ImportRow):
    type: Annotated[LicenceType, BeforeValidator(str.lower)]
    holder_email: Email
    holder_name: Name | None = None
    expiry: Annotated[Expiry, BeforeValidator(parse_date)]
    symbols: Annotated[Symbols, BeforeValidator(split_symbols)] = Field(default_factory=list)
    primary_licence: Identifier | None = None
    boat_name: Name | None = None
    boat_mark: Identifier | None = None
    tracker_id: Code | None = None


class QuotaRow(ImportRow):
    category: Name
    season: Annotated[Code | None, BeforeValidator(parse_season_label)] = None
    allocation_kg: Annotated[AllocationKg, BeforeValidator(parse_weight_kg)]
    reason: Note | None = None


class RowError(Schema):
    row: int = Field(description="As a spreadsheet numbers it, from 1 at the top of the file.")
    column: str | None = Field(description="The heading in the file. Null for the whole row.")
    value: str | None
    message: str


class RowChange(Schema):
    row: int
    licence_number: str
    is_new: bool = Field(description="False for a renewal or an adjustment.")
    description: str


class ImportReport(Schema):
    changes: list[RowChange]
    errors: list[RowError]
    unchanged_count: int
    invitation_count: int
    ignored_columns: list[str]

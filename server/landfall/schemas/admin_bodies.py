"""Request bodies of the officers' changes to licences, vessels, quota and receivers."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from landfall.domain.enums import LicenceType
from landfall.schemas.base import Schema
from landfall.schemas.fields import Code, DecimalNumber, Email, Name, Note

MAX_ALLOCATION_KG = 10_000_000
MAX_SYMBOL_COUNT = 100

# Stored in upper case, so that equality and unique constraints ignore case.
Identifier = Annotated[Code, AfterValidator(str.upper)]
Expiry = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
Symbols = Annotated[list[Identifier], Field(max_length=MAX_SYMBOL_COUNT)]
AllocationKg = Annotated[DecimalNumber, Field(ge=0, le=MAX_ALLOCATION_KG, decimal_places=2)]


class LicenceBody(Schema):
    type: LicenceType
    number: Identifier
    holder_user_id: UUID
    expiry: Expiry
    symbols: Symbols = Field(default_factory=list)


class RenewalBody(Schema):
    expiry: Expiry


class ReasonBody(Schema):
    reason: Note


class SymbolsBody(Schema):
    symbols: Symbols


class AssociationBody(Schema):
    primary_licence_id: UUID


class VesselBody(Schema):
    name: Name
    mark: Identifier
    is_primary: bool = Field(description="True takes the role from the current primary vessel.")
    tracker_id: Code | None = None


class AllocationBody(Schema):
    licence_id: UUID
    category: Identifier
    season: Code | None = Field(
        default=None, description='As in "2026-27" or "2027". The default is the current season.'
    )
    allocation_kg: AllocationKg


class AdjustmentBody(Schema):
    previous_allocation_kg: AllocationKg = Field(
        description="The allocation that the officer saw. A different stored value gives a 409."
    )
    allocation_kg: AllocationKg
    reason: Note


class ReceiverBody(Schema):
    buyer_number: Identifier
    name: Name
    email: Email
    is_active: bool = True

"""A fisher's licences, vessels and eligibility."""

from datetime import date, datetime
from uuid import UUID

from landfall.domain.enums import IneligibilityCause, LicenceStatus, LicenceType
from landfall.schemas.base import Schema


class LicenceReply(Schema):
    id: UUID
    number: str
    type: LicenceType
    holder_user_id: UUID
    holder_name: str
    status: LicenceStatus
    expiry: date
    symbols: list[str]
    primary_vessel_id: UUID | None


class VesselReply(Schema):
    id: UUID
    name: str
    mark: str
    is_primary: bool
    tracker_id: str | None


class AssociationReply(Schema):
    fisher_licence_id: UUID
    primary_licence_id: UUID
    starts_at: datetime


class AuthoritiesReply(Schema):
    eligible: bool
    ineligibility_cause: IneligibilityCause | None
    licences: list[LicenceReply]
    association: AssociationReply | None
    vessels: list[VesselReply]

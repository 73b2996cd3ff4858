"""What officers read about licences, quota seasons, receivers and the audit log."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic import Field

from landfall.domain.enums import LicenceType
from landfall.schemas.authorities import LicenceReply, VesselReply
from landfall.schemas.base import Schema
from landfall.schemas.paging import SearchQuery
from landfall.schemas.quota import QuotaUnitReply


class LicenceFilter(StrEnum):
    """The statuses, and `EXPIRING`: the active licences that expire within 30 days."""

    ACTIVE = auto()
    EXPIRING = auto()
    SUSPENDED = auto()
    EXPIRED = auto()


class LicenceQuery(SearchQuery):
    type: LicenceType | None = None
    status: LicenceFilter | None = None


class AuditQuery(SearchQuery):
    licence_id: UUID | None = None


class LicenceCounts(Schema):
    active: int
    expiring: int
    suspended: int
    expired: int


class LicenceSummary(LicenceReply):
    primary_vessel_name: str | None


class SuspensionReply(Schema):
    starts_at: datetime
    reason: str | None


class SetupReply(Schema):
    """The pair that a licence is in or, without an association, could form with its holder's."""

    fisher_licence: LicenceReply | None
    primary_licence: LicenceReply | None
    is_associated: bool
    has_quota: bool


class LicenceDetail(LicenceReply):
    suspension: SuspensionReply | None
    associated_licences: list[LicenceReply]
    vessels: list[VesselReply]
    quota_units: list[QuotaUnitReply]
    setup: SetupReply


class SeasonReply(Schema):
    label: str
    starts_on: date
    ends_on: date


class CategorySeasons(Schema):
    code: str
    name: str
    fisheries: list[str]
    seasons: list[SeasonReply] = Field(description="The previous, current and next seasons.")


class RegisteredReceiver(Schema):
    buyer_number: str
    name: str
    email: str
    is_active: bool


class AuditEntryReply(Schema):
    id: int
    at: datetime
    actor_name: str
    action: str
    subject: str
    licence_id: UUID | None
    details: dict[str, Any]
    reason: str | None

"""The notices of one operation, and the state that follows from them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from landfall.domain.enums import EntityType, NoticeKind, OperationStatus
from landfall.domain.versions import list_current_versions

FORECAST_KINDS = (NoticeKind.PRIOR, NoticeKind.EMERGENCY)
DEBIT_KINDS = (NoticeKind.WEIGHT, NoticeKind.RETAINED)


@dataclass(frozen=True)
class Notice:
    """A pre-trip, quota or amending notice, or a disposal record. `kind` is a quota notice's."""

    id: UUID
    entity_type: EntityType
    kind: NoticeKind | None
    submitted_at: datetime
    supersedes_id: UUID | None
    landing_place: str | None
    expected_land_at: datetime | None
    landed_at: datetime | None
    # Pairs of a CAAB code and a weight in kg.
    lines: list[tuple[str, Decimal]]


@dataclass(frozen=True)
class OperationState:
    status: OperationStatus
    landing_place: str | None
    expected_land_at: datetime | None
    landed_at: datetime | None


def parse_instant(text: str | None) -> datetime | None:
    return datetime.fromisoformat(text) if text else None


def parse_lines(lines: Iterable[dict[str, Any]]) -> list[tuple[str, Decimal]]:
    """Return the CAAB code and the exact weight of each line of a stored request body."""
    return [(line["species"], Decimal(str(line["weightKg"]))) for line in lines]


def parse_notice(
    submission_id: UUID, entity_type: EntityType, submitted_at: datetime, content: dict[str, Any]
) -> Notice:
    """`content` is a validated request body, in its JSON form."""
    return Notice(
        id=submission_id,
        entity_type=entity_type,
        kind=NoticeKind(content["kind"]) if "kind" in content else None,
        submitted_at=submitted_at,
        supersedes_id=UUID(content["supersedesId"]) if content.get("supersedesId") else None,
        landing_place=content.get("newPlace") or content.get("landingPlace"),
        expected_land_at=parse_instant(
            content.get("newExpectedAt") or content.get("expectedLandAt")
        ),
        landed_at=parse_instant(content.get("landedAt")),
        lines=parse_lines(content.get("lines", [])),
    )


def find_latest_notice(notices: Sequence[Notice]) -> Notice | None:
    """Return the last one submitted. Receipt order breaks a tie."""
    return max(reversed(notices), key=lambda notice: notice.submitted_at, default=None)


def sum_weights(lines: Iterable[tuple[str, Decimal]]) -> defaultdict[str, Decimal]:
    weights_kg: defaultdict[str, Decimal] = defaultdict(Decimal)
    for code, weight_kg in lines:
        weights_kg[code] += weight_kg
    return weights_kg


def derive_operation_state(history: Sequence[Notice]) -> OperationState:
    """`history` is in receipt order, and starts with the pre-trip notice."""
    status = OperationStatus.ACTIVE
    amendments, forecasts = [], []
    for notice in history:
        if notice.entity_type is EntityType.DISPOSAL_RECORD:
            status = OperationStatus.CLOSED
        elif status is not OperationStatus.ACTIVE:
            continue
        elif notice.kind is NoticeKind.WEIGHT:
            status = OperationStatus.LANDED
        elif notice.entity_type is EntityType.AMENDING_NOTICE:
            amendments.append(notice)
            forecasts.append(notice)
        elif notice.kind in FORECAST_KINDS:
            forecasts.append(notice)

    landing_times = [
        notice.landed_at
        for notice in list_current_versions(history)
        if notice.kind is NoticeKind.WEIGHT and notice.landed_at is not None
    ]
    return OperationState(
        status=status,
        landing_place=(find_latest_notice(amendments) or history[0]).landing_place,
        expected_land_at=(find_latest_notice(forecasts) or history[0]).expected_land_at,
        landed_at=min(landing_times, default=None),
    )


def derive_state_at(history: Sequence[Notice], instant: datetime) -> OperationState:
    """Return the state that the fisher's phone showed at `instant`."""
    pre_trip_notice, *others = history
    earlier = [notice for notice in others if notice.submitted_at <= instant]
    return derive_operation_state([pre_trip_notice, *earlier])

"""The rules of a quota notice that need only the notice and its operation's history."""

from collections.abc import Sequence
from datetime import date, datetime

from landfall.domain.enums import NoticeKind
from landfall.domain.notice_flags import has_lead_time
from landfall.domain.operation_history import DEBIT_KINDS, FORECAST_KINDS, Notice
from landfall.domain.time import to_brisbane_date
from landfall.errors import ConflictError, NotFoundError, RuleError

MIN_EMERGENCY_REASON_LENGTH = 10


def check_lines(notice: Notice, is_nil_catch: bool) -> None:
    if is_nil_catch and (notice.kind is not NoticeKind.WEIGHT or notice.lines):
        message = "Only a weight notice with no species can report no catch."
        raise RuleError("invalid_nil_catch", message, "nilCatch")
    if not is_nil_catch and not notice.lines:
        raise RuleError("lines_required", "Add at least one species.", "lines")


def check_forecast(notice: Notice, reason: str | None) -> None:
    if notice.kind in FORECAST_KINDS and notice.expected_land_at is None:
        raise RuleError("expected_time_required", "Say when you expect to land.", "expectedLandAt")
    if notice.kind is NoticeKind.PRIOR and not has_lead_time(
        notice.expected_land_at, notice.submitted_at
    ):
        message = "A prior notice must be lodged at least 1 hour before you land."
        raise RuleError("insufficient_lead_time", message, "expectedLandAt")
    if notice.kind is NoticeKind.EMERGENCY and len(reason or "") < MIN_EMERGENCY_REASON_LENGTH:
        message = f"Give a reason of at least {MIN_EMERGENCY_REASON_LENGTH} characters."
        raise RuleError("reason_too_short", message, "reason")


def check_landing_time(notice: Notice, earliest: datetime, latest: datetime) -> None:
    if notice.kind is not NoticeKind.WEIGHT:
        return
    if notice.landed_at is None:
        raise RuleError("landing_time_required", "Say when you landed.", "landedAt")
    if notice.landed_at > latest:
        raise RuleError(
            "landing_in_future", "The landing time cannot be in the future.", "landedAt"
        )
    if notice.landed_at < earliest:
        message = "The landing time cannot be before this trip started."
        raise RuleError("landing_before_departure", message, "landedAt")


def check_correction(notice: Notice, reason: str | None, history: Sequence[Notice]) -> None:
    if notice.supersedes_id is None:
        return
    original = next((other for other in history if other.id == notice.supersedes_id), None)
    if original is None:
        message = "Fisheries has no record of the notice that this corrects."
        raise NotFoundError("original_not_found", message, "supersedesId")
    if notice.kind not in DEBIT_KINDS or original.kind is not notice.kind:
        message = "Only a weight or retained fish notice can be corrected, by one of the same kind."
        raise RuleError("not_correctable", message, "supersedesId")
    if reason is None:
        raise RuleError("reason_required", "Say why you are correcting this notice.", "reason")
    if any(other.supersedes_id == original.id for other in history):
        message = "That notice has already been corrected. Correct its latest version."
        raise ConflictError("already_superseded", message, "supersedesId")


def get_counted_date(notice: Notice, history: Sequence[Notice]) -> date:
    """Return the date that decides the season of a weight or retained notice."""
    if notice.kind is NoticeKind.WEIGHT and notice.landed_at is not None:
        return to_brisbane_date(notice.landed_at)
    # Correcting a retained notice does not move its fish into the season of the correction.
    notices_by_id = {other.id: other for other in history}
    first_version = notice
    while first_version.supersedes_id is not None:
        first_version = notices_by_id[first_version.supersedes_id]
    return to_brisbane_date(first_version.submitted_at)

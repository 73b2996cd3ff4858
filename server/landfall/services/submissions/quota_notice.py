"""Prior, emergency, weight and retained fish notices."""

from datetime import datetime

from landfall.domain import quota_notice_rules as rules
from landfall.domain.enums import EntityType, Flag, NoticeKind, OperationStatus
from landfall.domain.notice_flags import has_lead_time, is_same_place, list_forecast_flags
from landfall.domain.operation_history import FORECAST_KINDS, Notice, parse_notice
from landfall.domain.time import MAX_CLOCK_SKEW
from landfall.schemas.submission_bodies import QuotaNoticeBody
from landfall.services.submissions.notice_history import (
    NoticeHistory,
    check_operation_status,
    get_notice_history,
    update_operation,
)
from landfall.services.submissions.quota_debits import (
    Debit,
    list_debit_flags,
    list_debits,
    store_debits,
)
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


def get_allowed_statuses(notice: Notice) -> list[OperationStatus]:
    if notice.kind in FORECAST_KINDS:
        return [OperationStatus.ACTIVE]
    return [OperationStatus.ACTIVE, OperationStatus.LANDED]


async def check_quota_notice(context: SubmissionContext, body: QuotaNoticeBody) -> Acceptance:
    history = await get_notice_history(context, body.operation_id)
    notice = parse_notice(
        body.id, EntityType.QUOTA_NOTICE, context.submitted_at, body.dump_content()
    )
    check_notice_rules(notice, body, history, context.received_at)
    counted_on = rules.get_counted_date(notice, history.notices)
    debits = await list_debits(context, notice, history.fishery, counted_on)

    async def apply_notice() -> None:
        await store_debits(context, notice, debits)
        await update_operation(context, history, notice)

    return Acceptance(
        apply_effect=apply_notice,
        flags=list_flags(notice, history, debits, context.received_at),
        operation_id=history.operation_id,
        vessel_id=history.vessel_id,
        fishery=history.fishery,
        notice_kind=body.kind,
        supersedes_id=body.supersedes_id,
    )


def check_notice_rules(
    notice: Notice, body: QuotaNoticeBody, history: NoticeHistory, received_at: datetime
) -> None:
    check_operation_status(history, notice, get_allowed_statuses(notice))
    rules.check_lines(notice, body.nil_catch)
    rules.check_forecast(notice, body.reason)
    # A phone that is a moment fast reports "landed now" as a time after the receipt.
    latest_landing = min(body.submitted_at, received_at + MAX_CLOCK_SKEW)
    rules.check_landing_time(notice, history.started_at, latest_landing)
    rules.check_correction(notice, body.reason, history.notices)


def list_flags(
    notice: Notice, history: NoticeHistory, debits: list[Debit], received_at: datetime
) -> list[Flag]:
    flags = []
    # The operation landed or closed while the notice was on its way.
    has_status_changed = history.state.status not in get_allowed_statuses(notice)
    is_late_prior = notice.kind is NoticeKind.PRIOR and not has_lead_time(
        notice.expected_land_at, received_at
    )
    if has_status_changed or is_late_prior:
        flags.append(Flag.RECEIVED_LATE)
    if not is_same_place(notice.landing_place, history.state.landing_place):
        flags.append(Flag.LANDING_PLACE_MISMATCH)
    has_quota_species = any(debit.is_quota_managed for debit in debits)
    flags += list_forecast_flags(notice, history.notices, has_quota_species)
    flags += list_debit_flags(debits)
    if notice.supersedes_id is not None:
        flags.append(Flag.CORRECTION)
    return flags


QUOTA_NOTICE = SubmissionType(EntityType.QUOTA_NOTICE, check_quota_notice)

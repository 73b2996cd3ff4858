"""The catch disposal record, which closes an operation."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, Flag, NoticeKind, OperationStatus
from landfall.domain.landed_weight import (
    SpeciesWeights,
    get_landed_weights,
    list_exceeded_species,
)
from landfall.domain.operation_history import sum_weights
from landfall.errors import ConflictError, RuleError
from landfall.models.reference import QuotaCategory, Species
from landfall.models.submissions import Submission
from landfall.schemas.submission_bodies import DisposalRecordBody
from landfall.services.disposal.docket import format_weight
from landfall.services.disposal.mails import enqueue_receiver_mails
from landfall.services.disposal.receivers import PERSONAL_USE, find_receivers
from landfall.services.submissions.lookups import get_own_operation
from landfall.services.submissions.operation_records import (
    check_not_closed,
    list_current_submissions,
)
from landfall.services.submissions.species import check_species_codes
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


@dataclass(frozen=True)
class ReportedWeights:
    weighed: SpeciesWeights
    retained: SpeciesWeights
    logged: SpeciesWeights


async def check_disposal_record(context: SubmissionContext, body: DisposalRecordBody) -> Acceptance:
    session = context.session
    operation = await get_own_operation(context, body.operation_id)
    check_not_closed(operation.status)
    if operation.status is not OperationStatus.LANDED:
        message = "Lodge a weight notice for this trip before its disposal record."
        raise ConflictError("operation_not_landed", message)

    codes = [line.species for line in body.lines]
    species_by_code = await check_species_codes(session, codes, "lines")
    reported = await get_reported_weights(session, operation.id)
    check_disposed_weights(body, reported, species_by_code)

    buyer_ids = {line.receiver_id for line in body.lines} - {PERSONAL_USE}
    receivers_by_id = await find_receivers(session, buyer_ids)
    flags = []
    if await has_unreported_quota_species(
        session, species_by_code.values(), reported, operation.fishery
    ):
        flags.append(Flag.UNREPORTED_QUOTA_SPECIES)
    if buyer_ids - receivers_by_id.keys():
        flags.append(Flag.UNKNOWN_RECEIVER)

    async def close_operation() -> None:
        operation.status = OperationStatus.CLOSED
        await enqueue_receiver_mails(session, body, receivers_by_id, species_by_code)

    receiver_names = {key: receiver.name for key, receiver in receivers_by_id.items()}
    return Acceptance(
        apply_effect=close_operation,
        flags=flags,
        operation_id=operation.id,
        vessel_id=operation.vessel_id,
        fishery=operation.fishery,
        derived_content={
            "receiverNames": receiver_names,
            "sentAt": context.received_at.isoformat(),
        },
    )


async def get_reported_weights(session: AsyncSession, operation_id: UUID) -> ReportedWeights:
    notices = await list_current_submissions(session, operation_id, EntityType.QUOTA_NOTICE)
    days = await list_current_submissions(session, operation_id, EntityType.EFFORT_DAY)
    weight_notices = [notice for notice in notices if notice.notice_kind is NoticeKind.WEIGHT]
    retained_notices = [notice for notice in notices if notice.notice_kind is NoticeKind.RETAINED]
    return ReportedWeights(
        weighed=sum_content_lines(weight_notices, "lines"),
        retained=sum_content_lines(retained_notices, "lines"),
        logged=sum_content_lines(days, "catch"),
    )


def sum_content_lines(submissions: list[Submission], field: str) -> SpeciesWeights:
    return sum_weights(
        (line["species"], Decimal(str(line["weightKg"])))
        for submission in submissions
        for line in submission.content[field]
    )


def check_disposed_weights(
    body: DisposalRecordBody, reported: ReportedWeights, species_by_code: dict[str, Species]
) -> None:
    landed = get_landed_weights(reported.weighed, reported.retained, reported.logged)
    disposed = sum_weights((line.species, line.weight_kg) for line in body.lines)
    if exceeded_species := list_exceeded_species(disposed, landed):
        code = exceeded_species[0]
        last_index = max(index for index, line in enumerate(body.lines) if line.species == code)
        message = (
            f"{species_by_code[code].common_name}: {format_weight(disposed[code])} is more than "
            f"the {format_weight(landed.get(code, Decimal()))} that you landed."
        )
        raise RuleError("disposal_exceeds_landed", message, f"lines.{last_index}.weightKg")


async def has_unreported_quota_species(
    session: AsyncSession, disposed: Iterable[Species], reported: ReportedWeights, fishery: str
) -> bool:
    noticed_codes = reported.weighed.keys() | reported.retained.keys()
    categories = {row.quota_category for row in disposed if row.caab_code not in noticed_codes}
    fishery_categories = await session.scalars(
        select(QuotaCategory.code).where(QuotaCategory.fisheries.contains([fishery]))
    )
    return not categories.isdisjoint(fishery_categories)


DISPOSAL_RECORD = SubmissionType(EntityType.DISPOSAL_RECORD, check_disposal_record)

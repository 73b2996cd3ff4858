"""The catch disposal record, which closes an operation."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, Flag, NoticeKind, OperationStatus
from landfall.domain.formatting import format_weight
from landfall.domain.landed_weight import (
    SpeciesWeights,
    get_landed_weights,
    list_exceeded_species,
)
from landfall.domain.operation_history import parse_lines, sum_weights
from landfall.domain.versions import list_current_versions
from landfall.errors import ConflictError, RuleError
from landfall.models.reference import QuotaCategory, Species
from landfall.models.submissions import Submission
from landfall.schemas.submission_bodies import DisposalRecordBody
from landfall.services.disposal.mails import enqueue_receiver_mails
from landfall.services.disposal.receivers import PERSONAL_USE, find_receivers
from landfall.services.submissions.lookups import get_own_operation, list_operation_submissions
from landfall.services.submissions.notice_history import check_not_closed
from landfall.services.submissions.species import check_species_codes
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


@dataclass(frozen=True)
class ReportedWeights:
    weighed: SpeciesWeights
    retained: SpeciesWeights
    logged: SpeciesWeights

    @property
    def landed(self) -> SpeciesWeights:
        return get_landed_weights(self.weighed, self.retained, self.logged)


async def check_disposal_record(context: SubmissionContext, body: DisposalRecordBody) -> Acceptance:
    session = context.session
    operation = await get_own_operation(context, body.operation_id)
    check_not_closed(operation.status)
    if operation.status is not OperationStatus.LANDED:
        message = "Lodge a weight notice for this trip before its disposal record."
        raise ConflictError("operation_not_landed", message)

    codes = [line.species for line in body.lines]
    species_by_code = await check_species_codes(session, codes, "lines")
    records = await list_operation_submissions(
        context, operation.id, EntityType.QUOTA_NOTICE, EntityType.EFFORT_DAY
    )
    reported = sum_reported_weights(records)
    is_late = is_exceeded_only_after_submission(body, records, context.submitted_at)
    if not is_late:
        check_disposed_weights(body, reported.landed, species_by_code)

    buyer_ids = {line.receiver_id for line in body.lines} - {PERSONAL_USE}
    receivers_by_id = await find_receivers(session, buyer_ids)
    flags = [Flag.RECEIVED_LATE] if is_late else []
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


def sum_reported_weights(records: Sequence[Submission]) -> ReportedWeights:
    current = list_current_versions(records)
    weight_notices = [record for record in current if record.notice_kind is NoticeKind.WEIGHT]
    retained_notices = [record for record in current if record.notice_kind is NoticeKind.RETAINED]
    days = [record for record in current if record.entity_type is EntityType.EFFORT_DAY]
    return ReportedWeights(
        weighed=sum_content_lines(weight_notices, "lines"),
        retained=sum_content_lines(retained_notices, "lines"),
        logged=sum_content_lines(days, "catch"),
    )


def sum_content_lines(records: list[Submission], field: str) -> SpeciesWeights:
    return sum_weights(parse_lines(line for record in records for line in record.content[field]))


def sum_disposed_weights(body: DisposalRecordBody) -> SpeciesWeights:
    return sum_weights((line.species, line.weight_kg) for line in body.lines)


def is_exceeded_only_after_submission(
    body: DisposalRecordBody, records: Sequence[Submission], submitted_at: datetime
) -> bool:
    """Return whether `body` exceeds the landed weights only because of later submissions."""
    disposed = sum_disposed_weights(body)
    if not list_exceeded_species(disposed, sum_reported_weights(records).landed):
        return False
    earlier_records = [
        record for record in records if min(record.submitted_at, record.received_at) <= submitted_at
    ]
    return not list_exceeded_species(disposed, sum_reported_weights(earlier_records).landed)


def check_disposed_weights(
    body: DisposalRecordBody, landed: SpeciesWeights, species_by_code: dict[str, Species]
) -> None:
    disposed = sum_disposed_weights(body)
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

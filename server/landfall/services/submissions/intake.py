"""The path that every submission takes: replay check, eligibility, rules, receipt, effect."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, Flag, SubmissionState, Topic
from landfall.domain.receipt_number import format_receipt_number
from landfall.domain.time import MAX_CLOCK_SKEW, get_now
from landfall.errors import ConflictError, RuleError
from landfall.models.licences import Licence
from landfall.models.submissions import Submission
from landfall.schemas.submission_bodies import SubmissionBody
from landfall.schemas.submissions import Receipt
from landfall.services.changes import publish_change
from landfall.services.eligibility import get_eligibility_at_both
from landfall.services.submissions.types import (
    Acceptance,
    Body,
    SubmissionContext,
    SubmissionType,
)

RECEIPT_COLUMNS = (
    Submission.id,
    Submission.sequence_number,
    Submission.received_at,
    Submission.state,
    Submission.flags,
)
# Serialises the submissions of one licence, so that replays, states and balances are exact.
LOCK_LICENCE = (
    select(Licence.id).where(Licence.id == bindparam("licence_id")).with_for_update(key_share=True)
)
SELECT_ORIGINAL = select(
    *RECEIPT_COLUMNS, Submission.user_id, Submission.entity_type, Submission.content
).where(Submission.id == bindparam("id"))
INSERT_SUBMISSION = (
    insert(Submission)
    .on_conflict_do_nothing(index_elements=[Submission.id])
    .returning(*RECEIPT_COLUMNS)
)

SubmissionRow = Row[*tuple[Any, ...]] | Submission


@dataclass(frozen=True)
class IntakeResult:
    receipt: Receipt
    is_replay: bool


@dataclass(frozen=True)
class Permission:
    """The licence that a submission is filed under, and whether the fisher could lodge it."""

    licence_id: UUID | None
    is_allowed: bool
    has_lapsed: bool


async def receive_submission(
    session: AsyncSession, user_id: UUID, submission_type: SubmissionType[Body], body: Body
) -> IntakeResult:
    received_at = get_now()
    submitted_at = min(body.submitted_at, received_at)
    if submission_type.get_licence_id is None:
        permission = await get_permission(session, user_id, submitted_at, received_at)
    else:
        target_licence_id = await submission_type.get_licence_id(session, user_id, body)
        permission = Permission(target_licence_id, is_allowed=True, has_lapsed=False)
    await session.execute(LOCK_LICENCE, {"licence_id": permission.licence_id})

    original = (await session.execute(SELECT_ORIGINAL, {"id": body.id})).first()
    if original is not None:
        check_replay(original, user_id, submission_type.entity_type, body)
        return IntakeResult(build_receipt(original), is_replay=True)

    if permission.licence_id is None or not permission.is_allowed:
        raise RuleError("not_eligible", "Your licence was not active when you lodged this.")

    context = SubmissionContext(session, user_id, permission.licence_id, submitted_at, received_at)
    acceptance = await submission_type.check_rules(context, body)
    flags = acceptance.flags + list_common_flags(body, received_at, permission.has_lapsed)
    receipt = await insert_submission(context, submission_type.entity_type, body, acceptance, flags)
    if acceptance.apply_effect is not None:
        await acceptance.apply_effect()
    await publish_change(session, [Topic.SUBMISSIONS, Topic.QUOTA], context.licence_id, user_id)
    return IntakeResult(receipt, is_replay=False)


async def get_permission(
    session: AsyncSession, user_id: UUID, submitted_at: datetime, received_at: datetime
) -> Permission:
    at_submission, at_receipt = await get_eligibility_at_both(
        session, user_id, submitted_at, received_at
    )
    return Permission(
        at_submission.primary_licence_id,
        is_allowed=at_submission.cause is None,
        has_lapsed=at_receipt.cause is not None,
    )


def build_id_conflict_error() -> ConflictError:
    return ConflictError("id_conflict", "Fisheries already has a different version of this.")


def check_replay(
    original: SubmissionRow, user_id: UUID, entity_type: EntityType, body: SubmissionBody
) -> None:
    is_identical = (
        original.user_id == user_id
        and original.entity_type is entity_type
        and original.content == body.dump_content()
    )
    if not is_identical:
        raise build_id_conflict_error()


def list_common_flags(body: SubmissionBody, received_at: datetime, has_lapsed: bool) -> list[Flag]:
    flags = []
    if body.submitted_at - received_at > MAX_CLOCK_SKEW:
        flags.append(Flag.CLOCK_SKEW)
    if has_lapsed:
        flags.append(Flag.LICENCE_LAPSED)
    return flags


async def insert_submission(
    context: SubmissionContext,
    entity_type: EntityType,
    body: SubmissionBody,
    acceptance: Acceptance,
    flags: list[Flag],
) -> Receipt:
    connection = await context.session.connection()
    result = await connection.execute(
        INSERT_SUBMISSION,
        {
            "id": body.id,
            "entity_type": entity_type,
            "notice_kind": acceptance.notice_kind,
            "user_id": context.user_id,
            "licence_id": context.licence_id,
            "operation_id": acceptance.operation_id,
            "vessel_id": acceptance.vessel_id,
            "fishery": acceptance.fishery,
            "supersedes_id": acceptance.supersedes_id,
            "submitted_at": body.submitted_at,
            "received_at": context.received_at,
            "content": body.dump_content(),
            "derived_content": acceptance.derived_content,
            "flags": flags,
            "state": SubmissionState.RECEIVED,
        },
    )
    row = result.first()
    if row is None:
        # The licence lock does not cover a concurrent request with this id from another licence.
        raise build_id_conflict_error()
    return build_receipt(row)


def build_receipt(submission: SubmissionRow) -> Receipt:
    return Receipt(
        id=submission.id,
        receipt_no=format_receipt_number(submission.sequence_number),
        received_at=submission.received_at,
        state=submission.state,
        flags=[Flag(flag) for flag in submission.flags],
    )

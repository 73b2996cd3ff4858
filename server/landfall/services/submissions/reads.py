"""Reading received submissions as API replies, in one statement."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from landfall.domain.enums import EntityType, EventKind, SubmissionState
from landfall.domain.receipt_number import format_receipt_number
from landfall.errors import NotFoundError
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.models.submissions import Submission, SubmissionEvent
from landfall.schemas.base import Page
from landfall.schemas.fields import BigSerial, Instant
from landfall.schemas.paging import PageQuery
from landfall.schemas.submissions import EventReply, SubmissionReply, VesselSummary
from landfall.services.eligibility import get_current_licence_id
from landfall.services.paging import Keyset

RECEIPT_ORDER = Keyset(
    (Submission.received_at, Submission.sequence_number), TypeAdapter(tuple[Instant, BigSerial])
)
# A query reply is shown as an event of the submission that it answers.
IS_LISTED = Submission.entity_type != EntityType.QUERY_REPLY

Actor = aliased(User)
Successor = aliased(Submission)
EVENT_JSON = func.json_build_object(
    *("kind", SubmissionEvent.kind),
    *("actorName", Actor.display_name),
    *("actorRole", Actor.role),
    *("at", SubmissionEvent.at),
    *("note", SubmissionEvent.note),
)
SELECT_SUBMISSIONS = select(
    *Submission.__table__.columns,
    # Subqueries, not joins: PostgreSQL evaluates them only for the rows that pass the LIMIT.
    select(User.display_name)
    .where(User.id == Submission.user_id)
    .correlate(Submission)
    .label("fisher_name"),
    select(Licence.number)
    .where(Licence.id == Submission.licence_id)
    .correlate(Submission)
    .label("licence_number"),
    select(func.json_build_object("id", Vessel.id, "name", Vessel.name, "mark", Vessel.mark))
    .where(Vessel.id == Submission.vessel_id)
    .correlate(Submission)
    .label("vessel"),
    select(Successor.id)
    .where(Successor.supersedes_id == Submission.id)
    .correlate(Submission)
    .label("superseded_by_id"),
    select(func.json_agg(aggregate_order_by(EVENT_JSON, SubmissionEvent.id)))
    .join_from(SubmissionEvent, Actor, Actor.id == SubmissionEvent.actor_user_id)
    .where(SubmissionEvent.submission_id == Submission.id)
    .correlate(Submission)
    .label("events"),
).where(IS_LISTED)


def build_submission_reply(row: Row[*tuple[Any, ...]]) -> SubmissionReply:
    """`row` is a row of `SELECT_SUBMISSIONS`."""
    events = [EventReply.model_validate(event) for event in row.events or []]
    query_notes = [event.note for event in events if event.kind is EventKind.QUERIED]
    return SubmissionReply(
        id=row.id,
        receipt_no=format_receipt_number(row.sequence_number),
        received_at=row.received_at,
        state=row.state,
        flags=row.flags,
        entity_type=row.entity_type,
        entity_id=row.id,
        officer_note=query_notes[-1] if query_notes else None,
        submitted_at=row.submitted_at,
        operation_id=row.operation_id,
        supersedes_id=row.supersedes_id,
        superseded_by_id=row.superseded_by_id,
        user_id=row.user_id,
        fisher_name=row.fisher_name,
        licence_number=row.licence_number,
        vessel=VesselSummary.model_validate(row.vessel) if row.vessel else None,
        fishery=row.fishery,
        content=row.content | row.derived_content,
        events=events,
    )


def build_submission_not_found_error() -> NotFoundError:
    return NotFoundError("submission_not_found", "Fisheries has no record of this.")


async def list_submissions(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[SubmissionReply]:
    """Return every match, oldest first."""
    rows = await session.execute(
        SELECT_SUBMISSIONS.where(*conditions).order_by(*RECEIPT_ORDER.columns)
    )
    return [build_submission_reply(row) for row in rows]


async def get_submission(
    session: AsyncSession, submission_id: UUID, *conditions: ColumnElement[bool]
) -> SubmissionReply:
    submissions = await list_submissions(session, Submission.id == submission_id, *conditions)
    if not submissions:
        raise build_submission_not_found_error()
    return submissions[0]


async def get_submission_page(
    session: AsyncSession, query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[SubmissionReply]:
    """Return one page of the matches, newest first."""
    statement = RECEIPT_ORDER.restrict_to_page(SELECT_SUBMISSIONS.where(*conditions), query)
    rows, next_cursor = RECEIPT_ORDER.split_page((await session.execute(statement)).all(), query)
    return Page(items=[build_submission_reply(row) for row in rows], next_cursor=next_cursor)


async def get_own_submission_page(
    session: AsyncSession, user_id: UUID, query: PageQuery, state: SubmissionState | None
) -> Page[SubmissionReply]:
    conditions = [Submission.user_id == user_id]
    if state is not None:
        conditions.append(Submission.state == state)
    return await get_submission_page(session, query, *conditions)


async def build_visibility_condition(session: AsyncSession, user_id: UUID) -> ColumnElement[bool]:
    """A fisher sees their own submissions, and those of the primary licence they work under."""
    licence_id = await get_current_licence_id(session, user_id)
    return or_(Submission.user_id == user_id, Submission.licence_id == licence_id)

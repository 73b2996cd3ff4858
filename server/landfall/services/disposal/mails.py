"""Queueing a disposal record's mail to each receiver, and reading the state of those mails."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.formatting import format_weight
from landfall.domain.receipt_number import format_receipt_number
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.models.mail import QueuedMail
from landfall.models.operations import Operation
from landfall.models.receivers import Receiver
from landfall.models.reference import Species
from landfall.models.submissions import Submission
from landfall.schemas.base import Page
from landfall.schemas.disposal import DisposalMailReply, MailState
from landfall.schemas.submission_bodies import DisposalRecordBody
from landfall.services.disposal.docket import (
    Docket,
    DocketHeader,
    DocketLine,
    format_instant,
)
from landfall.services.disposal.docket_pdf import render_docket_pdf
from landfall.services.mail_queue import enqueue_mail
from landfall.services.submissions.reads import build_visibility_condition, get_submission


async def enqueue_receiver_mails(
    session: AsyncSession,
    body: DisposalRecordBody,
    receivers_by_id: dict[str, Receiver],
    species_by_code: dict[str, Species],
) -> None:
    lines_by_receiver: dict[Receiver, list[DocketLine]] = {}
    for line in body.lines:
        if receiver := receivers_by_id.get(line.receiver_id):
            species_name = species_by_code[line.species].common_name
            docket_line = DocketLine(species_name, line.species, line.weight_kg, line.price_aud)
            lines_by_receiver.setdefault(receiver, []).append(docket_line)

    header = await get_docket_header(session, body.id)
    for receiver, lines in lines_by_receiver.items():
        docket = Docket(header, receiver.name, receiver.buyer_number, lines)
        enqueue_mail(
            session,
            recipient=receiver.email,
            subject=f"Catch disposal record {header.receipt_no} from {header.vessel_name}",
            body=build_mail_body(docket),
            attachment_name=f"catch-disposal-record-{header.receipt_no}.pdf",
            attachment_pdf=await render_docket_pdf(docket),
            submission_id=body.id,
            buyer_number=receiver.buyer_number,
        )


async def get_docket_header(session: AsyncSession, submission_id: UUID) -> DocketHeader:
    result = await session.execute(
        select(
            Submission.sequence_number,
            Submission.submitted_at,
            User.display_name.label("fisher_name"),
            Licence.number.label("licence_number"),
            Vessel.name.label("vessel_name"),
            Vessel.mark.label("vessel_mark"),
            Operation.symbol,
            Operation.landing_place,
            Operation.landed_at,
        )
        .join(User, User.id == Submission.user_id)
        .join(Licence, Licence.id == Submission.licence_id)
        .join(Vessel, Vessel.id == Submission.vessel_id)
        .join(Operation, Operation.id == Submission.operation_id)
        .where(Submission.id == submission_id)
    )
    fields = dict(result.mappings().one())
    return DocketHeader(receipt_no=format_receipt_number(fields.pop("sequence_number")), **fields)


def build_mail_body(docket: Docket) -> str:
    header = docket.header
    return (
        f"Hello {docket.receiver_name},\n\n"
        f"{header.fisher_name} has lodged a catch disposal record that names you as the receiver "
        f"of {format_weight(docket.total_weight_kg)} from {header.vessel_name}, landed at "
        f"{header.landing_place} on {format_instant(header.landed_at)}.\n\n"
        f"Your copy is attached. The receipt number is {header.receipt_no}.\n"
    )


async def list_disposal_mails(
    session: AsyncSession, user_id: UUID, submission_id: UUID
) -> Page[DisposalMailReply]:
    await get_submission(session, submission_id, await build_visibility_condition(session, user_id))
    rows = await session.execute(
        select(QueuedMail.buyer_number, QueuedMail.attempt_count, QueuedMail.sent_at)
        .where(QueuedMail.submission_id == submission_id)
        .order_by(QueuedMail.buyer_number)
    )
    return Page(
        items=[
            DisposalMailReply(
                buyer_number=row.buyer_number,
                state=get_mail_state(row.attempt_count, is_sent=row.sent_at is not None),
                sent_at=row.sent_at,
            )
            for row in rows
        ]
    )


def get_mail_state(attempt_count: int, *, is_sent: bool) -> MailState:
    if is_sent:
        return "sent"
    return "retrying" if attempt_count > 0 else "queued"

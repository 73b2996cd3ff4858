"""Maintaining the register of licensed buyers."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Topic
from landfall.errors import ConflictError, NotFoundError
from landfall.models.receivers import Receiver
from landfall.schemas.admin import RegisteredReceiver
from landfall.schemas.admin_bodies import ReceiverBody
from landfall.schemas.base import Page
from landfall.schemas.fields import Code, Name
from landfall.schemas.paging import SearchQuery
from landfall.services.admin.conflicts import refuse_duplicates
from landfall.services.audit import record_audit_entry
from landfall.services.changes import publish_change
from landfall.services.paging import Keyset
from landfall.services.search import build_search_condition

RECEIVER_ORDER = Keyset(
    (Receiver.name, Receiver.buyer_number), TypeAdapter(tuple[Name, Code]), is_ascending=True
)


async def search_receivers(session: AsyncSession, query: SearchQuery) -> Page[RegisteredReceiver]:
    statement = select(Receiver).where(
        build_search_condition(query.search, Receiver.name, Receiver.buyer_number, Receiver.email)
    )
    result = await session.scalars(RECEIVER_ORDER.restrict_to_page(statement, query))
    receivers, next_cursor = RECEIVER_ORDER.split_page(result.all(), query)
    items = [RegisteredReceiver.model_validate(receiver) for receiver in receivers]
    return Page(items=items, next_cursor=next_cursor)


async def add_receiver(session: AsyncSession, officer_id: UUID, body: ReceiverBody) -> Receiver:
    receiver = Receiver(**body.model_dump(by_alias=False))
    message = f"Buyer number {body.buyer_number} is already in the register."
    duplicate = ConflictError("duplicate_buyer_number", message, "buyerNumber")
    async with refuse_duplicates(session, {"pk_receivers": duplicate}):
        session.add(receiver)
    record_audit_entry(session, officer_id, "receiver_added", body.name, details=body.model_dump())
    await publish_change(session, [Topic.REFERENCE], licence_id=None)
    return receiver


async def update_receiver(session: AsyncSession, officer_id: UUID, body: ReceiverBody) -> Receiver:
    receiver = await session.get(Receiver, body.buyer_number, with_for_update=True)
    if receiver is None:
        raise NotFoundError("unknown_receiver", "That buyer is not in the register.")
    previous = ReceiverBody.model_validate(receiver)
    if body == previous:
        return receiver

    receiver.name = body.name
    receiver.email = body.email
    receiver.is_active = body.is_active
    details = body.model_dump() | {"previous": previous.model_dump()}
    record_audit_entry(session, officer_id, "receiver_updated", body.name, details=details)
    await publish_change(session, [Topic.REFERENCE], licence_id=None)
    return receiver

"""Reading the register of licensed buyers."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.models.receivers import Receiver
from landfall.schemas.base import Page
from landfall.schemas.disposal import ReceiverSummary

PERSONAL_USE = "personal_use"
SELECT_ACTIVE_RECEIVERS = select(Receiver).where(Receiver.is_active).order_by(Receiver.name)


async def list_receivers(session: AsyncSession) -> Page[ReceiverSummary]:
    receivers = await session.scalars(SELECT_ACTIVE_RECEIVERS)
    return Page(items=[ReceiverSummary.model_validate(receiver) for receiver in receivers])


async def find_receivers(
    session: AsyncSession, receiver_ids: Collection[str]
) -> dict[str, Receiver]:
    """Return the registered buyers by receiver id. The register holds numbers in upper case."""
    buyer_numbers = [receiver_id.upper() for receiver_id in receiver_ids]
    receivers = await session.scalars(
        SELECT_ACTIVE_RECEIVERS.where(Receiver.buyer_number.in_(buyer_numbers))
    )
    receivers_by_number = {receiver.buyer_number: receiver for receiver in receivers}
    return {
        receiver_id: receivers_by_number[receiver_id.upper()]
        for receiver_id in receiver_ids
        if receiver_id.upper() in receivers_by_number
    }

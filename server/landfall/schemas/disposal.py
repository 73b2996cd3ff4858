"""The register of buyers and the mails of a disposal record, as fishers read them."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from landfall.schemas.base import Schema

MailState = Literal["queued", "retrying", "sent"]


class ReceiverSummary(Schema):
    buyer_number: str
    name: str


class DisposalMailReply(Schema):
    buyer_number: str
    state: MailState = Field(description="`retrying` follows a failed attempt.")
    sent_at: datetime | None

"""The durable mail queue."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models.base import Base


class QueuedMail(Base):
    """Inserted in the transaction of its cause, so that no broker or SMTP outage can lose it."""

    __tablename__ = "queued_mails"
    __table_args__ = (
        Index("ix_queued_mails_due", "next_attempt_at", postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    subject: Mapped[str]
    # Plain text. Erased with the attachment once sent, since it may hold a sign-in code.
    body: Mapped[str]
    attachment_name: Mapped[str | None]
    attachment_pdf: Mapped[bytes | None]
    # Set for a disposal record's mail to one of its receivers.
    submission_id: Mapped[UUID | None] = mapped_column(ForeignKey("submissions.id"), index=True)
    buyer_number: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]

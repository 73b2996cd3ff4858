import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from landfall.domain.time import get_now
from landfall.models.mail import QueuedMail
from landfall.services.mail_queue import enqueue_mail, send_due_mails
from landfall.services.smtp import create_smtp_sender
from tests.support.clock import advance_clock
from tests.support.jobs import build_worker_settings, find_free_port, run_mail_sink

pytestmark = pytest.mark.usefixtures("empty_mail_queue")


@pytest.fixture(scope="module")
def sink(tmp_path_factory):
    with run_mail_sink(tmp_path_factory.mktemp("mail")) as running_sink:
        yield running_sink


@pytest.fixture
def run_sender(app, sink):
    async def send_to_port(port=sink.port):
        sender = create_smtp_sender(build_worker_settings(port))
        await send_due_mails(app.state.session_factory, sender)

    return send_to_port


async def queue_mail(session, **fields):
    """Commit a mail and return its recipient."""
    mail = {
        "recipient": f"{uuid4().hex}@example.com",
        "subject": "Subject",
        "body": "Body",
    } | fields
    enqueue_mail(session, **mail)
    await session.commit()
    return mail["recipient"]


async def get_mail(session, recipient):
    return await session.scalar(select(QueuedMail).where(QueuedMail.recipient == recipient))


async def test_mail_arrives_with_its_text_unchanged(session, sink, run_sender):
    recipient = await queue_mail(session, subject="Tūī: 19° S", body="<b>19° 42.180′ S</b>")

    await run_sender()

    [message] = sink.list_messages(recipient)
    assert message["Subject"] == "Tūī: 19° S"
    assert message.get_body(["plain"]).get_content() == "<b>19° 42.180′ S</b>"


async def test_pdf_arrives_as_an_attachment(session, sink, run_sender):
    recipient = await queue_mail(session, attachment_name="record.pdf", attachment_pdf=b"%PDF-1.4")

    await run_sender()

    [attachment] = sink.list_messages(recipient)[0].iter_attachments()
    assert attachment.get_filename() == "record.pdf"
    assert attachment.get_content_type() == "application/pdf"
    assert attachment.get_content() == b"%PDF-1.4"


async def test_line_break_in_a_subject_becomes_a_space(session, sink, run_sender):
    recipient = await queue_mail(session, subject="Coral\r\nDawn")

    await run_sender()

    assert sink.list_messages(recipient)[0]["Subject"] == "Coral Dawn"


async def test_content_of_a_sent_mail_is_erased(session, run_sender):
    recipient = await queue_mail(session, attachment_name="record.pdf", attachment_pdf=b"%PDF-1.4")

    await run_sender()

    mail = await get_mail(session, recipient)
    assert (mail.body, mail.attachment_pdf) == ("", None)


async def test_concurrent_senders_send_each_mail_once(session, sink, run_sender):
    recipients = [await queue_mail(session) for _ in range(6)]

    await asyncio.gather(run_sender(), run_sender(), run_sender())

    assert [len(sink.list_messages(recipient)) for recipient in recipients] == [1] * 6


async def test_undeliverable_mail_does_not_block_the_next(session, sink, run_sender):
    await queue_mail(session, recipient="not an\naddress")
    recipient = await queue_mail(session)

    await run_sender()

    assert len(sink.list_messages(recipient)) == 1


async def test_failed_mail_is_not_retried_before_its_delay(session, sink, run_sender):
    with time_machine.travel(get_now(), tick=False):
        recipient = await queue_mail(session)
        await run_sender(port=find_free_port())

        await run_sender()

    assert sink.list_messages(recipient) == []


async def test_mail_is_sent_after_an_smtp_outage(session, sink, run_sender):
    recipient = await queue_mail(session)
    await run_sender(port=find_free_port())

    with advance_clock(timedelta(seconds=11)):
        await run_sender()

    assert len(sink.list_messages(recipient)) == 1


async def test_retry_delay_grows_to_one_hour(session, run_sender):
    delays_seconds = []
    with time_machine.travel(get_now(), tick=False) as clock:
        recipient = await queue_mail(session)
        for _ in range(6):
            await run_sender(port=find_free_port())
            session.expire_all()
            next_attempt_at = (await get_mail(session, recipient)).next_attempt_at
            delays_seconds.append(round((next_attempt_at - get_now()).total_seconds()))
            clock.move_to(next_attempt_at + timedelta(milliseconds=1))

    assert delays_seconds == [10, 30, 120, 600, 3600, 3600]

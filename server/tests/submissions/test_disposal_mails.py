from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from pypdf import PdfReader
from sqlalchemy import select

from landfall.domain.time import get_now
from landfall.models.mail import QueuedMail
from landfall.services.mail_queue import send_due_mails
from landfall.services.smtp import create_smtp_sender
from tests.support.jobs import build_worker_settings, find_free_port, run_mail_sink
from tests.support.logbook import (
    build_disposal_line,
    build_disposal_record,
    create_receiver,
    get_operation_status,
)
from tests.support.notices import (
    CORAL_TROUT,
    REDTHROAT_EMPEROR,
    build_lines,
    build_weight_notice,
    lodge_notice,
    lodge_submission,
)

pytestmark = pytest.mark.usefixtures("empty_mail_queue")


@pytest.fixture
async def lodge_disposal(fisher_client, active_operation):
    """Return a function that disposes of lines from a landed operation."""
    lines = build_lines({CORAL_TROUT: 200, REDTHROAT_EMPEROR: 60})
    await lodge_notice(fisher_client, build_weight_notice(active_operation, lines=lines))

    async def lodge_lines(*lines):
        record = build_disposal_record(active_operation, *lines)
        await lodge_submission(fisher_client, "/disposal-records", record)
        return record

    return lodge_lines


async def send_mails(app, smtp_port):
    sender = create_smtp_sender(build_worker_settings(smtp_port))
    await send_due_mails(app.state.session_factory, sender)


async def list_mail_states(client, record):
    response = await client.get(f"/disposal-records/{record['id']}/mails")
    return [mail["state"] for mail in response.json()["items"]]


def extract_pdf_text(pdf):
    return "\n".join(page.extract_text() for page in PdfReader(BytesIO(pdf)).pages)


def get_delivered_pdf_text(sink, receiver):
    [message] = sink.list_messages(receiver.email)
    [attachment] = message.iter_attachments()
    return extract_pdf_text(attachment.get_content())


async def get_queued_pdf_text(session):
    return extract_pdf_text((await session.scalars(select(QueuedMail.attachment_pdf))).one())


async def test_mail_outage_delays_each_buyers_own_lines_but_not_the_closure(
    app, session, fisher_client, active_operation, lodge_disposal, tmp_path
):
    trout_buyer, emperor_buyer = await create_receiver(session), await create_receiver(session)
    smtp_port = find_free_port()
    await lodge_disposal(
        build_disposal_line(200, trout_buyer.buyer_number),
        build_disposal_line(60, emperor_buyer.buyer_number, REDTHROAT_EMPEROR),
    )
    await send_mails(app, smtp_port)
    assert await get_operation_status(fisher_client, active_operation) == "closed"

    retry_at = get_now() + timedelta(minutes=1)
    with run_mail_sink(tmp_path, smtp_port) as sink, time_machine.travel(retry_at):
        await send_mails(app, smtp_port)

    trout_text = get_delivered_pdf_text(sink, trout_buyer)
    emperor_text = get_delivered_pdf_text(sink, emperor_buyer)
    assert ("coral trout" in trout_text, "emperor" in trout_text) == (True, False)
    assert ("coral trout" in emperor_text, "emperor" in emperor_text) == (False, True)


async def test_pdf_totals_the_weight_and_price_of_the_buyer(session, lodge_disposal):
    buyer_number = (await create_receiver(session)).buyer_number

    await lodge_disposal(
        build_disposal_line(150.5, buyer_number, priceAud=6772.5),
        build_disposal_line(60, buyer_number, REDTHROAT_EMPEROR, priceAud=540),
        build_disposal_line(10, "personal_use"),
    )

    assert "Total 210.5 kg $7,312.50" in await get_queued_pdf_text(session)


@pytest.mark.parametrize("name", ["<b>Fish</b> &amp; <img src='x'/>", "Nguyễn Hải Seafood"])
async def test_pdf_shows_a_name_as_it_was_typed(session, lodge_disposal, name):
    receiver = await create_receiver(session, name=name)

    await lodge_disposal(build_disposal_line(200, receiver.buyer_number))

    assert name in await get_queued_pdf_text(session)


async def test_pdf_of_the_most_lines_holds_them_all(session, lodge_disposal):
    receiver = await create_receiver(session)

    await lodge_disposal(*[build_disposal_line(1, receiver.buyer_number)] * 100)

    assert (await get_queued_pdf_text(session)).count("Common coral trout") == 100


async def test_personal_use_and_unknown_buyers_get_no_mail(fisher_client, lodge_disposal):
    record = await lodge_disposal(build_disposal_line(5), build_disposal_line(5, "X1"))

    assert await list_mail_states(fisher_client, record) == []


async def test_replay_queues_no_second_mail(session, fisher_client, lodge_disposal):
    receiver = await create_receiver(session)
    record = await lodge_disposal(build_disposal_line(200, receiver.buyer_number))

    await fisher_client.post("/disposal-records", json=record)

    assert await list_mail_states(fisher_client, record) == ["queued"]


async def test_failed_attempt_is_reported_as_retrying(app, session, fisher_client, lodge_disposal):
    receiver = await create_receiver(session)
    record = await lodge_disposal(build_disposal_line(200, receiver.buyer_number))

    await send_mails(app, find_free_port())

    assert await list_mail_states(fisher_client, record) == ["retrying"]


async def test_delivery_is_reported_as_sent(app, session, fisher_client, lodge_disposal, tmp_path):
    receiver = await create_receiver(session)
    record = await lodge_disposal(build_disposal_line(200, receiver.buyer_number))

    with run_mail_sink(tmp_path) as sink:
        await send_mails(app, sink.port)

    assert await list_mail_states(fisher_client, record) == ["sent"]


async def test_mails_of_another_licence_are_not_found(other_fisher_client, lodge_disposal):
    record = await lodge_disposal(build_disposal_line(200))

    response = await other_fisher_client.get(f"/disposal-records/{record['id']}/mails")

    assert response.status_code == 404

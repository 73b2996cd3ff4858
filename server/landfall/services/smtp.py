"""Delivering a queued mail to the SMTP server."""

from io import BytesIO

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from starlette.datastructures import Headers, UploadFile

from landfall.config import WorkerSettings
from landfall.models.mail import QueuedMail
from landfall.services.mail_queue import MailSender, MailServerUnavailableError

SMTP_TIMEOUT_SECONDS = 20


def create_smtp_sender(settings: WorkerSettings) -> MailSender:
    client = FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=settings.smtp_username != "",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Landfall",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )

    async def send_mail(mail: QueuedMail) -> None:
        try:
            await client.send_message(build_message(mail))
        except ConnectionErrors as error:
            raise MailServerUnavailableError(str(error)) from error

    return send_mail


def build_message(mail: QueuedMail) -> MessageSchema:
    attachments = []
    if mail.attachment_pdf is not None:
        headers = Headers({"content-type": "application/pdf"})
        attachments.append(
            UploadFile(BytesIO(mail.attachment_pdf), filename=mail.attachment_name, headers=headers)
        )
    return MessageSchema(
        recipients=[NameEmail(name="", email=mail.recipient)],
        subject=mail.subject,
        body=mail.body,
        subtype=MessageType.plain,
        attachments=[*attachments],
    )

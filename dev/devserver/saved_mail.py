"""Reads the files that the mail sink saved."""

import logging
from email import message_from_bytes, policy
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import Any

from pypdf import PdfReader

# pypdf warns about optional font support for each embedded font.
logging.getLogger("pypdf").setLevel(logging.ERROR)


def extract_pdf_text(pdf: bytes) -> str:
    return "\n".join(page.extract_text() for page in PdfReader(BytesIO(pdf)).pages)


@cache
def read_saved_mail(path: Path) -> dict[str, Any]:
    message = message_from_bytes(path.read_bytes(), policy=policy.default)
    return {
        "to": message["To"].addresses[0].addr_spec,
        "subject": message["Subject"],
        "text": message.get_body(["plain"]).get_content(),
        "attachments": [
            {"name": part.get_filename(), "text": extract_pdf_text(part.get_content())}
            for part in message.iter_attachments()
        ],
    }

"""Sends backdated requests to an in-process instance of the API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import time_machine
from fastapi import FastAPI
from fastapi.encoders import jsonable_encoder
from httpx import ASGITransport, AsyncClient

from landfall.domain.time import get_now
from landfall.main import create_app
from landfall.models.mail import QueuedMail
from landfall.services.mail_queue import send_due_mails

Headers = dict[str, str]


@dataclass(frozen=True)
class ScheduledRequest:
    received_at: datetime
    headers: Headers
    path: str
    body: dict[str, Any]


async def discard_mail(_mail: QueuedMail) -> None:
    """Stand in for the SMTP server of the past, so that seeded mail counts as sent."""


class Seeder:
    def __init__(self, app: FastAPI) -> None:
        self.settings = app.state.settings
        self.session_factory = app.state.session_factory
        self.client = AsyncClient(transport=ASGITransport(app), base_url="http://seed")
        self.scheduled_requests: list[ScheduledRequest] = []

    async def send_request(
        self, method: str, path: str, headers: Headers, body: dict[str, Any] | None = None
    ) -> dict[str, Any]:
        response = await self.client.request(
            method, path, headers=headers, json=jsonable_encoder(body)
        )
        if response.is_error:
            raise RuntimeError(f"{method} {path} {body}: {response.status_code} {response.text}")
        return response.json() if response.content else {}

    def schedule_request(
        self, received_at: datetime, headers: Headers, path: str, body: dict[str, Any]
    ) -> None:
        self.scheduled_requests.append(ScheduledRequest(received_at, headers, path, body))

    async def send_scheduled_requests(self) -> None:
        """Send in order of receipt time, so that receipt numbers ascend across the fleet."""
        requests = sorted(self.scheduled_requests, key=lambda request: request.received_at)
        self.scheduled_requests = []
        for request in requests:
            received_at = min(request.received_at, get_now())
            with time_machine.travel(received_at.timestamp()):
                await self.send_request("POST", request.path, request.headers, request.body)
                await send_due_mails(self.session_factory, discard_mail)


@asynccontextmanager
async def open_seeder() -> AsyncIterator[Seeder]:
    app = create_app()
    async with app.router.lifespan_context(app):
        yield Seeder(app)

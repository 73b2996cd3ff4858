"""Limits on the size and rate of requests, enforced before any parsing or database work."""

import math
import time
from collections import Counter
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from landfall.routes.error_handlers import build_error_response

MAX_BODY_BYTES = 256 * 1024
MAX_PING_BATCH_BYTES = 2 * 1024 * 1024
# A 10 MB file and its multipart framing.
MAX_UPLOAD_BYTES = 11 * 1024 * 1024

RATE_WINDOW_SECONDS = 10
MAX_REQUESTS_PER_WINDOW = 1_000


def get_max_body_bytes(path: str, content_type: str) -> int:
    if path == "/tracker/pings":
        return MAX_PING_BATCH_BYTES
    if path.startswith("/officer/") and content_type.startswith("multipart/form-data"):
        return MAX_UPLOAD_BYTES
    return MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, which the app takes for a captive portal."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        headers = Headers(scope=scope)
        max_bytes = get_max_body_bytes(scope["path"], headers.get("content-type", ""))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                message = f"That is too large to send. The limit is {max_bytes // 1024:,} KB."
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            # A chunked body declares no length.
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)


class RateLimitMiddleware:
    """Counts each session's requests, or each address's if there is no token, in this worker."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.window_ends_at = 0.0
        self.request_counts: Counter[int] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        now = time.monotonic()
        if now >= self.window_ends_at:
            self.window_ends_at = now + RATE_WINDOW_SECONDS
            self.request_counts.clear()
        address = scope["client"][0] if scope.get("client") else None
        caller_key = hash(Headers(scope=scope).get("authorization", address))
        self.request_counts[caller_key] += 1
        if self.request_counts[caller_key] <= MAX_REQUESTS_PER_WINDOW:
            return await self.app(scope, receive, send)

        response = build_error_response(
            HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", "Too many requests. Try again shortly."
        )
        response.headers["Retry-After"] = str(math.ceil(self.window_ends_at - now))
        return await response(scope, receive, send)

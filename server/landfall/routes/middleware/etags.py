"""Conditional GETs, so that an unchanged reply costs a phone no download."""

from hashlib import blake2b
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CACHE_CONTROL = "private, no-cache"


def build_etag(body: bytes) -> str:
    # Weak, because compression changes the bytes afterwards.
    return f'W/"{blake2b(body, digest_size=12).hexdigest()}"'


def is_etag_listed(etag: str, if_none_match: str) -> bool:
    listed_etags = [item.strip().removeprefix("W/") for item in if_none_match.split(",")]
    return etag.removeprefix("W/") in listed_etags


def is_complete_json_reply(start_message: Message) -> bool:
    """A streamed reply has no Content-Length."""
    headers = Headers(raw=start_message["headers"])
    return (
        start_message["status"] == HTTPStatus.OK
        and headers.get("content-type") == "application/json"
        and "content-length" in headers
    )


class ETagMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] != "GET":
            return await self.app(scope, receive, send)

        held_start_message: Message | None = None

        async def send_with_etag(message: Message) -> None:
            nonlocal held_start_message
            if message["type"] == "http.response.start" and is_complete_json_reply(message):
                held_start_message = message
                return None
            if held_start_message is None:
                return await send(message)

            cache_headers = {"ETag": build_etag(message["body"]), "Cache-Control": CACHE_CONTROL}
            if is_etag_listed(cache_headers["ETag"], Headers(scope=scope).get("if-none-match", "")):
                not_modified = Response(status_code=HTTPStatus.NOT_MODIFIED, headers=cache_headers)
                return await not_modified(scope, receive, send)
            MutableHeaders(scope=held_start_message).update(cache_headers)
            await send(held_start_message)
            return await send(message)

        return await self.app(scope, receive, send_with_etag)

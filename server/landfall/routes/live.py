import asyncio
from contextlib import aclosing, suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from landfall.database import DATABASE_OUTAGE_ERRORS
from landfall.errors import AuthenticationError
from landfall.schemas.live import SubscribeMessage
from landfall.services.live.updates import stream_updates

SUBSCRIBE_TIMEOUT_SECONDS = 10
SIGNED_OUT_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/live")
async def serve_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await send_until_disconnected(websocket, await receive_token(websocket))
        except (AuthenticationError, ValidationError):
            await websocket.close(SIGNED_OUT_CLOSE_CODE)
        except (TimeoutError, *DATABASE_OUTAGE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), SUBSCRIBE_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SubscribeMessage.model_validate_json(message.get("text") or "").token


async def send_until_disconnected(websocket: WebSocket, token: str) -> None:
    tasks = [
        asyncio.create_task(send_updates(websocket, token)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def send_updates(websocket: WebSocket, token: str) -> None:
    state = websocket.app.state
    secret_key = state.settings.secret_key.get_secret_value()
    updates = stream_updates(state.change_listener, state.session_queue, token, secret_key)
    async with aclosing(updates):
        async for update in updates:
            await websocket.send_text(update.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
